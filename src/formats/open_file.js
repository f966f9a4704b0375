import {openDocx} from './docx/open_docx';
import {FileError} from './file_error';

const ZIP = [0x50, 0x4b];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes, signature) =>
  signature.every((byte, index) => bytes[index] === byte);

/**
 * Opens a file by what its bytes are.
 * Every format gives at least `{format, doc, styles, save(doc)}`.
 */
export async function openFile(bytes) {
  if (bytes.length === 0) {
    throw new FileError('empty');
  }
  if (startsWith(bytes, ZIP)) {
    return openDocx(bytes);
  }
  throw new FileError(
    startsWith(bytes, COMPOUND_FILE) ? 'encrypted' : 'other-format',
  );
}
