import {SIDES} from './page';

export const INK = '1F2933';
export const QUIET = '59636E';
export const HAIRLINE = {color: 'D3D8DE'};

export const LISTS = {
  ListBullet: {id: 1, format: 'bullet', text: '•'},
  ListNumber: {id: 2, format: 'decimal', text: '%1.'},
};

const heading = (level, look) => ({
  name: `heading ${level}`,
  next: 'Normal',
  level,
  keepNext: true,
  bold: true,
  ...look,
});

const lines = (sides, line) =>
  Object.fromEntries(sides.map(side => [side, line]));

/** Word's own styles, which have a `name`. Every document has these, even a blank one. */
export const basicStyles = accent => ({
  Normal: {name: 'Normal'},
  DefaultParagraphFont: {name: 'Default Paragraph Font', type: 'character'},
  TableNormal: {name: 'Normal Table', type: 'table', padding: [0, 5.4]},
  Title: {
    name: 'Title',
    next: 'Normal',
    size: 26,
    bold: true,
    color: accent,
    after: 4,
    leading: 1,
  },
  Subtitle: {
    name: 'Subtitle',
    next: 'Normal',
    size: 13,
    color: QUIET,
    after: 4,
  },
  Heading1: heading(1, {size: 18, color: accent, before: 18, after: 6}),
  Heading2: heading(2, {size: 14, color: accent, before: 14, after: 4}),
  Heading3: heading(3, {size: 12, color: accent, before: 10, after: 4}),
  ListParagraph: {name: 'List Paragraph', left: 36, tight: true},
  Hyperlink: {
    name: 'Hyperlink',
    type: 'character',
    color: '0563C1',
    underline: true,
  },
  TableGrid: {
    name: 'Table Grid',
    type: 'table',
    after: 0,
    leading: 1,
    padding: [3, 5.4],
    borders: lines([...SIDES, 'insideH', 'insideV'], {color: '8A939C'}),
  },
});

const IN_TABLE = {after: 0, leading: 1.05};
const SMALL_CAPS = {size: 9, bold: true, caps: true, tracking: 0.6};

/** What the templates add to those, or change in them. */
export const templateStyles = accent => ({
  Title: {after: 2},
  Heading1: {
    size: 11,
    caps: true,
    tracking: 1,
    before: 16,
    rules: {bottom: {...HAIRLINE, gap: 3}},
  },
  Heading2: {size: 12, color: INK, before: 8, after: 0},
  Heading3: {size: 11, color: QUIET},
  Strong: {name: 'Strong', type: 'character', bold: true},
  Quiet: {type: 'character', color: QUIET},
  ListBullet: {name: 'List Bullet', list: LISTS.ListBullet.id, tight: true},
  ListNumber: {name: 'List Number', list: LISTS.ListNumber.id, tight: true},
  Letterhead: {size: 10, color: QUIET, after: 0},
  Detail: {size: 10, color: QUIET, after: 0},
  Label: {...SMALL_CAPS, color: accent, keepNext: true, before: 14, after: 3},
  Address: {after: 0},
  LeadIn: {keepNext: true, after: 4},
  AfterTable: {before: 12},
  Closing: {name: 'Closing', keepNext: true, before: 6, after: 32},
  Signature: {name: 'Signature', bold: true, after: 0},
  SignatureLine: {
    bold: true,
    before: 36,
    after: 0,
    right: 24,
    rules: {top: {color: QUIET, gap: 4}},
  },
  TableText: IN_TABLE,
  TableLabel: {...IN_TABLE, color: QUIET, right: 8},
  TableHeading: {...IN_TABLE, ...SMALL_CAPS, color: 'FFFFFF', keepNext: true},
  Layout: {type: 'table', padding: [0, 0]},
  Facts: {type: 'table', padding: [2, 0]},
  Ruled: {
    type: 'table',
    padding: [5, 6],
    borders: lines(['top', 'bottom', 'insideH'], HAIRLINE),
  },
});
