import {openDocx} from '../docx/open_docx';
import {FileError} from '../file_error';
import {convertDoc} from './convert/convert_doc';
import {asConversionError} from './errors';
import {openContainer} from './read/container';
import {readDoc} from './read/read_doc';

/**
 * Opens a compound file. A .doc is converted at once and shown as the .docx that it
 * would become: `converted` is those bytes, and `leftOut` names what they lack.
 */
export async function openDoc(bytes) {
  try {
    const streamNamed = openContainer(bytes);
    if (!streamNamed('EncryptedPackage')) {
      const {converted, leftOut} = await convertDoc(readDoc(streamNamed));
      return {
        ...(await openDocx(converted)),
        format: 'doc',
        isReadOnly: true,
        converted,
        leftOut,
        save: async () => bytes,
      };
    }
  } catch (error) {
    throw asConversionError(error);
  }
  // A .docx with a password comes in the same container, but is no failed conversion.
  throw new FileError('encrypted');
}
