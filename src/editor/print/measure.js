import {PIXELS_PER_POINT} from '../../formats/print/paper';

// Less than this is rounding, and must not send a line to the next page.
const SLACK = 1;

export const pixels = points => points * PIXELS_PER_POINT;

export const rectOf = element => element.getBoundingClientRect();

export const middleOf = ({top, bottom}) => (top + bottom) / 2;

export const reachesBelow = (limit, {bottom}) => bottom > limit + SLACK;

/** A computed length such as 'paddingLeft', in pixels. */
export const lengthOf = (element, property) =>
  parseFloat(getComputedStyle(element)[property]) || 0;

export function setLengths(element, lengths) {
  for (const [property, length] of Object.entries(lengths)) {
    element.style[property] = `${length}px`;
  }
}

/** The column, cell, header or box whose blocks an element is among. */
export const storyOf = element =>
  element.parentElement.closest('.story, .frame, td');

/** The `{left, right}` between which a story's text runs. */
export function textEdgesOf(story) {
  const {left, right} = rectOf(story);
  // Neighbouring cells share each line between them.
  const inset = side =>
    lengthOf(story, `padding${side}`) +
    lengthOf(story, `border${side}Width`) / 2;
  return {left: left + inset('Left'), right: right - inset('Right')};
}
