import memoize from 'lodash-es/memoize';
import {rangeAt, readRanges} from './arrays';
import {bits, Cursor, sliceAt, u32, u8} from './bytes';
import {readSprms, readSprmsAt} from './sprms';

const PAGE_SIZE = 512;
const PARAGRAPH_STYLE = 0x4600;
const KEPT_IN_DATA = [0x6645, 0x6646];

const readCharacterSprms = cursor => readSprms(cursor.take(cursor.u8()));

function readParagraphSprms(cursor, data) {
  const words = cursor.u8();
  const bytes = cursor.take(words ? 2 * words - 1 : 2 * cursor.u8());
  return [
    {code: PARAGRAPH_STYLE, operand: bytes.subarray(0, 2)},
    ...readSprms(bytes.subarray(2)).flatMap(sprm =>
      KEPT_IN_DATA.includes(sprm.code)
        ? readSprmsAt(data, u32(sprm.operand))
        : sprm,
    ),
  ];
}

/** Formatting is filed by stream offset, in pages that `index` lists ([MS-DOC] 2.4.6). */
function formattingIn({main, data, pieces}, index, entrySize, readEntry) {
  const pages = readRanges(index, 4);
  const entriesOf = memoize(page => {
    const at = bits(u32(page.data), 0, 22) * PAGE_SIZE;
    const bytes = sliceAt(main, at, PAGE_SIZE);
    const size = u8(bytes, PAGE_SIZE - 1) * (4 + entrySize) + 4;
    return readRanges(bytes.subarray(0, size), entrySize).map(
      ({start, end, data: [word]}) => ({
        start,
        end,
        sprms: word ? readEntry(new Cursor(bytes, 2 * word), data) : [],
      }),
    );
  });
  return position => {
    const piece = rangeAt(pieces, position);
    const offset = piece.offset + (position - piece.start) * piece.width;
    const page = rangeAt(pages, offset);
    const entry = page && rangeAt(entriesOf(page), offset);
    const size = ((entry ?? page)?.end ?? Infinity) - offset;
    return {
      sprms: [...(entry?.sprms ?? []), ...piece.sprms],
      end: Math.min(piece.end, position + Math.ceil(size / piece.width)),
    };
  };
}

/**
 * `runAt(position)` gives a character's `sprms`, and the `end` of the text that shares
 * them. `paragraphAt` gives a paragraph's, by the position of its mark.
 */
export const readFormatting = (source, {characterPages, paragraphPages}) => ({
  runAt: formattingIn(source, characterPages, 1, readCharacterSprms),
  paragraphAt: formattingIn(source, paragraphPages, 13, readParagraphSprms),
});
