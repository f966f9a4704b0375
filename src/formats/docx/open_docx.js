import {asFileError, FileError} from '../file_error';
import {readBody} from './read/read_body';
import {partOfKind, readRelatedXml, readRelationships} from './relationships';
import {Styles} from './styles/styles';
import {saveDocx} from './write/save_docx';
import {openZip} from './zip';

async function findMainPart(zip) {
  const part = partOfKind(await readRelationships(zip, ''), 'officeDocument');
  if (!part) {
    const looksLikeWord = ['word/document.xml', 'word/styles.xml'].some(
      zip.has,
    );
    throw new FileError(looksLikeWord ? 'damaged' : 'other-format');
  }
  return part;
}

async function readDocx(bytes) {
  const zip = await openZip(bytes);
  const mainPart = await findMainPart(zip);
  const relationships = await readRelationships(zip, mainPart);
  const source = await zip.readText(mainPart);
  const [styleList, numbering, theme, settings] = await Promise.all(
    ['styles', 'numbering', 'theme', 'settings'].map(kind =>
      readRelatedXml({zip, relationships}, kind),
    ),
  );
  const styles = new Styles({styles: styleList, numbering, theme});
  const file = {
    format: 'docx',
    bytes,
    zip,
    mainPart,
    relationships,
    source,
    ...readBody(source, relationships, styles),
    styles,
    settings,
    save: doc => saveDocx(file, doc),
  };
  return file;
}

/** Opens a .docx. The file that it gives never changes, and every save starts from it. */
export const openDocx = bytes =>
  readDocx(bytes).catch(error => {
    throw asFileError(error);
  });
