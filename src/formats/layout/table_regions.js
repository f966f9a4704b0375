import {isTrue, valueOf} from '../xml/query';

// Older files hold w:tblLook as one hexadecimal number, with a bit for each of these.
const LOOK_BITS = {
  firstRow: 5,
  lastRow: 6,
  firstColumn: 7,
  lastColumn: 8,
  noHBand: 9,
  noVBand: 10,
};
const USUAL_LOOK = '04A0';

function has(look, name) {
  const bits = parseInt(valueOf(look) ?? (look ? '0' : USUAL_LOOK), 16);
  const own = look?.attrs[`w:${name}`];
  return own ? isTrue(own) : Math.floor(bits / 2 ** LOOK_BITS[name]) % 2 === 1;
}

/**
 * The regions of a table style that a cell falls in, the weakest first.
 * `edges` says which of the table's sides it touches.
 */
export function regionsOf(table, {row, column, edges}) {
  const look = table['w:tblLook'];
  const firstRow = edges.top && has(look, 'firstRow');
  const lastRow = edges.bottom && has(look, 'lastRow');
  const firstCol = edges.left && has(look, 'firstColumn');
  const lastCol = edges.right && has(look, 'lastColumn');
  const band = (index, size) =>
    1 + (Math.floor(index / (Number(valueOf(table[size])) || 1)) % 2);
  const regions = {
    wholeTable: true,
    [`band${band(column - has(look, 'firstColumn'), 'w:tblStyleColBandSize')}Vert`]:
      !has(look, 'noVBand') && !firstCol && !lastCol,
    [`band${band(row - has(look, 'firstRow'), 'w:tblStyleRowBandSize')}Horz`]:
      !has(look, 'noHBand') && !firstRow && !lastRow,
    firstCol,
    lastCol,
    firstRow,
    lastRow,
    nwCell: firstRow && firstCol,
    neCell: firstRow && lastCol,
    swCell: lastRow && firstCol,
    seCell: lastRow && lastCol,
  };
  return Object.keys(regions).filter(name => regions[name]);
}
