import {safeFileName} from '../utils/file_names';
import {newId} from '../utils/ids';
import {store} from './store';

/** Hands files to other apps. */
export default store('Sharing')
  .views(self => ({
    get folder() {
      return `${self.env.device.files.cacheFolder}/outgoing`;
    },
  }))
  .actions(self => {
    async function share({name, mimeType}, writeTo) {
      const {path} = await self.stage(name, writeTo);
      await self.env.device.documents.share(path, {mimeType});
    }

    return {
      // Another app may read a copy long after the share sheet has closed.
      load: () => self.env.device.files.remove(self.folder).catch(() => {}),

      /** Has a file written in a folder of its own, since other apps take its name from its path. */
      async stage(displayName, writeTo) {
        const name = safeFileName(displayName);
        const folder = `${self.folder}/${newId()}`;
        const path = `${folder}/${name}`;
        await self.env.device.files.makeFolder(folder);
        await writeTo(path);
        return {name, folder, path};
      },

      /** Offers a copy of a private file in the share sheet, as `{name, mimeType}`. */
      shareFile: (path, as) =>
        share(as, copy => self.env.device.files.copy(path, copy)),

      /** Shares the open document as it is on screen, saved or not. */
      async shareDocument() {
        const {banner, editor, page} = self.root;
        await share(editor.document.outward, async path =>
          page.receiveFile(await page.call('exportFile'), path),
        ).catch(error => banner.showFailure('Couldn’t share', error));
      },
    };
  });
