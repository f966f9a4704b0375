import {lightFormat} from 'date-fns/lightFormat';
import {flow, types} from 'mobx-state-tree';
import {joinPages} from '../utils/scan/join_pages';
import {MESSAGES, QUESTIONS} from './messages/scan';
import ScannedPage from './models/ScannedPage';
import {persist} from './persist';
import {store} from './store';

/** The pages of a scan. Their text is kept until it is used or the user gives it up. */
export default store('Scan', {pages: types.array(ScannedPage)})
  .volatile(() => ({
    wants_camera: false,
    retaken: null,
    latest: null,
    is_finishing: false,
  }))
  .views(self => ({
    get has_pages() {
      return self.pages.length > 0;
    },
    get has_text() {
      return self.pages.some(page => page.text.trim());
    },
    get is_reviewing() {
      return self.has_pages && !self.wants_camera;
    },
    /** The number of the page that the next photo is for. */
    get next_number() {
      return self.pages.indexOf(self.retaken) + 1 || self.pages.length + 1;
    },
    get text() {
      return joinPages(self.pages.map(page => page.text));
    },
  }))
  .actions(self => ({
    load: () => persist(self, 'Scan'),

    open() {
      self.review();
      self.env.navigator.show('Scan');
    },

    /** Puts the camera away, with whatever it was reading or had to say. */
    review() {
      self.root.recognition.stop();
      self.root.banner.dismiss();
      self.wants_camera = false;
      self.retaken = null;
    },

    addPage() {
      self.wants_camera = true;
    },

    capture: flow(function* (takePhoto) {
      const {banner, recognition} = self.root;
      if (recognition.is_busy) {
        return;
      }
      banner.dismiss();
      try {
        const text = yield recognition.read(takePhoto);
        if (text) {
          self.keep(text);
        } else if (text === '') {
          banner.show(MESSAGES.no_text);
        }
      } catch (error) {
        banner.showFailure('Couldn’t scan the page', error);
      }
    }),

    keep(text) {
      if (self.retaken) {
        self.retaken.replace(text);
      } else {
        self.pages.push({text});
      }
      self.latest = self.retaken ?? self.pages.at(-1);
      self.review();
    },

    retake: flow(function* (page) {
      if (
        !page.isCorrected ||
        (yield self.root.dialogs.confirm(QUESTIONS.retake))
      ) {
        self.retaken = page;
        self.wants_camera = true;
      }
    }),

    remove: flow(function* (page) {
      if (yield self.root.dialogs.confirm(QUESTIONS.remove)) {
        self.pages.remove(page);
      }
    }),

    /** Resolves to whether Scan may close. From the camera, Back leads to the pages first. */
    confirmLeave: flow(function* () {
      // If a file is shared in, the pages wait for the next visit.
      if (self.is_finishing || self.root.editor.arriving) {
        return true;
      }
      if (!self.is_reviewing) {
        self.review();
      } else if (yield self.root.dialogs.confirm(QUESTIONS.discard)) {
        self.pages.clear();
      }
      return !self.has_pages;
    }),

    close() {
      self.root.recognition.stop();
      if (!self.has_pages) {
        self.root.banner.dismiss();
      }
    },

    /** Lets go of the pages only once `deliver()` says that their text is in a document. */
    finishWith: flow(function* (deliver, onFailure) {
      if (self.is_finishing) {
        return;
      }
      self.is_finishing = true;
      const isDelivered = yield deliver().catch(() => false);
      self.is_finishing = false;
      if (isDelivered) {
        self.pages.clear();
      } else {
        onFailure();
      }
    }),

    createDocument() {
      const {opening, page} = self.root;
      const name = `Scan ${lightFormat(new Date(), 'yyyy-MM-dd')}.docx`;
      const fill = blank => page.call('fillWithScan', blank, self.text);
      return self.finishWith(
        () => opening.openNew({name, fill}),
        () => self.env.navigator.show('Scan'),
      );
    },

    insert() {
      const {banner, editor, page} = self.root;
      function deliver() {
        self.env.navigator.showEditor();
        return editor.workOn(() => page.call('insertScan', self.text));
      }
      return self.finishWith(deliver, () => banner.show(MESSAGES.not_inserted));
    },
  }));
