import {lengthOf, pixels, rectOf, storyOf, textEdgesOf} from './measure';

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

/** Where on its page a placement puts an anchor. What is near the foot keeps its distance from it. */
export function wantedRect(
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
  return new DOMRect(left, top, width, height);
}
