import {readRanges} from './arrays';
import {Cursor, i16, i32, sliceAt, u16, u32} from './bytes';
import {
  readImage,
  readOptions,
  readRecord,
  RECORD,
  recordIn,
  recordsIn,
} from './office_art';

const LINKED_FILE = 0x66;

/** A picture in the text: a PICF and its shape ([MS-DOC] 2.9.192). Sizes are in twips. */
export function readInlinePicture({main, data}, at) {
  const bytes = sliceAt(data, at, u32(data, at));
  const cursor = new Cursor(bytes, u16(bytes, 4));
  if (u16(bytes, 6) === LINKED_FILE) {
    cursor.take(cursor.u8());
  }
  const content = {bytes: bytes.subarray(cursor.at)};
  const sideAt = offset => {
    const cropped = i16(bytes, offset + 8) + i16(bytes, offset + 12);
    return ((i16(bytes, offset) - cropped) * u16(bytes, offset + 4)) / 1000;
  };
  return {
    ...readOptions(recordIn(content, RECORD.shape)),
    image: readImage(recordIn(content, RECORD.storedImage), main),
    width: sideAt(28),
    height: sideAt(30),
  };
}

const sizeOf = ({bytes}) => ({
  width: i32(bytes, 8) - i32(bytes, 0),
  height: i32(bytes, 12) - i32(bytes, 4),
});

/** A group is described by its first shape. */
const headOf = record =>
  record.type === RECORD.group ? recordIn(record, RECORD.shape) : record;

/** A shape, or every shape in a group, at the size that it is drawn. */
function ungroup(record, size) {
  if (record.type !== RECORD.group) {
    return [{...readOptions(record), ...size}];
  }
  const frame = sizeOf(recordIn(headOf(record), RECORD.groupFrame));
  return recordsIn(record)
    .slice(1)
    .flatMap(member => {
      const own = sizeOf(recordIn(headOf(member), RECORD.placeInGroup));
      return ungroup(member, {
        width: (size.width * own.width) / frame.width,
        height: (size.height * own.height) / frame.height,
      });
    });
}

/** The shapes that float over the body, by the position of their anchor. */
export function readFloatingShapes(main, {drawings, shapeAnchors}) {
  const cursor = new Cursor(drawings);
  const images = recordsIn(recordIn(readRecord(cursor), RECORD.imageStore)).map(
    entry => readImage(entry, main),
  );
  const byId = new Map(
    cursor
      .repeat(2, () => {
        cursor.take(1);
        return recordsIn(recordIn(readRecord(cursor), RECORD.group));
      })
      .flat()
      .map(record => [
        u32(recordIn(headOf(record), RECORD.identity).bytes),
        record,
      ]),
  );
  return new Map(
    readRanges(shapeAnchors, 26)
      .filter(({data}) => byId.has(u32(data)))
      .map(({start, data}) => [
        start,
        ungroup(byId.get(u32(data)), sizeOf({bytes: data.subarray(4)})).map(
          shape => ({...shape, image: images[shape.imageNumber - 1]}),
        ),
      ]),
  );
}
