import {flow} from 'mobx-state-tree';
import {newId} from '../utils/ids';
import {store} from './store';

/** Every way in which a document reaches the Editor. Each resolves to whether it opened. */
export default store('Opening').actions(self => {
  function report(name, error) {
    self.root.banner.show({
      tone: 'error',
      title: `Couldn’t open “${name}”`,
      message: error.message,
    });
  }

  const open = flow(function* ({name, uri = null}, copyTo) {
    const {banner, editor, page, recents} = self.root;
    const {device, navigator} = self.env;
    if (!(yield editor.confirmLeave())) {
      return false;
    }
    const id = recents.withUri(uri)?.id ?? newId();
    const document = editor.begin({id, name, uri, session_id: newId()});
    banner.dismiss();
    navigator.showEditor();
    try {
      yield device.files.makeFolder(document.folder);
      yield copyTo(document.original_path);
      const transfer = yield page.sendFile(document.original_path);
      const {format} = yield page.call('open', transfer, {name});
      document.update({format});
      editor.markOpen();
      if (uri) {
        yield recents.note(document, document.original_path);
      }
      return true;
    } catch (error) {
      if (editor.document === document) {
        editor.close();
        navigator.showHome();
        report(name, error);
      }
      return false;
    }
  });

  return {
    pickFile: flow(function* () {
      const picked = yield self.env.device.documents.pick();
      return Boolean(picked) && (yield self.openFile(picked));
    }),

    openFile: ({uri, name}) =>
      open({uri, name}, path => self.env.device.documents.copyIn(uri, path)),

    /**
     * Opens a bundled .docx as a new, unsaved document. `fill(transfer)` may have the
     * page put content in first, and resolves to a transfer of the filled file.
     */
    openNew: ({asset = 'blank.docx', name = 'Untitled.docx', fill} = {}) =>
      open({name}, async path => {
        const {page} = self.root;
        await self.env.device.files.copyTemplate(asset, path);
        if (fill) {
          await page.receiveFile(await fill(await page.sendFile(path)), path);
        }
      }),
  };
});
