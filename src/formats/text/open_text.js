import {documentOf} from '../document/groups';
import {nodes} from '../document/schema';
import {Styles} from '../docx/styles/styles';
import {FileError} from '../file_error';
import {decode} from './encoding';
import {inlinesOf} from './inlines';
import {idOfLine, splitLines} from './lines';
import {noticeOnSave, saveText} from './save_text';

const paragraphOf = (line, index) =>
  nodes.paragraph.create({id: idOfLine(index)}, inlinesOf(line));

/** Opens a 'txt' or 'md' file, with a paragraph for each line. */
export function openText(bytes, format) {
  const decoded = decode(bytes);
  if (!decoded) {
    throw new FileError('other-format', {
      message: 'This file is not a Word document or plain text.',
    });
  }
  const source = {bytes, ...decoded, ...splitLines(decoded.text)};
  return {
    format,
    bytes,
    isPlainText: true,
    doc: documentOf(source.lines.map(paragraphOf)),
    styles: new Styles(),
    save: async doc => saveText(source, doc),
    noticeOnSave: doc => noticeOnSave(source, doc),
  };
}
