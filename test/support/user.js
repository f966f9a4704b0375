import {TextSelection} from 'prosemirror-state';
import {typeText} from '../../src/editor/commands/typing';
import {docx, p} from './docx';
import {editFile} from './editing';
import {memoryDevice} from './memory_device';
import {answer, settle, startStore} from './store';

export const textIn = async bytes =>
  (await editFile(bytes, 'A.docx')).texts.join('\n');

/** What `startStore` gives, and a user's ways with files on top. */
export async function launch(device = memoryDevice()) {
  const started = await startStore({device});
  const {root} = started;
  const app = {
    ...started,
    faults: device.faults,
    user: device.user,

    /** Opens a .docx of one paragraph, and gives its `{uri, name}`. */
    async open(text, name = 'Letter.docx', options) {
      const file = device.user.has(name, await docx(p(text)), options);
      await root.opening.openFile(file);
      return file;
    },

    /** Types at the end, and lets the moment pass in which that reaches the disk. */
    async type(text) {
      const {state, dispatch} = app.session.view;
      dispatch(
        typeText(state.tr.setSelection(TextSelection.atEnd(state.doc)), text),
      );
      await settle();
      await root.editor.document.journal.flush();
    },

    /** Taps `label` in the dialog that `action` leads to, and gives the action's result. */
    answering: async (label, action) =>
      (await Promise.all([action, answer(root, label)]))[0],

    /** Ends the app without warning, and starts it again. */
    relaunch(prepare) {
      const next = memoryDevice({disk: device.disk});
      device.faults.kill();
      prepare?.(next);
      return launch(next);
    },

    restore: () => root.opening.restore(root.recovery.offers[0]),
    onScreen: () => app.session.view.state.doc.textContent,
    onDisk: ({uri}) => textIn(device.user.reads(uri)),
    recentNames: () => root.recents.documents.map(each => each.displayName),
    privateFiles: () => [...device.disk.files.keys()],
  };
  return app;
}
