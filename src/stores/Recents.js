import {flow, types} from 'mobx-state-tree';
import RecentDocument from './models/RecentDocument';
import {persist} from './persist';
import {store} from './store';

export default store('Recents', {documents: types.array(RecentDocument)})
  .views(self => ({
    withUri: uri => self.documents.find(recent => recent.uri === uri),
  }))
  .actions(self => ({
    load: () => persist(self, 'RecentDocument'),

    /** Puts a document first in the list. `path` is a private copy of its bytes. */
    note: flow(function* ({id, uri, name, format}, path) {
      const {files} = self.env.device;
      const [sizeBytes, contentHash] = yield Promise.all([
        files.size(path),
        files.hash(path),
      ]);
      const others = self.documents.filter(
        recent => recent.id !== id && recent.uri !== uri,
      );
      self.documents.replace([
        {
          id,
          uri,
          displayName: name,
          format,
          lastOpenedAt: Date.now(),
          sizeBytes,
          contentHash,
        },
        ...others,
      ]);
    }),

    clear() {
      self.documents.clear();
    },
  }));
