import {detach, types} from 'mobx-state-tree';
import PendingSave, {MISMATCH} from './models/PendingSave';
import {persist, stored} from './persist';
import {store} from './store';

/** Writes to the user's own files. Each write is read back, and none leaves a file half done. */
export default store('Writing', {pending: types.array(PendingSave)})
  .views(self => ({
    pendingFor: uri => self.pending.filter(save => save.uri === uri),
  }))
  .actions(self => {
    function offerOldVersion(save) {
      const {banner} = self.root;
      const forget = () => {
        banner.dismiss();
        save.markSafe();
        return self.end(save);
      };
      const keepCopy = () =>
        self
          .writeThroughPicker(save.old_path, {
            name: save.name,
            mimeType: 'application/octet-stream',
          })
          .then(saved => saved && forget(), self.root.saving.report);
      banner.show({
        tone: 'warning',
        title: 'A save was interrupted',
        message: `“${save.name}” may be damaged, and Deckle can’t repair it now. It still has the version from before that save.`,
        actions: [
          {label: 'Save that version', onPress: keepCopy},
          {label: 'Delete that version', onPress: forget},
        ],
      });
    }

    return {
      load: () => persist(self, 'PendingSave'),

      start: () => Promise.all(self.pending.map(({uri}) => self.repair(uri))),

      /** Copies one of the user's files to a private path, and gives its hash. */
      async readBack(uri, path) {
        const {documents, files} = self.env.device;
        await documents.copyIn(uri, path, Number.MAX_SAFE_INTEGER);
        return files.hash(path);
      },

      begin({sessionId, uri, name}) {
        self.pending.push({sessionId, uri, name});
        return self.pending[self.pending.length - 1];
      },

      /** Deletes the old bytes, unless the file is still at risk. What fails is left to `repair`. */
      async end(save) {
        if (!save.draft) {
          await stored(self)
            .then(() => self.env.device.files.remove(save.folder))
            .then(
              () => self.forget(save),
              () => {},
            );
        }
      },

      forget(save) {
        detach(save);
      },

      /** Finishes or rolls back any save to `uri` that was interrupted. */
      async repair(uri) {
        for (const save of self.pendingFor(uri)) {
          await save.inTurn(async () => {
            if (save.draft) {
              await save.settle().catch(() => offerOldVersion(save));
            }
            await self.end(save);
          });
        }
      },

      /**
       * Writes a private file to a place that the user picks, under `{name, mimeType}`.
       * Resolves to its `{uri, name, hash}`, or to null if the user backs out.
       */
      async writeThroughPicker(path, as) {
        const {documents, files} = self.env.device;
        const hash = await files.hash(path);
        const staged = await self.root.sharing.stageCopy(path, as.name);
        try {
          const saved = await documents.saveAs(staged.path, {
            ...as,
            name: staged.name,
          });
          const isWhole = async () =>
            (await self.readBack(saved.uri, staged.path)) === hash;
          // Android's picker leaves the tail of a longer file that it replaces.
          if (saved && !(await isWhole())) {
            await documents.overwrite(saved.uri, path);
            if (!(await isWhole())) {
              throw new Error(MISMATCH);
            }
          }
          return saved && {...saved, hash};
        } finally {
          await files.remove(staged.folder).catch(() => {});
        }
      },
    };
  });
