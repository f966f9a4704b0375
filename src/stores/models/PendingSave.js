import {types} from 'mobx-state-tree';
import {isStartOf} from '../../utils/chunks';
import {newId} from '../../utils/ids';
import {createQueue} from '../../utils/queue';
import {stored} from '../persist';
import {store} from '../store';

export const MISMATCH = 'The file did not read back as it was written.';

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
  .actions(self => {
    /** The hash of the user's file as it is now. */
    const inspect = () => self.root.writing.readBack(self.uri, self.found_path);

    /** Whether what `inspect` found is a write of ours that stopped short. */
    async function isTorn() {
      const {files} = self.env.device;
      const matches = await Promise.all(
        [self.old_path, self.session?.draft_path]
          .filter(Boolean)
          .map(whole =>
            isStartOf(files, self.found_path, whole).catch(() => false),
          ),
      );
      return matches.includes(true);
    }

    const askToRollBack = () =>
      self.root.dialogs.ask({
        title: 'A save was interrupted',
        message: `“${self.name}” may be damaged, or another app may have changed it since. Put back the version from before that save?`,
        choices: [
          {label: 'Put it back', value: 'roll-back', kind: 'primary'},
          {label: 'Keep it as it is', value: 'keep', kind: 'plain'},
        ],
      });

    async function rollBack() {
      const {documents, files} = self.env.device;
      // A full disk is the likeliest reason to be here.
      await files.remove(self.found_path);
      await documents.overwrite(self.uri, self.old_path);
      if ((await inspect()) !== self.oldHash) {
        throw new Error(MISMATCH);
      }
    }

    async function accept() {
      const {recovery, writing} = self.root;
      self.session?.markSaved(self.draft);
      await stored(recovery).catch(() => {});
      writing.pendingFor(self.uri).forEach(save => save.markSafe());
    }

    return {
      markSafe() {
        self.draft = null;
      },

      async backUp() {
        const {writing} = self.root;
        await self.env.device.files.makeFolder(self.folder);
        self.update({oldHash: await writing.readBack(self.uri, self.old_path)});
      },

      /** Writes the session's draft over the file, or puts the old bytes back and throws. */
      async commit() {
        const {documents, files} = self.env.device;
        const {draft_path, parsedModel} = self.session;
        const hash = await files.hash(draft_path);
        self.update({draft: {hash, edits: parsedModel.edits}});
        await stored(self.root.writing);
        const failure = await documents.overwrite(self.uri, draft_path).then(
          () => new Error(MISMATCH),
          error => error,
        );
        const found = await inspect().catch(() => null);
        if (found === hash) {
          return accept();
        }
        if (found !== self.oldHash) {
          await rollBack().catch(() => Promise.reject(failure));
        }
        self.markSafe();
        throw failure;
      },

      /** Finishes or rolls back a `commit` that was interrupted. */
      async settle() {
        const found = await inspect();
        if (found === self.draft.hash) {
          return accept();
        }
        if (found === self.oldHash) {
          return self.markSafe();
        }
        const choice = (await isTorn()) ? 'roll-back' : await askToRollBack();
        if (choice === 'roll-back') {
          await rollBack();
        }
        if (choice) {
          self.markSafe();
        }
      },
    };
  });
