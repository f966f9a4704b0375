import {asConversionError, oldFormatError} from './doc/errors';
import {openDocx} from './docx/open_docx';
import {FileError} from './file_error';
import {binaryKindOf, markupKindOf} from './file_kind';

const MARKDOWN_NAME = /\.(md|markdown|mdown|mkd)$/i;
const TEXT_NAME = /\.(txt|text)$/i;
const WORD_NAME = /\.do[ct][xm]?$/i;
const LEGACY_NAME = /\.do[ct]$/i;

const RESAVE = 'Open it in Word and save it as .docx.';
const USE_ANOTHER_APP = 'Open it in an app for that kind of file.';

const OTHER_FORMATS = {
  rtf: `an RTF (Rich Text Format) file. ${RESAVE}`,
  html: `an HTML web page. ${RESAVE}`,
  mhtml: `an HTML web archive (MHTML). ${RESAVE}`,
  xml: `an XML file. ${RESAVE}`,
  wordPerfect: `a WordPerfect file. ${RESAVE}`,
  pdf: `a PDF. ${USE_ANOTHER_APP}`,
  jpeg: `a JPEG picture. ${USE_ANOTHER_APP}`,
  png: `a PNG picture. ${USE_ANOTHER_APP}`,
};

function refusalOf(bytes, kind) {
  if (!kind) {
    return new FileError(bytes.length === 0 ? 'empty' : 'other-format');
  }
  return kind in OTHER_FORMATS
    ? new FileError('other-format', {
        message: `This file is not a Word document. It is really ${OTHER_FORMATS[kind]}`,
      })
    : oldFormatError();
}

/**
 * Opens a file by what its bytes are. Its name says only what to make of text.
 * Every format gives at least `{format, doc, styles, save(doc)}`.
 */
export async function openFile(bytes, name = '') {
  const isMarkdown = MARKDOWN_NAME.test(name);
  const isNamedAsText = isMarkdown || TEXT_NAME.test(name);
  const kind =
    binaryKindOf(bytes) ?? (isNamedAsText ? null : markupKindOf(bytes));
  if (kind === 'zip') {
    return openDocx(bytes);
  }
  if (kind === 'compound') {
    const {openDoc} = await import('./doc/open_doc');
    return openDoc(bytes);
  }
  const mayBeText =
    isNamedAsText || (bytes.length > 0 && !WORD_NAME.test(name));
  if (!kind && mayBeText) {
    const {openText} = await import('./text/open_text');
    return openText(bytes, isMarkdown ? 'md' : 'txt');
  }
  const refusal = refusalOf(bytes, kind);
  throw LEGACY_NAME.test(name) ? asConversionError(refusal) : refusal;
}
