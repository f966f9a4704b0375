import keyBy from 'lodash-es/keyBy';
import {bits, Cursor, i16, recordsOf, u16, u8} from '../read/bytes';
import {readBorder, readShading} from './decoration';
import {gather, onOff, sets, SIDES} from './properties';

const ALIGNMENTS = ['left', 'center', 'right', 'both', 'distribute'];
const TAB_KINDS = ['left', 'center', 'right', 'decimal', 'bar', 'left', 'num'];
const LEADERS = [undefined, 'dot', 'hyphen', 'underscore', 'heavy'];
const MOST_LISTS = 0x07fe;

const alignment = sets('jc', ([kind]) => ALIGNMENTS[kind] ?? 'both');
const indent = side => sets('ind', operand => i16(operand), side);
const space = side => sets('spacing', operand => u16(operand), side);
const shading = operand => ({shd: readShading(operand)});

function firstLine(operand) {
  const twips = i16(operand);
  const [name, other] =
    twips < 0 ? ['hanging', 'firstLine'] : ['firstLine', 'hanging'];
  return {ind: {[name]: Math.abs(twips), [other]: null}};
}

function lineSpacing(operand) {
  const line = i16(operand);
  const rule = u16(operand, 2) ? 'auto' : 'atLeast';
  return {spacing: {line: Math.abs(line), lineRule: line < 0 ? 'exact' : rule}};
}

function list(operand) {
  const number = Math.abs(i16(operand));
  return {numPr: {numId: {val: number <= MOST_LISTS ? number : 0}}};
}

/** Stops to clear, in `clearedLists` parallel lists, and then stops to add. */
const tabStops = clearedLists => operand => {
  const cursor = new Cursor(operand);
  const takePositions = lists => {
    const count = cursor.u8();
    const bytes = cursor.take(2 * count * lists).subarray(0, 2 * count);
    return recordsOf(bytes, 2).map(position => i16(position));
  };
  const stops = [
    ...takePositions(clearedLists).map(pos => ({val: 'clear', pos})),
    ...takePositions(1).map(pos => {
      const kind = cursor.u8();
      const val = TAB_KINDS[bits(kind, 0, 3)] ?? 'left';
      return {val, leader: LEADERS[bits(kind, 3, 3)], pos};
    }),
  ];
  return stops.length > 0 && {tabs: keyBy(stops, ({pos}) => `tab ${pos}`)};
};

const borders = firstCode =>
  Object.fromEntries(
    SIDES.map((side, index) => [
      firstCode + index,
      sets('pBdr', readBorder, side),
    ]),
  );

/** [MS-DOC] 2.6.2. Many properties have one code from Word 97 and another from later. */
const RULES = {
  0x2403: alignment,
  0x2461: alignment,
  0x2405: sets('keepLines', onOff),
  0x2406: sets('keepNext', onOff),
  0x2407: sets('pageBreakBefore', onOff),
  0x2431: sets('widowControl', onOff),
  0x2441: sets('bidi', onOff),
  0x246d: sets('contextualSpacing', onOff),
  0x2640: sets('outlineLvl', operand => Math.min(u8(operand), 9)),
  0x260a: sets('numPr', operand => ({val: Math.min(u8(operand), 8)}), 'ilvl'),
  0x460b: list,
  0x840e: indent('right'),
  0x845d: indent('right'),
  0x840f: indent('left'),
  0x845e: indent('left'),
  0x8411: firstLine,
  0x8460: firstLine,
  0x6412: lineSpacing,
  0xa413: space('before'),
  0xa414: space('after'),
  0x245b: sets('spacing', onOff, 'beforeAutospacing'),
  0x245c: sets('spacing', onOff, 'afterAutospacing'),
  0xc60d: tabStops(1),
  0xc615: tabStops(2),
  0x442d: shading,
  0xc64d: shading,
  ...borders(0x6424),
  ...borders(0xc64e),
};

/** The properties of a w:pPr. */
export const paragraphProperties = sprms => gather(sprms, RULES);
