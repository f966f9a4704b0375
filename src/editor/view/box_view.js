/** How each node's real height compared with its estimate, when it was last drawn. */
const corrections = new WeakMap();

const sizeOf = (node, scale) =>
  `--blocks:${node.childCount * scale};--characters:${node.nodeSize * scale}`;

/**
 * A group or a table row is drawn only while it has a decoration. Otherwise it is an empty
 * box, whose height the style sheet estimates from its counts at any zoom and width.
 */
export class BoxView {
  constructor(tagName, node, decorations) {
    this.dom = document.createElement(tagName);
    this.contentDOM = decorations.length > 0 ? this.dom : null;
    this.dom.className = this.contentDOM
      ? node.type.name
      : `${node.type.name} far`;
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

const heightOf = element => element.getBoundingClientRect().height;

/** Remembers the heights of drawn `{node, dom}`s, so that their boxes will take the same room. */
export function rememberHeights(drawn) {
  const probes = drawn.map(({node}) => {
    const probe = document.createElement('div');
    probe.className = 'far probe';
    probe.style.cssText = sizeOf(node, 1);
    return document.body.appendChild(probe);
  });
  drawn.forEach(({node, dom}, index) =>
    corrections.set(node, heightOf(dom) / heightOf(probes[index]) || 1),
  );
  probes.forEach(probe => probe.remove());
}
