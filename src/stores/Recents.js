import {detach, getSnapshot, types} from 'mobx-state-tree';
import {newId} from '../utils/ids';
import RecentDocument, {copyPathOf} from './models/RecentDocument';
import {persist} from './persist';
import {store} from './store';

export default store('Recents', {documents: types.array(RecentDocument)})
  .volatile(() => ({reorders: 0}))
  .views(self => ({
    withUri: uri => self.documents.find(recent => recent.uri === uri),
    copyPath: ({uri}) => copyPathOf(uri, self.env.device.files),
  }))
  .actions(self => {
    const isCopyOf = (entry, recent) =>
      self.copyPath(recent) &&
      (recent.id === entry.id ||
        (recent.contentHash === entry.contentHash &&
          recent.displayName === entry.displayName));

    return {
      load: () => persist(self, 'RecentDocument'),

      /** Puts a document first in the list, just after it was opened or saved. */
      async note(document) {
        const {files} = self.env.device;
        const {id, uri, name, format, draft_path} = document;
        const copy = self.copyPath(document);
        try {
          const [sizeBytes, contentHash] = await Promise.all([
            files.size(draft_path),
            document.expectedHash(),
          ]);
          if (copy && !self.withUri(uri)) {
            await files.makeFolder(`${files.dataFolder}/copies`);
            await files.copy(draft_path, copy);
          }
          self.putFirst({
            id,
            uri,
            displayName: name,
            format,
            sizeBytes,
            contentHash,
          });
        } catch {
          self.root.banner.show({
            tone: 'warning',
            message: `“${name}” couldn’t be added to your recent documents. This device may be full.`,
          });
        }
      },

      putFirst(entry) {
        for (const recent of [...self.documents]) {
          if (recent.uri === entry.uri) {
            detach(recent);
          } else if (isCopyOf(entry, recent)) {
            self.remove(recent);
          } else if (recent.id === entry.id) {
            // After Save as, the id follows the document, and the old file is one of its own.
            const index = self.documents.indexOf(recent);
            const renamed = {...getSnapshot(detach(recent)), id: newId()};
            self.documents.splice(index, 0, renamed);
          }
        }
        self.documents.unshift({...entry, lastOpenedAt: Date.now()});
        self.reorders++;
      },

      // Detached and not destroyed, since its row may be drawn once more.
      remove: recent => self.letGo(detach(recent).uri),

      /** Deletes Deckle's copy of a file, or gives up access that it no longer needs. */
      async letGo(uri) {
        const {documents, files} = self.env.device;
        const {recovery, writing} = self.root;
        const copy = self.copyPath({uri});
        const users = [
          ...self.documents,
          ...recovery.sessions,
          ...writing.pending,
        ];
        if (copy || !users.some(user => user.uri === uri)) {
          await (copy ? files.remove(copy) : documents.release(uri)).catch(
            () => {},
          );
        }
      },

      clear: () => Promise.all([...self.documents].reverse().map(self.remove)),
    };
  });
