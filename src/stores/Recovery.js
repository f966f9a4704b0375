import {detach, types} from 'mobx-state-tree';
import EditSession from './models/EditSession';
import {persist} from './persist';
import {store} from './store';

/** Every edit in progress, kept so that unsaved work outlives the app. */
export default store('Recovery', {sessions: types.array(EditSession)})
  .views(self => ({
    /** Unsaved work that is not in the Editor, the latest first. */
    get offers() {
      const {editor} = self.root;
      return self.sessions
        .filter(session => session.dirty && !editor.holds(session))
        .reverse();
    },
    withId: id => self.sessions.find(session => session.sessionId === id),
  }))
  .actions(self => ({
    load: () => persist(self, 'EditSession'),

    start: () => Promise.all(self.sessions.map(self.release)),

    begin(snapshot) {
      self.sessions.push(snapshot);
      return self.sessions[self.sessions.length - 1];
    },

    /** Deletes a session, unless it holds unsaved work. What fails is left to the next start. */
    release: session =>
      session
        .inTurn(async () => {
          if (session.dirty) {
            await session.journal.flush();
            return;
          }
          await session.journal.drop();
          await self.env.device.files.remove(session.folder);
          self.forget(session);
        })
        .catch(() => {}),

    forget(session) {
      detach(session);
    },

    async discard(session) {
      const isSure = await self.root.dialogs.confirm({
        title: 'Discard these changes?',
        message: `Your changes to “${session.name}” will be gone for good.`,
        verb: 'Discard',
      });
      if (isSure) {
        session.update({dirty: false});
        await self.release(session);
      }
    },

    /** For when the app leaves the screen, after which it may be ended or updated. */
    async keepDraft() {
      const {current: session} = self.root.editor;
      await session?.journal.flush();
      await session
        ?.inTurn(() => {
          const isStale = session.dirty && !session.parsedModel.isCurrent;
          return isStale && self.root.page.is_ready && session.writeDraft();
        })
        // The journal still has every edit, and warns if it can't be written.
        .catch(() => {});
    },

    fallBackOnDraft(session) {
      if (!session.parsedModel.isCurrent) {
        self.root.banner.show({
          tone: 'warning',
          title: 'Your latest changes are missing',
          message:
            'This version of Deckle can’t read them, so this is the last whole draft. Check it before you save.',
        });
      }
      session.startFromDraft();
    },

    warnOfNoBackup() {
      self.root.banner.show({
        tone: 'warning',
        title: 'Your changes have no backup',
        message: 'This device may be full. Free some space, and save soon.',
      });
    },
  }));
