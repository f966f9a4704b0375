import clamp from 'lodash-es/clamp';
import {
  lengthOf,
  pixels,
  rectOf,
  setLengths,
  storyOf,
  textEdgesOf,
} from './measure';

const NARROWEST_TEXT = pixels(40);
const FOOT_OF_PAGE = 0.75;

/** Where something of a `size` starts along one axis. Each area is a `[start, end]`. */
function startAlong({from, share, offset}, size, {page, margins, text}) {
  const areas = {
    page,
    margins,
    text,
    before: [page[0], margins[0]],
    after: [margins[1], page[1]],
  };
  const [start, end] = areas[from];
  return (
    start +
    (share === undefined ? pixels(offset) : share * (end - start - size))
  );
}

function wantedRect(
  anchor,
  {x, y},
  {margins, stretch, extraHeight, height: pageHeight},
) {
  const page = rectOf(anchor.closest('.page'));
  const story = storyOf(anchor);
  const edges = textEdgesOf(story);
  const {width, height} = rectOf(anchor);
  const paragraph = anchor.parentElement;
  const textTop =
    rectOf(anchor).top -
    (paragraph === story ? 0 : lengthOf(paragraph, 'marginTop'));
  const across = [edges.left, edges.right];
  const isInCell = story.matches('td');
  const left = startAlong({...x, offset: x.offset * stretch}, width, {
    page: [page.left, page.right],
    margins: isInCell
      ? across
      : [page.left + pixels(margins.left), page.right - pixels(margins.right)],
    text: across,
  });
  const isAtFoot =
    y.from !== 'text' && y.offset > FOOT_OF_PAGE * (pageHeight - extraHeight);
  const top = startAlong(
    {...y, offset: y.offset + (isAtFoot ? extraHeight : 0)},
    height,
    {
      page: [page.top, page.bottom],
      margins: isInCell
        ? [rectOf(story).top, rectOf(story).bottom]
        : [
            page.top + pixels(margins.top),
            page.bottom - pixels(margins.bottom),
          ],
      text: [textTop, textTop + height],
    },
  );
  // A backdrop may run off the paper. Anything else would be lost there.
  const mayBleed =
    anchor.style.zIndex < 0 && !anchor.querySelector('.paragraph');
  return mayBleed
    ? new DOMRect(left, top, width, height)
    : new DOMRect(
        clamp(left, page.left, page.right - width),
        clamp(top, page.top, page.bottom - height),
        width,
        height,
      );
}

/** Keeps text out of a rectangle, by an empty float that reaches it from the nearer side. */
function clearText(anchor, rect, {wrap, gap}) {
  const story = storyOf(anchor);
  const edges = textEdgesOf(story);
  const [left, right] = [rect.left - pixels(gap), rect.right + pixels(gap)];
  if (
    rect.right <= edges.left ||
    rect.left >= edges.right ||
    rect.bottom <= rectOf(story).top
  ) {
    return;
  }
  const [roomLeft, roomRight] = [left - edges.left, edges.right - right];
  const isApart =
    wrap === 'apart' || Math.max(roomLeft, roomRight) < NARROWEST_TEXT;
  const side = roomLeft > roomRight ? 'right' : 'left';
  const clearing = Object.assign(document.createElement('span'), {
    className: 'clearing',
  });
  clearing.style.float = side;
  const reached = [...story.children].find(
    block =>
      block.contains(anchor) ||
      (block.matches('.paragraph, table') &&
        rectOf(block).bottom > rect.top + 1),
  );
  // What is placed by its paragraph must not push that paragraph down.
  const goesByText = JSON.parse(anchor.dataset.placement).y.from === 'text';
  (goesByText || reached.contains(anchor) ? anchor : reached).before(clearing);

  const start = rectOf(clearing);
  const [from, to] = isApart ? [edges.left, edges.right] : [left, right];
  setLengths(clearing, {
    width: Math.max(side === 'left' ? to - start.left : start.right - from, 0),
    height: Math.max(rect.bottom - start.top, 0),
  });
  // It drops below any earlier float that it does not fit beside.
  const {top} = rectOf(clearing);
  setLengths(clearing, {height: Math.max(rect.bottom - top, 0)});
  clearing.style.shapeOutside = `inset(${Math.max(rect.top - top, 0)}px 0 0)`;
}

/** Positions the floating pictures, shapes and frames that are new to a container. */
export function placeNewAnchors(container, setup) {
  for (const anchor of container.querySelectorAll('.anchor:not(.placed)')) {
    const placement = JSON.parse(anchor.dataset.placement);
    const paragraph = anchor.closest('.paragraph');
    const isHidden = anchor.getClientRects().length === 0;
    if (isHidden) {
      continue;
    }
    if (storyOf(anchor).contains(paragraph)) {
      const first = [...paragraph.childNodes].find(
        node => !node.matches?.('.placed, .clearing'),
      );
      first.before(anchor);
    }
    anchor.classList.add('placed');
    const rect = wantedRect(anchor, placement, setup);
    if (placement.wrap) {
      clearText(anchor, rect, placement);
    }
    const {left, top} = rectOf(anchor);
    anchor.style.transform = `translate(${rect.left - left}px,${rect.top - top}px)`;
  }
}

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
