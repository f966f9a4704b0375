import {when} from 'mobx';
import {createQueue} from '../utils/queue';
import {store} from './store';
import {showInPage} from './tasks/show_in_page';
import {askAboutUnsavedWork} from './tasks/unsaved_work';

/** Which document is open, and what the page last said of it. Documents are EditSessions. */
export default store('Editor')
  .volatile(() => ({
    current: null,
    // The next document. The current one stays until this one has opened.
    arriving: null,
    status: {},
    jobs: 0,
    is_reloading: false,
    may_discard: false,
  }))
  .views(self => ({
    get document() {
      return self.current ?? self.arriving;
    },
    get is_open() {
      return Boolean(self.current);
    },
    get is_loading() {
      return !self.current || Boolean(self.arriving) || self.is_reloading;
    },
    get is_dirty() {
      return self.is_open && (self.status.has_changes || !self.current.uri);
    },
    get is_busy() {
      return self.jobs > 0 || self.is_reloading || self.root.saving.is_saving;
    },
    /** With a caret in the text, the news of a keystroke may still be on its way. */
    get may_lose_work() {
      return Boolean(self.is_dirty || self.is_busy || self.status.has_caret);
    },
    holds: document => [self.current, self.arriving].includes(document),
  }))
  .actions(self => {
    const inTurn = createQueue();
    const show = document => inTurn(() => showInPage(document));
    let attemptsToLeave = 0;

    /** Unsaved work that the user did not discard stays, for Home to offer. */
    function letGo() {
      const {current, may_discard} = self;
      self.update({current: null, may_discard: false});
      current?.update({dirty: current.dirty && !may_discard});
      return current && self.root.recovery.release(current);
    }

    return {
      start() {
        const {page} = self.root;
        page.on('status', status => self.update({status}));
        page.on('edits', self.record);
        page.on('ready', self.reload);
      },

      update(changes) {
        Object.assign(self, changes);
        const {current, status} = self;
        // While one loads, the page may be speaking of either document.
        if (!self.is_loading) {
          const isEmpty = current.beganBlank && !status.has_changes;
          current.update({dirty: self.is_dirty && !isEmpty});
        }
      },

      record({id, ...edits}) {
        self.root.recovery.withId(id)?.record(edits);
        self.update({may_discard: false});
      },

      /** Shows a document once `prepare()` has put its file in place. */
      async open(document, prepare) {
        self.root.page.tell('blur');
        self.update({arriving: document});
        const closed = when(() => !self.holds(document));
        try {
          await Promise.race([prepare().then(() => show(document)), closed]);
          return self.holds(document) && self.finishOpening();
        } catch (error) {
          self.update({arriving: null, may_discard: false});
          throw error;
        }
      },

      finishOpening() {
        letGo();
        self.update({current: self.arriving, arriving: null});
        return true;
      },

      /** Gives a new page the document that the last one had. */
      async reload() {
        const {current} = self;
        if (!current) {
          return;
        }
        self.update({is_reloading: true});
        await show(current).catch(error => {
          if (self.current === current) {
            self.close();
            self.root.opening.report(error, current);
          }
        });
        self.update({is_reloading: false});
      },

      run(command, options) {
        const {page} = self.root;
        if (page.is_ready) {
          self.workOn(() => page.call('runCommand', command, options));
        }
      },

      /** Runs `job(document)`. Saving, sending and leaving wait for its end. */
      async workOn(job) {
        self.update({jobs: self.jobs + 1});
        try {
          return await job(self.current);
        } finally {
          self.update({jobs: self.jobs - 1});
        }
      },

      afterJobs: () => when(() => self.jobs === 0),

      /** Resolves to whether the document may close. Of two ways out that overlap, the later wins. */
      async confirmLeave() {
        const attempt = ++attemptsToLeave;
        const choice = await askAboutUnsavedWork(self.root);
        self.update({may_discard: choice === 'discard'});
        return Boolean(choice) && attempt === attemptsToLeave;
      },

      close() {
        if (self.is_open) {
          self.root.banner.dismiss();
        }
        const released = letGo();
        self.update({arriving: null, status: {}, is_reloading: false});
        return released;
      },
    };
  });
