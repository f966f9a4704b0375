import {w} from './markup';

// A4, in twips.
const SIZE = {w: 11906, h: 16838};
const MARGIN = 1200;

export const TEXT_WIDTH = SIZE.w - 2 * MARGIN;

export const SIDES = ['top', 'left', 'bottom', 'right'];

export const sectionXml = ({margin = MARGIN, frame}) =>
  w(
    'sectPr',
    {},
    w('pgSz', SIZE),
    w('pgMar', {
      ...Object.fromEntries(SIDES.map(side => [side, margin])),
      header: 708,
      footer: 708,
      gutter: 0,
    }),
    frame &&
      w(
        'pgBorders',
        {offsetFrom: 'page'},
        SIDES.map(side =>
          w(side, {val: 'double', sz: 6, space: 24, color: frame}),
        ),
      ),
  );
