/** Each node's height in rem, when it was last drawn. */
const heights = new WeakMap();

// A block's short last line and its spacing take about as much room as this many characters.
const BLOCK_CHARACTERS = 50;

/** In thousands of characters. The height of that many is the page's rem: see page.css. */
const estimateOf = node =>
  (node.nodeSize + BLOCK_CHARACTERS * node.childCount) / 1000;

/**
 * A group or a table row is drawn only while it has a decoration. Otherwise it is an empty
 * box of about its height, at any zoom and width.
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
      this.dom.style.height = `${heights.get(node) ?? estimateOf(node)}rem`;
    }
    this.node = node;
    return true;
  }
}

/** Remembers the heights of drawn `{node, dom}`s, so that their boxes will take the same room. */
export function rememberHeights(drawn) {
  const rem = parseFloat(getComputedStyle(document.documentElement).fontSize);
  for (const {node, dom} of drawn) {
    heights.set(node, dom.offsetHeight / rem || estimateOf(node));
  }
}
