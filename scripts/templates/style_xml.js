import {TWIPS_PER_POINT} from '../../src/formats/docx/units';
import {val, w, xmlOf} from './markup';
import {SIDES} from './page';

const twips = points => points && Math.round(points * TWIPS_PER_POINT);

const wrapped = (name, content) => xmlOf(content) && w(name, {}, content);

/** Takes `{side: {color, width, gap}}`, with the sides in schema order. */
export const bordersXml = (borders = {}) =>
  Object.entries(borders).map(([side, {color, width = 0.5, gap = 0}]) =>
    w(side, {val: 'single', sz: width * 8, space: gap, color}),
  );

export const runXml = ({
  font,
  bold,
  italic,
  caps,
  color,
  tracking,
  size,
  underline,
  language,
}) =>
  wrapped('rPr', [
    font && w('rFonts', {ascii: font, hAnsi: font}),
    bold && [w('b'), w('bCs')],
    italic && [w('i'), w('iCs')],
    caps && w('caps'),
    color && val('color', color),
    tracking && val('spacing', twips(tracking)),
    size && [val('sz', size * 2), val('szCs', size * 2)],
    underline && val('u', 'single'),
    language && val('lang', language),
  ]);

const spacingXml = ({before, after, leading}) =>
  (before ?? after ?? leading) !== undefined &&
  w('spacing', {
    before: twips(before),
    after: twips(after),
    line: leading && Math.round(leading * 240),
    lineRule: leading && 'auto',
  });

export const paragraphXml = look =>
  wrapped('pPr', [
    look.keepNext && w('keepNext'),
    look.list && w('numPr', {}, val('numId', look.list)),
    wrapped('pBdr', bordersXml(look.rules)),
    look.rightTab &&
      w('tabs', {}, w('tab', {val: 'right', pos: look.rightTab})),
    spacingXml(look),
    (look.left || look.right) &&
      w('ind', {left: twips(look.left), right: twips(look.right)}),
    look.tight && w('contextualSpacing'),
    look.align && val('jc', look.align),
    look.level && val('outlineLvl', look.level - 1),
  ]);

const tableXml = ({borders, padding}) =>
  padding &&
  w(
    'tblPr',
    {},
    w('tblInd', {w: 0, type: 'dxa'}),
    wrapped('tblBorders', bordersXml(borders)),
    w(
      'tblCellMar',
      {},
      SIDES.map((side, index) =>
        w(side, {w: twips(padding[index % 2]), type: 'dxa'}),
      ),
    ),
  );

const BASES = {
  paragraph: 'Normal',
  character: 'DefaultParagraphFont',
  table: 'TableNormal',
};

/** A style from its look. Lengths are in points, and a table's `padding` is `[down, across]`. */
export function styleXml(
  id,
  {type = 'paragraph', name, basedOn, next, ...look},
) {
  const isBase = id === BASES[type];
  return w(
    'style',
    {
      type,
      default: isBase ? 1 : null,
      customStyle: name ? null : 1,
      styleId: id,
    },
    val('name', name ?? id.replace(/\B[A-Z]/g, ' $&')),
    !isBase && val('basedOn', basedOn ?? BASES[type]),
    next && val('next', next),
    type === 'paragraph' && w('qFormat'),
    paragraphXml(look),
    runXml(look),
    tableXml(look),
  );
}
