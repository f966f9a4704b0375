import {flow} from 'mobx-state-tree';
import {withExtension, withoutExtension} from '../utils/file_names';
import {newId} from '../utils/ids';
import {createQueue} from '../utils/queue';
import {store} from './store';
import {PdfExport} from './tasks/pdf_export';

const FAILED = 'Couldn’t export the PDF';

const gaps = names => ({
  tone: 'warning',
  title: 'Some things are missing from the PDF',
  message: `A labelled box stands in for each: ${names.join(', ').toLowerCase()}. To include them, export from Word.`,
});

/** Makes a PDF of the open document, saved or not, and offers it in the share sheet. */
export default store('Exporting')
  .volatile(() => ({request: null, percent: 0}))
  .views(self => ({
    get folder() {
      return `${self.env.device.files.cacheFolder}/pdf`;
    },
    /** Closing the document ends its export. */
    get is_exporting() {
      return self.request?.document === self.root.editor.document;
    },
  }))
  .actions(self => {
    // A print cannot be called off, and a second one must wait for its end.
    const inTurn = createQueue();
    const remove = folder =>
      self.env.device.files.remove(folder).catch(() => {});

    /** Resolves to nothing if the export failed or was cancelled. */
    async function make(request) {
      const {banner, editor, page, settings} = self.root;
      const {document, folder} = request;
      const isWanted = () => self.is_exporting && self.request === request;
      const steps = new PdfExport({
        page,
        device: self.env.device,
        folder,
        isWanted,
        onProgress: self.setProgress,
      });
      const options = {
        pageSize: settings.pageSize,
        title: withoutExtension(document.name),
      };
      try {
        await editor.afterJobs();
        return await inTurn(() => steps.make(options));
      } catch (error) {
        if (isWanted()) {
          banner.showFailure(FAILED, error);
        }
      } finally {
        if (self.request === request) {
          self.stop();
        }
      }
    }

    async function share({path, absent}, {name}) {
      const {banner, sharing} = self.root;
      if (absent.length > 0) {
        banner.show(gaps(absent));
      }
      await sharing
        .shareFile(path, {
          name: withExtension(name, 'pdf'),
          mimeType: 'application/pdf',
        })
        .catch(error => banner.showFailure(FAILED, error));
    }

    return {
      load: () => remove(self.folder),

      exportPdf: flow(function* () {
        if (self.is_exporting) {
          return;
        }
        const {document} = self.root.editor;
        const folder = `${self.folder}/${newId()}`;
        self.request = {document, folder};
        self.percent = 0;
        const pdf = yield make(self.request);
        if (pdf) {
          yield share(pdf, document);
        }
        yield remove(folder);
      }),

      setProgress(fraction) {
        self.percent = Math.floor(100 * fraction);
      },

      stop() {
        self.request = null;
      },
    };
  });
