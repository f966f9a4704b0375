import {redo, undo} from 'prosemirror-history';
import {
  buildPageBreak,
  buildParagraph,
  buildText,
} from '../../formats/document/build';
import {deleteBackward} from './deleting';
import {undoStep} from './edit_command';
import {insertBlocks} from './insert_blocks';
import {removeLink, setLink} from './links';
import {indent, toggleList} from './lists';
import {MARKDOWN_COMMANDS} from './markdown';
import {align, clearFormatting, toggleHeading} from './paragraph_format';
import {insertPicture, resizePicture} from './pictures';
import {setFormat, toggleFormat} from './run_format';
import {
  addColumn,
  addRow,
  insertTable,
  removeColumn,
  removeRow,
  removeTable,
} from './tables';
import {insertInline, typeText} from './typing';

const TEXT_COMMANDS = {
  undo: () => undo,
  redo: () => redo,
  insertParagraphs: ({paragraphs}) =>
    undoStep(tr =>
      insertBlocks(
        tr,
        paragraphs.map(text => buildParagraph(buildText(text))),
        {apart: true},
      ),
    ),
};

const WORD_COMMANDS = {
  bold: () => toggleFormat('bold'),
  italic: () => toggleFormat('italic'),
  underline: () => toggleFormat('underline'),
  format: ({key, value}) => setFormat(key, value),
  clearFormatting: () => clearFormatting,
  heading: ({level}) => toggleHeading(level),
  align: ({alignment}) => align(alignment),
  list: ({kind}) => toggleList(kind),
  indent: () => indent(1),
  outdent: () => indent(-1),
  lineBreak: () => undoStep(tr => typeText(tr, '\n')),
  pageBreak: () => undoStep(tr => insertInline(tr, buildPageBreak)),
  setLink,
  removeLink: () => removeLink,
  insertTable,
  addRow: ({isAfter}) => addRow(isAfter),
  addColumn: ({isAfter}) => addColumn(isAfter),
  removeRow: () => removeRow,
  removeColumn: () => removeColumn,
  removeTable: () => removeTable,
  insertPicture,
  resizePicture: ({factor}) => resizePicture(factor),
  removePicture: () => deleteBackward,
};

const BY_FORMAT = {
  docx: {...TEXT_COMMANDS, ...WORD_COMMANDS},
  md: {...TEXT_COMMANDS, ...MARKDOWN_COMMANDS},
  txt: TEXT_COMMANDS,
  doc: {},
};

/** What the app can run in a file. Each takes the app's options and gives a ProseMirror command. */
export const commandsFor = file => BY_FORMAT[file.format];
