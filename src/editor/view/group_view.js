/** How each group's real height compared with its estimate, when it was last drawn. */
const corrections = new WeakMap();

/**
 * A group is drawn only while it has the decoration that asks for it. Otherwise it is an
 * empty box, whose height the style sheet estimates from its counts at any zoom and width.
 */
export class GroupView {
  constructor(node, _view, _getPos, decorations) {
    this.dom = document.createElement('div');
    this.contentDOM = decorations.length > 0 ? this.dom : null;
    this.dom.className = this.contentDOM ? 'group' : 'group far';
    this.update(node, decorations);
  }

  update(node, decorations) {
    if (Boolean(this.contentDOM) !== decorations.length > 0) {
      return false;
    }
    if (!this.contentDOM && node !== this.node) {
      this.dom.style.cssText = sizeOf(node, corrections.get(node) ?? 1);
    }
    this.node = node;
    return true;
  }
}

const sizeOf = (group, scale) =>
  `--blocks:${group.childCount * scale};--characters:${group.nodeSize * scale}`;

/** Remembers drawn groups' heights, so that their boxes will take the same room. */
export function rememberHeights(drawn) {
  const probes = drawn.map(({node}) => {
    const probe = document.createElement('div');
    probe.className = 'group far probe';
    probe.style.cssText = sizeOf(node, 1);
    return document.body.appendChild(probe);
  });
  const heightOf = element => element.getBoundingClientRect().height;
  drawn.forEach(({node, dom}, index) =>
    corrections.set(node, heightOf(dom) / heightOf(probes[index]) || 1),
  );
  probes.forEach(probe => probe.remove());
}
