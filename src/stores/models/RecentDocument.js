import {types} from 'mobx-state-tree';
import {FORMATS} from '../enums/formats';

export default types.model('RecentDocument', {
  id: types.identifier,
  uri: types.string,
  displayName: types.string,
  format: types.enumeration(Object.keys(FORMATS)),
  lastOpenedAt: types.Date,
  sizeBytes: types.integer,
  contentHash: types.string,
});
