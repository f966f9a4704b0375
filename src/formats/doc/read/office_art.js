import {bits, Cursor, i32, NO_BYTES, u32, u8, utf16} from './bytes';

/** Record types of [MS-ODRAW]. */
export const RECORD = {
  imageStore: 0xf001,
  group: 0xf003,
  shape: 0xf004,
  storedImage: 0xf007,
  groupFrame: 0xf009,
  identity: 0xf00a,
  options: 0xf00b,
  placeInGroup: 0xf00f,
};

const IMAGE_TYPES = {0xf01d: 'jpeg', 0xf02a: 'jpeg', 0xf01e: 'png'};
const OPTION = {text: 0x80, image: 0x104, description: 0x381};
// From the top, right, bottom and left, in 65,536ths.
const CROP_OPTIONS = [0x100, 0x103, 0x101, 0x102];
const NO_RECORD = {instance: 0, bytes: NO_BYTES};

export const readRecord = cursor => ({
  instance: bits(cursor.u16(), 4, 12),
  type: cursor.u16(),
  bytes: cursor.take(cursor.u32()),
});

export function recordsIn({bytes}) {
  const cursor = new Cursor(bytes);
  return cursor.repeat(Infinity, () => readRecord(cursor));
}

/** A container's first record of a type, or an empty one. */
export const recordIn = (container, wanted) =>
  recordsIn(container).find(({type}) => type === wanted) ?? NO_RECORD;

/** The `{type, bytes}` of a stored image, if it is a JPEG or a PNG. */
export function readImage({bytes: entry}, main) {
  const inside = new Cursor(entry, 36 + u8(entry, 33));
  const {type, instance, bytes} = readRecord(
    inside.isDone ? new Cursor(main, u32(entry, 28)) : inside,
  );
  const digests = 1 + (instance % 2);
  return (
    IMAGE_TYPES[type] && {
      type: IMAGE_TYPES[type],
      bytes: bytes.subarray(16 * digests + 1),
    }
  );
}

/** What a shape shows. `imageNumber` and `textNumber` count from 1. */
export function readOptions(shape) {
  const {instance, bytes} = recordIn(shape, RECORD.options);
  const cursor = new Cursor(bytes);
  const options = new Map(
    cursor
      .repeat(instance, () => [cursor.u16(), i32(cursor.take(4))])
      .map(([id, value]) => [
        bits(id, 0, 14),
        {value, data: cursor.take(bits(id, 15) ? value : 0)},
      ]),
  );
  const crop = CROP_OPTIONS.map(id => (options.get(id)?.value ?? 0) / 2 ** 16);
  return {
    crop: crop.some(Boolean) ? crop : null,
    imageNumber: options.get(OPTION.image)?.value,
    textNumber: bits(options.get(OPTION.text)?.value, 16, 16),
    description: utf16(options.get(OPTION.description)?.data).split('\0')[0],
  };
}
