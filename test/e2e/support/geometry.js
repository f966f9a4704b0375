/** In the page: the text that lies outside the screen's width, and any sideways scroll. */
export function textOffScreen(root) {
  const width = document.documentElement.clientWidth;
  const outside =
    document.documentElement.scrollWidth > width
      ? ['(the page scrolls sideways)']
      : [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = new Range();
  while (walker.nextNode()) {
    range.selectNodeContents(walker.currentNode);
    const isOutside = ({left, right}) => left < -1 || right > width + 1;
    if (
      walker.currentNode.data.trim() &&
      [...range.getClientRects()].some(isOutside)
    ) {
      outside.push(walker.currentNode.data);
    }
  }
  return outside;
}

/** In the page: resolves once the frames that a change sets off have been drawn. */
export async function settled() {
  for (let frame = 0; frame < 3; frame++) {
    await new Promise(requestAnimationFrame);
  }
}
