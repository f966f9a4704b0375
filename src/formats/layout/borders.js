import clamp from 'lodash-es/clamp';
import {child, valueOf} from '../xml/query';
import {colorOf, lineColor} from './colors';

const STYLES = [
  [/^(double|triple|thinThick|thickThin)/, 'double'],
  [/dash/i, 'dashed'],
  [/^dot/, 'dotted'],
];

// Word's left and right follow the text's direction.
export const SIDES = {
  top: 'top',
  bottom: 'bottom',
  left: 'inline-start',
  right: 'inline-end',
};

const NEWER_NAMES = {left: 'start', right: 'end'};

/** One side of an element such as w:pBdr or w:tcMar, by either of its names. */
export const sideOf = (element, side) =>
  child(element, `w:${side}`) ?? child(element, `w:${NEWER_NAMES[side]}`);

/** The CSS for one border, or null where there is none. */
export function border(element, theme) {
  const kind = valueOf(element) ?? 'none';
  if (kind === 'none' || kind === 'nil') {
    return null;
  }
  const [, style] = STYLES.find(([pattern]) => pattern.test(kind)) ?? [
    null,
    'solid',
  ];
  const points = clamp(
    element.attrs['w:sz'] / 8 || 0,
    style === 'double' ? 2.25 : 0.5,
    4,
  );
  // Lines keep their weight as the screen zooms. Print scales them with the page.
  return `calc(${points}*var(--line-pt,1pt)) ${style} ${lineColor(colorOf(element, 'line', theme) ?? '#000000')}`;
}
