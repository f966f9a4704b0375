import {types} from 'mobx-state-tree';
import {newId} from '../../utils/ids';

/** All that is kept of a photographed page: its text. */
export default types
  .model('ScannedPage', {
    id: types.optional(types.identifier, () => newId()),
    text: types.string,
    isCorrected: false,
  })
  .actions(self => ({
    correct(text) {
      self.text = text;
      self.isCorrected = true;
    },

    replace(text) {
      self.text = text;
      self.isCorrected = false;
    },
  }));
