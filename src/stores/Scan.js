import {lightFormat} from 'date-fns/lightFormat';
import {flow, types} from 'mobx-state-tree';
import {joinPages} from '../utils/scan/join_pages';
import ScannedPage from './models/ScannedPage';
import {persist} from './persist';
import {store} from './store';

/** The pages of a scan. Their text is kept until it is used or the user gives it up. */
export default store('Scan', {pages: types.array(ScannedPage)})
  .volatile(() => ({
    wants_camera: false,
    retaken: null,
    latest: null,
    is_creating: false,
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
    /** Word sets paragraphs apart by their style, and plain text by empty lines. */
    paragraphsFor(format) {
      const lines = joinPages(self.pages.map(page => page.text)).split('\n');
      return format === 'docx' ? lines.filter(line => line.trim()) : lines;
    },
  }))
  .actions(self => {
    const confirm = (title, message, label) =>
      self.root.dialogs.ask({
        title,
        message,
        choices: [
          {label, value: true, kind: 'danger'},
          {label: 'Cancel', kind: 'plain'},
        ],
      });

    return {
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
            const message = 'No text found; try better light.';
            banner.show({tone: 'warning', message});
          }
        } catch ({message}) {
          banner.show({
            tone: 'error',
            title: 'Couldn’t scan the page',
            message,
          });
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
        const warning = 'The new photo’s text will replace your corrections.';
        if (
          !page.isCorrected ||
          (yield confirm('Retake this page?', warning, 'Retake'))
        ) {
          self.retaken = page;
          self.wants_camera = true;
        }
      }),

      remove: flow(function* (page) {
        const warning = 'Its text will be lost.';
        if (yield confirm('Remove this page?', warning, 'Remove')) {
          self.pages.remove(page);
        }
      }),

      /** Resolves to whether Scan may close. From the camera, Back leads to the pages first. */
      confirmLeave: flow(function* () {
        const wasReviewing = self.is_reviewing;
        self.review();
        const warning = 'Its text isn’t in a document yet.';
        if (
          wasReviewing &&
          !self.is_creating &&
          (yield confirm('Discard this scan?', warning, 'Discard'))
        ) {
          self.pages.clear();
        }
        return self.is_creating || !self.has_pages;
      }),

      createDocument: flow(function* () {
        const {opening, page} = self.root;
        const paragraphs = self.paragraphsFor('docx');
        self.is_creating = true;
        const isOpen = yield opening.openNew({
          name: `Scan ${lightFormat(new Date(), 'yyyy-MM-dd')}.docx`,
          fill: blank => page.call('fillWithScan', blank, paragraphs),
        });
        self.is_creating = false;
        if (isOpen) {
          self.pages.clear();
        }
      }),

      insert() {
        const {editor} = self.root;
        const paragraphs = self.paragraphsFor(editor.document.format);
        self.pages.clear();
        self.env.navigator.showEditor();
        editor.run('insertParagraphs', {paragraphs});
      },
    };
  });
