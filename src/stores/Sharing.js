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
    const offer = ({path}, {mimeType}) =>
      self.env.device.documents.share(path, {mimeType});

    function stageDocument({outward}) {
      const {page} = self.root;
      return self.stage(outward.name, async path =>
        page.receiveFile(await page.call('exportFile'), path),
      );
    }

    return {
      // Another app may read a copy long after the share sheet has closed.
      load: () => self.clear(),

      clear: () => self.env.device.files.remove(self.folder).catch(() => {}),

      /** Has a file written in a folder of its own, since other apps take its name from its path. */
      async stage(displayName, writeTo) {
        const name = safeFileName(displayName);
        const folder = `${self.folder}/${newId()}`;
        const path = `${folder}/${name}`;
        await self.env.device.files.makeFolder(folder);
        await writeTo(path);
        return {name, folder, path};
      },

      stageCopy: (path, name) =>
        self.stage(name, copy => self.env.device.files.copy(path, copy)),

      /** Offers a copy of a private file in the share sheet, as `{name, mimeType}`. */
      shareFile: async (path, as) =>
        offer(await self.stageCopy(path, as.name), as),

      /** Shares the open document as it is on screen, saved or not. */
      async shareDocument() {
        const {banner, editor} = self.root;
        const {outward} = editor.current;
        try {
          await editor.afterJobs();
          await offer(await editor.workOn(stageDocument), outward);
        } catch (error) {
          banner.showFailure('Couldn’t share', error);
        }
      },
    };
  });
