import clamp from 'lodash-es/clamp';
import {wantedRect} from './anchor_position';
import {clearText} from './clear_text';
import {rectOf, storyOf} from './measure';

/** A backdrop may run off the paper. Anything else would be lost there. */
function keptOnPage(anchor, rect) {
  const page = rectOf(anchor.closest('.page'));
  const {left, top, width, height} = rect;
  return anchor.style.zIndex < 0 && !anchor.querySelector('.paragraph')
    ? rect
    : new DOMRect(
        clamp(left, page.left, page.right - width),
        clamp(top, page.top, page.bottom - height),
        width,
        height,
      );
}

function place(anchor, setup) {
  const placement = JSON.parse(anchor.dataset.placement);
  const paragraph = anchor.closest('.paragraph');
  // At its paragraph's start, it stays on the page where that starts.
  if (storyOf(anchor).contains(paragraph)) {
    [...paragraph.childNodes]
      .find(node => !node.matches?.('.placed, .clearing'))
      .before(anchor);
  }
  anchor.classList.add('placed');
  const wanted = wantedRect(anchor, placement, setup);
  const rect = keptOnPage(anchor, wanted);
  if (placement.wrap) {
    clearText(anchor, rect, placement);
    anchor.classList.toggle(
      'lacks-room',
      placement.y.from === 'text' && rect.top < wanted.top,
    );
  }
  const {left, top} = rectOf(anchor);
  anchor.style.transform = `translate(${rect.left - left}px,${rect.top - top}px)`;
}

/** Positions the floating pictures, shapes and frames that are new to a container, unless hidden. */
export function placeNewAnchors(container, setup) {
  for (const anchor of container.querySelectorAll('.anchor:not(.placed)')) {
    if (anchor.getClientRects().length > 0) {
      place(anchor, setup);
    }
  }
}

/** Whether a paragraph should move on, because what hangs from it has no room on this page. */
export const lacksRoom = block =>
  Boolean(
    block.previousElementSibling && block.querySelector(':scope > .lacks-room'),
  );

/** Undoes the placing in blocks that are moving on, and gives those that are left of them. */
export function unplaced(blocks) {
  for (const block of blocks) {
    for (const element of [
      block,
      ...block.querySelectorAll('.placed, .clearing'),
    ]) {
      if (element.matches('.clearing')) {
        element.remove();
      } else if (element.matches('.placed')) {
        element.classList.remove('placed');
        element.style.transform = '';
      }
    }
  }
  return blocks.filter(block => !block.matches('.clearing'));
}
