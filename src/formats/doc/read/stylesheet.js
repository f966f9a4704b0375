import {bits, Cursor, u16, utf16} from './bytes';
import {readSprms} from './sprms';

const TYPES = {1: 'paragraph', 2: 'character'};

function readStyle(bytes, headerSize) {
  const cursor = new Cursor(bytes, headerSize);
  const takeGroup = () => {
    const size = cursor.u16();
    return cursor.take(size + (size % 2)).subarray(0, size);
  };
  const type = TYPES[bits(u16(bytes, 2), 0, 4)];
  return (
    type && {
      type,
      builtIn: bits(u16(bytes), 0, 12),
      basedOn: bits(u16(bytes, 2), 4, 12),
      next: bits(u16(bytes, 4), 4, 12),
      name: cursor.endedString(),
      paragraph: type === 'paragraph' ? readSprms(takeGroup().subarray(2)) : [],
      run: readSprms(takeGroup()),
    }
  );
}

/** The STSH ([MS-DOC] 2.9.271). `styles` has gaps for table and list styles. */
export function readStylesheet(bytes) {
  const cursor = new Cursor(bytes);
  const header = cursor.take(cursor.u16());
  return {
    defaultFonts: [12, 14, 16].map(at => u16(header, at)),
    styles: cursor.repeat(u16(header), () =>
      readStyle(cursor.take(cursor.u16()), u16(header, 2)),
    ),
  };
}

/** The names in the font table, SttbfFfn. */
export function readFonts(bytes) {
  const cursor = new Cursor(bytes, 4);
  return cursor.repeat(
    u16(bytes),
    () => utf16(cursor.take(cursor.u8()).subarray(39)).split('\0')[0],
  );
}
