import {pixels, rectOf, setLengths, storyOf, textEdgesOf} from './measure';

const NARROWEST_TEXT = pixels(40);

/** Keeps text out of a rectangle, by an empty float that reaches it from the nearer side. */
export function clearText(anchor, rect, {y, wrap, gap}) {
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
  const goesByText = y.from === 'text';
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
