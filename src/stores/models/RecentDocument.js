import {types} from 'mobx-state-tree';
import {newId} from '../../utils/ids';
import {FORMATS} from '../enums/formats';

// Not a path, since iOS moves the app's folder at each update.
const COPY_URI = /^copy:(\w+)$/;

/** A URI for Deckle's own copy of a file that another app only lent. */
export const newCopyUri = () => `copy:${newId()}`;

/** Where that copy is kept. A file of the user's own has no such path. */
export const copyPathOf = (uri, {dataFolder}) =>
  COPY_URI.test(uri) ? `${dataFolder}/copies/${COPY_URI.exec(uri)[1]}` : null;

export default types.model('RecentDocument', {
  id: types.identifier,
  uri: types.string,
  displayName: types.string,
  format: types.enumeration(Object.keys(FORMATS)),
  lastOpenedAt: types.Date,
  sizeBytes: types.integer,
  contentHash: types.string,
});
