import {flow} from 'mobx-state-tree';
import {store} from './store';

/** The photo of the open form, as a data URL. It is too big for a record, so a private file holds it. */
export default store('FormPhoto')
  .volatile(() => ({draft_id: null, data_url: null, error: null}))
  .views(self => ({
    get folder() {
      return `${self.env.device.files.dataFolder}/form_photos`;
    },
    get path() {
      return `${self.folder}/${self.draft_id}`;
    },
  }))
  .actions(self => ({
    openFor: flow(function* (draft) {
      const {files} = self.env.device;
      self.draft_id = draft.id;
      self.data_url = self.error = null;
      const {path} = self;
      const kept = (yield files.exists(path))
        ? yield files.readText(path)
        : null;
      if (path === self.path) {
        self.data_url = kept;
      }
    }),

    pick: flow(function* () {
      const {files, pickPhoto} = self.env.device;
      try {
        const picked = yield pickPhoto();
        if (picked) {
          yield files.makeFolder(self.folder);
          yield files.remove(self.path);
          yield files.writeText(self.path, picked);
          self.data_url = picked;
          self.error = null;
        }
      } catch (error) {
        self.error = `The photo couldn’t be added. ${error.message}`;
      }
    }),

    remove() {
      self.data_url = self.error = null;
      return self.env.device.files.remove(self.path);
    },

    refuse: flow(function* () {
      yield self.remove();
      self.error = 'This picture can’t be read. Try a JPEG or PNG.';
    }),
  }));
