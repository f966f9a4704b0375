/* A block that is too long for a page, or to lay out at once, comes in pieces that can be rejoined. */

const continues = element => element.hasAttribute('data-continues');

/** Makes the next piece of an element, out of `content`. */
export function pieceAfter(element, content) {
  const piece = element.cloneNode(false);
  piece.toggleAttribute('data-continues', true);
  piece.append(...content);
  element.toggleAttribute('data-cut', true);
  return piece;
}

/** Markdown's cells name no column, since none of them spans any. */
export const columnOf = cell => Number(cell.dataset.column ?? cell.cellIndex);

function joinRows([body], [{rows}]) {
  const [first] = rows;
  const cut = [...first.cells].filter(continues);
  if (cut.length > 0) {
    const earlier = [...body.rows].flatMap(row => [...row.cells]);
    const lastInColumn = new Map(earlier.map(cell => [columnOf(cell), cell]));
    cut.forEach(cell => join(lastInColumn.get(columnOf(cell)), cell));
    cut.forEach(cell => cell.remove());
  }
  body.append(...[...rows].filter(row => !continues(row)));
}

function join(element, piece) {
  element.toggleAttribute('data-cut', piece.hasAttribute('data-cut'));
  if (element.matches('.paragraph')) {
    element.append(...piece.childNodes);
    element.normalize();
  } else if (element.matches('table')) {
    joinRows(element.tBodies, piece.tBodies);
    if (piece.hasAttribute('data-unfitted')) {
      element.toggleAttribute('data-unfitted', true);
    }
  } else {
    [...piece.children].forEach(block => addBlock(element, block));
  }
}

/** Puts a block at the end of a container, as part of the last one if it continues that. */
export function addBlock(container, block) {
  const last = container.lastElementChild;
  if (continues(block) && last?.tagName === block.tagName) {
    join(last, block);
  } else {
    container.append(block);
  }
}

/** The elements in some HTML. Pieces that are side by side in it are joined. */
export function parseBlocks(html) {
  const holder = document.createElement('div');
  holder.innerHTML = html;
  for (const piece of holder.querySelectorAll(
    '* + [data-continues]:not(td, tr)',
  )) {
    if (piece.previousElementSibling.tagName === piece.tagName) {
      join(piece.previousElementSibling, piece);
      piece.remove();
    }
  }
  return [...holder.children];
}
