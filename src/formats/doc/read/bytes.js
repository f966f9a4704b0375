/* eslint-disable no-bitwise -- the one place that takes numbers apart */
import times from 'lodash-es/times';

/*
 * Little-endian reading. What lies past the end reads as zero, so that a flaw in a
 * file's formatting costs that formatting and never the text.
 */
export const u8 = (bytes, at = 0) => bytes[at] | 0;
export const u16 = (bytes, at = 0) => bytes[at] | (bytes[at + 1] << 8);
export const i32 = (bytes, at = 0) =>
  u16(bytes, at) | (u16(bytes, at + 2) << 16);
export const u32 = (bytes, at = 0) => i32(bytes, at) >>> 0;
export const i16 = (bytes, at = 0) => (u16(bytes, at) << 16) >> 16;

export const bits = (value, first, count = 1) =>
  (value >>> first) & (2 ** count - 1);

export const NO_BYTES = new Uint8Array();

export const sliceAt = (bytes, at, size) => bytes.subarray(at, at + size);

/** As many whole records of one size as the bytes hold. */
export const recordsOf = (bytes, size) =>
  times(Math.floor(bytes.length / size), index =>
    sliceAt(bytes, index * size, size),
  );

const decoder = new TextDecoder('utf-16le', {ignoreBOM: true});

export const utf16 = bytes => decoder.decode(bytes);

/** Reads the fields of a structure in order. */
export class Cursor {
  constructor(bytes, at = 0) {
    this.bytes = bytes;
    this.at = at;
  }

  get isDone() {
    return this.at >= this.bytes.length;
  }

  take(size) {
    this.at += size;
    return this.bytes.subarray(this.at - size, this.at);
  }

  u8() {
    return u8(this.take(1));
  }

  u16() {
    return u16(this.take(2));
  }

  u32() {
    return u32(this.take(4));
  }

  /** An Xst: UTF-16 text after its length. */
  string() {
    return utf16(this.take(2 * this.u16()));
  }

  /** An Xstz: the same, and then a zero. */
  endedString() {
    const text = this.string();
    this.take(2);
    return text;
  }

  /** Calls `read` `count` times, or until the bytes run out. */
  repeat(count, read) {
    const items = [];
    while (items.length < count && !this.isDone) {
      items.push(read(items.length));
    }
    return items;
  }
}
