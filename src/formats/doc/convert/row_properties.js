import times from 'lodash-es/times';
import {bits, i16, recordsOf, sliceAt, u16, u8} from '../read/bytes';
import {readBorder, readColor, readShading} from './decoration';
import {SIDES} from './properties';

const ROW_SIDES = [...SIDES, 'insideH', 'insideV'];
const ALIGNMENTS = [undefined, 'center', 'right'];
const PERCENT = 2;

const sidesIn = flags => SIDES.filter((_, index) => bits(flags, index));

/** Borders that are listed side by side. One that is all zeros says nothing. */
const readBorders = (bytes, size) =>
  Object.fromEntries(
    recordsOf(bytes, size).flatMap((border, index) =>
      border.some(Boolean) ? [[ROW_SIDES[index], readBorder(border)]] : [],
    ),
  );

/** A TC80. */
const readCell = (bytes, width) => ({
  width,
  isMerged: bits(u16(bytes), 0, 2) > 0,
  direction: bits(u16(bytes), 2, 3),
  verticalMerge: bits(u16(bytes), 5, 2),
  verticalAlign: bits(u16(bytes), 7, 2),
  borders: readBorders(bytes.subarray(4), 4),
});

function defineCells(row, operand) {
  const count = u8(operand);
  const edge = index => i16(operand, 1 + 2 * index);
  row.left = edge(0);
  row.cells = times(count, index =>
    readCell(
      sliceAt(operand, 3 + 2 * count + 20 * index, 20),
      edge(index + 1) - edge(index),
    ),
  );
}

const insertCells = ({cells}, operand) =>
  cells.splice(
    operand[0],
    0,
    ...times(operand[1], () => ({width: u16(operand, 2), borders: {}})),
  );

const inRow = (name, read) => (row, operand) => {
  row[name] = read(operand);
};

/** A rule whose operand starts with the range of cells that it changes. */
const inRange = change => (row, operand) =>
  row.cells
    .slice(operand[0], operand[1])
    .forEach(cell => Object.assign(cell, change(operand.subarray(2), cell)));

/** A rule whose operand has `size` bytes for each cell from the `first`. */
const inTurn = (first, size, change) => (row, operand) =>
  recordsOf(operand, size).forEach((bytes, index) => {
    const cell = row.cells[first + index];
    return cell && Object.assign(cell, change(bytes, cell));
  });

const onSides = (flags, value) =>
  Object.fromEntries(sidesIn(flags).map(side => [side, value]));

const shade = bytes => ({shading: readShading(bytes)});

const setBorders = inRange((bytes, {borders}) => ({
  borders: {...borders, ...onSides(bytes[0], readBorder(bytes.subarray(1)))},
}));

const colorBorders = side =>
  inTurn(0, 4, (bytes, {borders}) => ({
    borders: {
      ...borders,
      [side]: borders[side] && {...borders[side], color: readColor(bytes)},
    },
  }));

const alignment = inRow('align', ([kind]) => ALIGNMENTS[kind]);

/** [MS-DOC] 2.6.3. Word also writes a table style's look as these, for older readers. */
const RULES = {
  0x5400: alignment,
  0x548a: alignment,
  0x3404: inRow('isHeader', u8),
  0x3466: inRow('isUnsplittable', u8),
  0x560b: inRow('isRightToLeft', u8),
  0x9407: inRow('height', i16),
  0x9602: inRow('gap', i16),
  0xf614: inRow('share', bytes => bytes[0] === PERCENT && u16(bytes, 1)),
  0xd605: inRow('borders', bytes => readBorders(bytes, 4)),
  0xd613: inRow('borders', bytes => readBorders(bytes, 8)),
  0x9601: (row, bytes) => Object.assign(row, {left: i16(bytes) - row.gap}),
  0xd634: ({padding}, bytes) =>
    Object.assign(padding, onSides(bytes[2], u16(bytes, 4))),
  0xd608: defineCells,
  0x7621: insertCells,
  0x5622: ({cells}, [first, end]) => cells.splice(first, end - first),
  0x7623: inRange(bytes => ({width: u16(bytes)})),
  0x5624: inRange(() => ({isMerged: true})),
  0xd62c: inRange(([verticalAlign]) => ({verticalAlign})),
  0xd62b: ({cells}, [index, verticalMerge]) =>
    Object.assign(cells[index] ?? {}, {verticalMerge}),
  0xd609: inTurn(0, 2, shade),
  0xd612: inTurn(0, 10, shade),
  0xd616: inTurn(22, 10, shade),
  0xd60c: inTurn(44, 10, shade),
  0xd620: setBorders,
  0xd62f: setBorders,
  0xd61a: colorBorders('top'),
  0xd61b: colorBorders('left'),
  0xd61c: colorBorders('bottom'),
  0xd61d: colorBorders('right'),
};

/** A row's layout and look, and its cells', from the sprms of the mark that ends it. */
export function rowProperties(sprms) {
  const row = {left: 0, gap: 0, cells: [], borders: {}, padding: {}};
  sprms.forEach(({code, operand}) => RULES[code]?.(row, operand));
  return row;
}
