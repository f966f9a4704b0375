import {pastMarkers} from '../commands/deleting';
import {draw, drawNearScreen, drawnRange} from '../plugins/near_screen';

const CARET_MARGIN = 32;

/** Where a drawn position is on screen. Beside a marker, which has no box, one side has no place. */
export function rectAt(view, pos) {
  const $pos = view.state.doc.resolve(pos);
  for (const side of [1, -1]) {
    const rect = view.coordsAtPos(pastMarkers($pos, side).pos, side);
    if (rect.bottom > rect.top) {
      return rect;
    }
  }
  const {node} = view.domAtPos(pos);
  return (node.nodeType === Node.ELEMENT_NODE ? node : node.parentElement)
    .closest('p, div')
    .getBoundingClientRect();
}

/** Scrolls a position to a height on the screen, however far away it is. */
export function reveal(view, pos, y = window.innerHeight / 4) {
  const align = () => window.scrollBy(0, rectAt(view, pos).top - y);
  draw(view, pos);
  align();
  drawNearScreen(view);
  align();
}

/** Scrolls no further than it takes to bring the caret clear of the header and the toolbar. */
export function keepCaretInView(view) {
  const {top, bottom} = rectAt(view, view.state.selection.head);
  const below = bottom + CARET_MARGIN - window.innerHeight;
  if (top < 0 || below > 0) {
    window.scrollBy(0, top < 0 ? top - CARET_MARGIN : Math.min(below, top));
  }
  return true;
}

export function revealIfHidden(view, pos) {
  const {from, to} = drawnRange(view.state);
  const rect = from <= pos && pos < to && rectAt(view, pos);
  if (!rect || rect.top < 0 || rect.bottom > window.innerHeight) {
    reveal(view, pos);
  }
}

/** The position at the start of the first line on screen. */
export const positionAtTop = view =>
  window.scrollY > 0
    ? (view.posAtCoords({left: view.dom.firstChild.offsetLeft + 1, top: 12})
        ?.pos ?? 0)
    : 0;
