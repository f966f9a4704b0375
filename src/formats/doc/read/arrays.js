import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';
import times from 'lodash-es/times';
import {Cursor, sliceAt, u32} from './bytes';

/** A PLC ([MS-DOC] 2.2.2): adjoining ranges, each with `size` bytes of `data`. */
export function readRanges(bytes, size) {
  const count = Math.floor((bytes.length - 4) / (4 + size));
  return times(count, index => ({
    start: u32(bytes, 4 * index),
    end: u32(bytes, 4 * index + 4),
    data: sliceAt(bytes, 4 * (count + 1) + size * index, size),
  }));
}

/** The range that holds a position, if one does. */
export function rangeAt(ranges, at) {
  const next = sortedLastIndexBy(ranges, {start: at}, ({start}) => start);
  return at < ranges[next - 1]?.end ? ranges[next - 1] : undefined;
}

/** An STTB ([MS-DOC] 2.2.4) of UTF-16 strings. */
export function readStrings(bytes) {
  const cursor = new Cursor(bytes, 2);
  const count = cursor.u16();
  const extraSize = cursor.u16();
  return cursor.repeat(count, () => {
    const text = cursor.string();
    cursor.take(extraSize);
    return text;
  });
}
