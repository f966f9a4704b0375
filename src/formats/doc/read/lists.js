import {bits, Cursor, i32, u16, u8} from './bytes';
import {readSprms} from './sprms';

function readLevel(cursor) {
  const header = cursor.take(28);
  return {
    start: i32(header),
    format: u8(header, 4),
    align: bits(header[5], 0, 2),
    isLegal: bits(header[5], 2),
    follower: u8(header, 15),
    paragraph: readSprms(cursor.take(u8(header, 25))),
    run: readSprms(cursor.take(u8(header, 24))),
    text: cursor.string(),
  };
}

/** List definitions: a PlfLst, and the levels that follow it ([MS-DOC] 2.4.6.3). */
export function readLists(bytes) {
  const cursor = new Cursor(bytes);
  return cursor
    .repeat(cursor.u16(), () => cursor.take(28))
    .map(header => ({
      id: i32(header),
      levels: cursor.repeat(bits(header[26], 0) ? 1 : 9, index => ({
        ...readLevel(cursor),
        style: u16(header, 8 + 2 * index),
      })),
    }));
}

function readOverride(cursor) {
  const start = cursor.u32();
  const flags = cursor.u32();
  return {
    index: bits(flags, 0, 4),
    start: bits(flags, 4) ? start : null,
    level: bits(flags, 5) ? readLevel(cursor) : null,
  };
}

/** The PlfLfo: what paragraphs refer to, each a list with some levels overridden. */
export function readListUses(bytes) {
  const cursor = new Cursor(bytes);
  return cursor
    .repeat(cursor.u32(), () => cursor.take(16))
    .map(header => {
      cursor.take(4);
      return {
        listId: i32(header),
        overrides: cursor.repeat(header[12], () => readOverride(cursor)),
      };
    });
}
