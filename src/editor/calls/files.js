import {closeHistory} from 'prosemirror-history';
import {openFile} from '../../formats/open_file';
import {markSaved} from '../plugins/opened_file';

export function fileCalls(session) {
  let docBeingSaved = null;

  const exportDoc = async doc =>
    session.transfers.hold(await session.file.save(doc));

  return {
    async open(transfer, {name}) {
      const file = await openFile(session.transfers.take(transfer), name);
      session.show(file);
      return {format: file.format};
    },

    /** A transfer of the file as it is on screen. */
    exportFile: () => exportDoc(session.view.state.doc),

    /** The same, but `finishSave` will count this state, and no later one, as saved. */
    beginSave() {
      const {view} = session;
      view.dispatch(closeHistory(view.state.tr));
      docBeingSaved = view.state.doc;
      return exportDoc(docBeingSaved);
    },

    finishSave() {
      const {view} = session;
      view.dispatch(markSaved(view.state.tr, docBeingSaved));
    },
  };
}
