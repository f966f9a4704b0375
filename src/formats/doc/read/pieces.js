import iconv from 'iconv-lite';
import {assertIntact} from '../errors';
import {readRanges} from './arrays';
import {bits, Cursor, sliceAt, u16, u32, utf16} from './bytes';
import {readSprms} from './sprms';

const SPRM_LIST = 1;
const PIECE_TABLE = 2;

/** The sprms that a piece can name in seven bits ([MS-DOC] 2.9.215, Prm0). */
const SHORT_SPRMS = {
  0x05: 0x2461,
  0x07: 0x2405,
  0x08: 0x2406,
  0x09: 0x2407,
  0x0c: 0x260a,
  0x18: 0x2416,
  0x19: 0x2417,
  0x41: 0x0800,
  0x42: 0x0801,
  0x47: 0x0806,
  0x4d: 0x2a0c,
  0x55: 0x0835,
  0x56: 0x0836,
  0x57: 0x0837,
  0x5a: 0x083a,
  0x5b: 0x083b,
  0x5c: 0x083c,
  0x5e: 0x2a3e,
  0x62: 0x2a42,
  0x68: 0x2a48,
  0x75: 0x0855,
  0x78: 0x2640,
};

/** What a fast save changed in a piece's formatting. */
function changesOf(prm, sprmLists) {
  if (bits(prm, 0)) {
    return sprmLists[bits(prm, 1, 15)] ?? [];
  }
  const code = SHORT_SPRMS[bits(prm, 1, 7)];
  return code ? [{code, operand: Uint8Array.of(bits(prm, 8, 8))}] : [];
}

/**
 * The piece table ([MS-DOC] 2.4.1). The characters from `start` to `end` lie at
 * `offset` in the main stream, `width` bytes each.
 */
export function readPieces(bytes) {
  const cursor = new Cursor(bytes);
  const sprmLists = [];
  let kind;
  while ((kind = cursor.u8()) === SPRM_LIST) {
    sprmLists.push(readSprms(cursor.take(cursor.u16())));
  }
  assertIntact(kind === PIECE_TABLE);
  return readRanges(cursor.take(cursor.u32()), 8).map(({start, end, data}) => {
    const place = u32(data, 2);
    const isNarrow = bits(place, 30);
    return {
      start,
      end,
      width: isNarrow ? 1 : 2,
      offset: isNarrow ? bits(place, 1, 29) : bits(place, 0, 30),
      sprms: changesOf(u16(data, 6), sprmLists),
    };
  });
}

/** All of a file's text. Other structures point into it by index. */
export function readText(main, pieces) {
  let text = '';
  for (const {start, end, offset, width} of pieces) {
    assertIntact(start === text.length && start <= end && end <= main.length);
    const bytes = sliceAt(main, offset, (end - start) * width);
    assertIntact(bytes.length === (end - start) * width);
    text += width === 1 ? iconv.decode(bytes, 'cp1252') : utf16(bytes);
  }
  return text;
}
