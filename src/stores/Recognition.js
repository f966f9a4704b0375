import {flow, types} from 'mobx-state-tree';
import {newId} from '../utils/ids';
import {joinLines} from '../utils/scan/join_lines';
import {SCRIPTS} from './enums/scripts';
import {persist} from './persist';
import {store} from './store';

const Script = types.enumeration(SCRIPTS.map(script => script.value));

/** The way from a photo to its text. No image outlasts it, however it ends. */
export default store('Recognition', {script: types.optional(Script, 'Latin')})
  .volatile(() => ({attempt: null, is_reading: false}))
  .views(self => ({
    get is_busy() {
      return self.attempt !== null;
    },
    get folder() {
      return `${self.env.device.files.cacheFolder}/scan`;
    },
  }))
  .actions(self => {
    const {device} = self.env;

    const remove = paths =>
      Promise.allSettled(
        paths.filter(Boolean).map(path => device.files.remove(path)),
      );

    const sweep = async () =>
      remove([self.folder, ...(await device.leftoverPhotos())]);

    return {
      load: () => persist(self, 'Recognition'),

      // The app may have been ended in the middle of a scan.
      start: sweep,

      setScript(script) {
        self.script = script;
      },

      /** Resolves to the path of a private copy of a photo from the library, or to null. */
      async copyFromLibrary() {
        const dataUrl = await device.pickPhoto();
        if (!dataUrl) {
          return null;
        }
        const path = `${self.folder}/${newId()}.jpg`;
        await device.files.makeFolder(self.folder);
        await device.files.appendChunk(path, dataUrl.split(',')[1]);
        return path;
      },

      /**
       * Has the photo at the path that `takePhoto()` gives cropped and read. Resolves to
       * its text, or to null if the user backs out on the way.
       */
      read: flow(function* (takePhoto) {
        const attempt = (self.attempt = newId());
        const isWanted = () => self.attempt === attempt;
        let photo, cropped;
        try {
          photo = yield takePhoto();
          cropped = photo && isWanted() && (yield device.cropPhoto(photo));
          if (!cropped || !isWanted()) {
            return null;
          }
          self.is_reading = true;
          const lines = yield device.recognizeLines(cropped, self.script);
          return isWanted() ? joinLines(lines) : null;
        } finally {
          yield remove([photo, cropped]);
          if (isWanted()) {
            // A step that fails does not say where it had begun to write.
            yield sweep().finally(self.stop);
          }
        }
      }),

      stop() {
        self.attempt = null;
        self.is_reading = false;
      },
    };
  });
