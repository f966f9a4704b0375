import {getEnv, types} from 'mobx-state-tree';
import {FORMATS} from '../enums/formats';

/** The document in the Editor. Its id is that of its recent, once it has one. */
export default types
  .model('OpenDocument', {
    id: types.string,
    name: types.string,
    // Unknown until the page has read the bytes.
    format: types.maybeNull(types.enumeration(Object.keys(FORMATS))),
    // None until a new document is first saved.
    uri: types.maybeNull(types.string),
    session_id: types.string,
  })
  .views(self => ({
    /** The private folder that lasts as long as this edit. */
    get folder() {
      return `${getEnv(self).device.files.dataFolder}/sessions/${self.session_id}`;
    },
    get original_path() {
      return `${self.folder}/original`;
    },
  }))
  .actions(self => ({
    update(changes) {
      Object.assign(self, changes);
    },
  }));
