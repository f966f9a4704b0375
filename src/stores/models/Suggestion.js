import {types} from 'mobx-state-tree';
import {newId} from '../../utils/ids';

export default types
  .model('Suggestion', {
    id: types.optional(types.identifier, () => newId()),
    paragraphId: types.string,
    original: types.string,
    replacement: types.string,
    reason: types.maybe(types.string),
    accepted: false,
  })
  .volatile(() => ({preview: null}))
  .actions(self => ({
    /** What the page says that applying it would do: `{before, after, problem}`. */
    setPreview(preview) {
      self.preview = preview;
      self.accept(self.accepted);
    },

    accept(isAccepted) {
      self.accepted = isAccepted && !self.preview.problem;
    },
  }));
