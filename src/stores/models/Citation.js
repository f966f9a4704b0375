import {types} from 'mobx-state-tree';

/** A claim's way back into the document. A Brief's item is one too, with its `text`. */
export default types.model('Citation', {
  paragraphId: types.string,
  quote: '',
  section: '',
  text: '',
  // The id of the paragraph that it leads to now, if any does.
  target: types.maybeNull(types.string),
});
