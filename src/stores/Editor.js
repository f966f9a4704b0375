import {flow} from 'mobx-state-tree';
import OpenDocument from './models/OpenDocument';
import {store} from './store';

/** Which document is open, and what the page last said of it. */
export default store('Editor')
  .volatile(() => ({document: null, is_open: false, status: {}}))
  .views(self => ({
    get is_dirty() {
      return self.is_open && (self.status.has_changes || !self.document.uri);
    },
  }))
  .actions(self => ({
    start() {
      self.root.page.on('status', self.setStatus);
    },

    setStatus(status) {
      self.status = status;
    },

    begin(snapshot) {
      self.close();
      self.document = OpenDocument.create(snapshot, self.env);
      return self.document;
    },

    markOpen() {
      self.is_open = true;
    },

    run(command, options) {
      self.root.page.tell('runCommand', command, options);
    },

    /** Asks about unsaved work, if there is any. Resolves to whether the document may close. */
    confirmLeave: flow(function* () {
      if (!self.is_dirty) {
        return true;
      }
      const choice = yield self.root.dialogs.ask({
        title: 'Unsaved changes',
        message: `Do you want to keep your changes to “${self.document.name}”?`,
        choices: [
          {label: 'Save', value: 'save', kind: 'primary'},
          {label: 'Discard', value: 'discard', kind: 'danger'},
          {label: 'Cancel', kind: 'plain'},
        ],
      });
      return choice === 'save'
        ? yield self.root.saving.save()
        : choice === 'discard';
    }),

    close() {
      const {document} = self;
      self.document = null;
      self.is_open = false;
      self.status = {};
      return document && self.env.device.files.remove(document.folder);
    },
  }));
