import {documentOf} from '../../formats/document/groups';
import {scannedBlocks} from '../../formats/document/scanned_blocks';
import {openDocx} from '../../formats/docx/open_docx';
import {commandsFor} from '../commands';

/** Word sets paragraphs apart by their style, and plain text by empty lines. */
const paragraphsFor = ({format}, text) =>
  text.split('\n').filter(line => format !== 'docx' || line.trim());

export const scanningCalls = session => ({
  /** Gives a transfer of the blank file with `text` as its body. */
  async fillWithScan(blank, text) {
    const {transfers} = session;
    const file = await openDocx(transfers.take(blank));
    const doc = documentOf(scannedBlocks(paragraphsFor(file, text)));
    return transfers.hold(await file.save(doc));
  },

  /** Tells whether the text went in, which it does not where the selection is locked. */
  insertScan(text) {
    const {file, view} = session;
    const {state} = view;
    const paragraphs = paragraphsFor(file, text);
    const insert = commandsFor(file).insertParagraphs({paragraphs});
    insert(state, view.dispatch, view);
    return view.state.doc !== state.doc;
  },
});
