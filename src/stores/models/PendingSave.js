import {types} from 'mobx-state-tree';
import {newId} from '../../utils/ids';
import {createQueue} from '../../utils/queue';
import {isStartOf} from '../chunks';
import {store} from '../store';

/** A write over one of the user's files, with the old bytes kept until it is known to be whole. */
export default store('PendingSave', {
  id: types.optional(types.identifier, () => newId()),
  sessionId: types.string,
  uri: types.string,
  name: types.string,
  oldHash: types.maybeNull(types.string),
  // The `{hash, edits}` being written. While there is none, the user's file is not at risk.
  draft: types.maybeNull(types.frozen()),
})
  .volatile(() => ({inTurn: createQueue()}))
  .views(self => ({
    get folder() {
      return `${self.env.device.files.dataFolder}/saves/${self.id}`;
    },
    get old_path() {
      return `${self.folder}/old`;
    },
    get found_path() {
      return `${self.folder}/found`;
    },
    get session() {
      return self.root.recovery.withId(self.sessionId);
    },
  }))
  .actions(self => ({
    update(changes) {
      Object.assign(self, changes);
    },

    async backUp() {
      const {writing} = self.root;
      await self.env.device.files.makeFolder(self.folder);
      self.update({oldHash: await writing.readBack(self.uri, self.old_path)});
    },

    /** The hash of the user's file as it is now. */
    inspect: () => self.root.writing.readBack(self.uri, self.found_path),

    /** Whether what `inspect` found is a write of ours that stopped short. */
    async isTorn() {
      const {files} = self.env.device;
      const matches = await Promise.all(
        [self.old_path, self.session?.draft_path]
          .filter(Boolean)
          .map(whole =>
            isStartOf(files, self.found_path, whole).catch(() => false),
          ),
      );
      return matches.includes(true);
    },

    async rollBack() {
      const {documents, files} = self.env.device;
      // A full disk is the likeliest reason to be here.
      await files.remove(self.found_path);
      await documents.overwrite(self.uri, self.old_path);
      if ((await self.inspect()) !== self.oldHash) {
        throw new Error('The old version could not be put back.');
      }
    },
  }));
