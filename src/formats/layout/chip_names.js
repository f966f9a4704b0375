import {formatNumber} from './number_formats';

const NAMES = {
  field: 'Field',
  control: 'Form field',
  insertion: 'Tracked change',
  deletion: 'Tracked change',
  textbox: 'Text box',
  equation: 'Equation',
  section: 'Section break',
  object: 'Embedded object',
  embedded: 'Embedded document',
  chart: 'Chart',
  diagram: 'Diagram',
  picture: 'Picture',
  shape: 'Shape',
  unknown: 'Other content',
};

const NOTE_FORMATS = {footnote: 'decimal', endnote: 'lowerRoman'};

/** The number by which a footnote or an endnote is known. */
export const noteMark = ({kind, number}) =>
  number && kind in NOTE_FORMATS
    ? formatNumber(number, NOTE_FORMATS[kind])
    : '';

// Word shows nothing for an index entry, or for the end of a field that began earlier.
const UNSEEN_FIELD = /^((XE|TC|TA|SET)\b|$)/;

/** What to call a chip that has nothing of its own to show. */
export const chipName = ({kind, detail}) =>
  kind === 'field' && UNSEEN_FIELD.test(detail) ? '' : (NAMES[kind] ?? '');
