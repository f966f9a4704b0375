import {FileError} from '../file_error';

const ENTRY = 0x02014b50;
const END = 0x06054b50;
const ZIP64_END = 0x06064b50;
const ZIP64_LOCATOR = 0x07064b50;

const ENTRY_BYTES = 46;
const END_BYTES = 22;
const ZIP64_END_BYTES = 56;
const ZIP64_LOCATOR_BYTES = 20;

/** Goes back from the end by the directory's size, as JSZip does, since offsets can be off. */
function directoryStart(view) {
  const numberAt = position => view.getUint32(position, true);
  let end = view.byteLength - END_BYTES;
  while (end >= 0 && numberAt(end) !== END) {
    end--;
  }
  if (end < 0) {
    throw new FileError('damaged');
  }
  const locator = end - ZIP64_LOCATOR_BYTES;
  const end64 = locator - ZIP64_END_BYTES;
  const isZip64 =
    end64 >= 0 &&
    numberAt(locator) === ZIP64_LOCATOR &&
    numberAt(end64) === ZIP64_END;
  return isZip64 ? end64 - numberAt(end64 + 40) : end - numberAt(end + 12);
}

/**
 * How many entries a zip's directory holds, whatever number it claims.
 * JSZip can tell only after it has built them all.
 */
export function countEntries(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const lengthAt = position => view.getUint16(position, true);
  let count = 0;
  let at = directoryStart(view);
  while (view.getUint32(at, true) === ENTRY) {
    at +=
      ENTRY_BYTES + lengthAt(at + 28) + lengthAt(at + 30) + lengthAt(at + 32);
    count++;
  }
  return count;
}
