import {flow} from 'mobx-state-tree';
import {newId} from '../utils/ids';
import {FORMATS} from './enums/formats';
import {store} from './store';

/** Save and Save as. Each resolves to whether the document was saved. */
export default store('Saving')
  .volatile(() => ({is_saving: false}))
  .actions(self => {
    const saveWith = flow(function* (write) {
      const {banner, editor, page, recents} = self.root;
      const {document} = editor;
      const path = `${document.folder}/new`;
      if (self.is_saving) {
        return false;
      }
      self.is_saving = true;
      try {
        yield page.receiveFile(yield page.call('beginSave'), path);
        if (!(yield write(document, path))) {
          return false;
        }
        yield page.call('finishSave');
        yield recents.note(document, path);
        self.env.device.toast('Saved');
        return true;
      } catch (error) {
        banner.show({
          tone: 'error',
          title: 'Couldn’t save',
          message: error.message,
        });
        return false;
      } finally {
        self.is_saving = false;
      }
    });

    return {
      save: () =>
        self.root.editor.document.uri
          ? saveWith(async ({uri}, path) => {
              await self.env.device.documents.overwrite(uri, path);
              return true;
            })
          : self.saveAs(),

      saveAs: () =>
        saveWith(async (document, path) => {
          const {name, format} = document;
          const saved = await self.env.device.documents.saveAs(path, {
            name,
            ...FORMATS[format],
          });
          if (saved) {
            document.update({id: newId(), uri: saved.uri, name: saved.name});
          }
          return Boolean(saved);
        }),
    };
  });
