import {closeHistory} from 'prosemirror-history';
import {openFile} from '../../formats/open_file';
import {editCount} from '../plugins/journal';
import {hasChanges, markSaved} from '../plugins/opened_file';

export function fileCalls(session) {
  const {transfers} = session;
  const draftedDocs = new WeakMap();

  const exportDoc = async doc => transfers.hold(await session.file.save(doc));

  return {
    /**
     * To carry on an edit, `journal` is a transfer of its lines and `unwritten` any that
     * never reached the disk. The first `savedEdits` of them were saved.
     */
    async open(transfer, {name, id, journal, unwritten = '', savedEdits}) {
      const written = journal && transfers.take(journal);
      const steps = new TextDecoder().decode(written) + unwritten;
      const file = await openFile(transfers.take(transfer), name);
      session.show(file, {id, steps, savedEdits});
      return {format: file.format, edits: editCount(session.view.state)};
    },

    hasChanges: () => hasChanges(session.view.state),

    /** A transfer of the file as it is on screen. */
    exportFile: () => exportDoc(session.view.state.doc),

    /** The same, with how many edits it holds. */
    async exportDraft(id) {
      const {file, view} = session;
      if (id !== session.id) {
        throw new Error('The document is still opening. Try again.');
      }
      // So that Undo can stop at what was saved.
      view.dispatch(closeHistory(view.state.tr));
      const {state} = view;
      draftedDocs.set(file, state.doc);
      return {transfer: await exportDoc(state.doc), edits: editCount(state)};
    },

    /** Counts the last draft, and nothing typed since, as saved. Gives any notice for the user. */
    markDraftSaved() {
      const {file, view} = session;
      const doc = draftedDocs.get(file);
      view.dispatch(markSaved(view.state.tr, doc));
      return doc && file.noticeOnSave?.(doc);
    },
  };
}
