import {safeFileName} from '../utils/file_names';
import {newId} from '../utils/ids';
import {FORMATS} from './enums/formats';
import {store} from './store';

/** Hands files to other apps. */
export default store('Sharing')
  .views(self => ({
    get folder() {
      return `${self.env.device.files.cacheFolder}/shared`;
    },
  }))
  .actions(self => {
    // The other app takes the file's name from its path.
    async function share({name, mimeType}, writeTo) {
      const {documents, files} = self.env.device;
      const folder = `${self.folder}/${newId()}`;
      const path = `${folder}/${safeFileName(name)}`;
      await files.makeFolder(folder);
      await writeTo(path);
      await documents.share(path, {mimeType});
    }

    return {
      // Another app may read a copy long after the share sheet has closed.
      load: () => self.env.device.files.remove(self.folder).catch(() => {}),

      /** Offers a copy of a private file in the share sheet, as `{name, mimeType}`. */
      shareFile: (path, as) =>
        share(as, copy => self.env.device.files.copy(path, copy)),

      /** Shares the open document as it is on screen, saved or not. */
      async shareDocument() {
        const {banner, editor, page} = self.root;
        const {name, format} = editor.document;
        await share({name, ...FORMATS[format]}, async path =>
          page.receiveFile(await page.call('exportFile'), path),
        ).catch(({message}) =>
          banner.show({tone: 'error', title: 'Couldn’t share', message}),
        );
      },
    };
  });
