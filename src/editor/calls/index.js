import {appearanceCalls} from './appearance';
import {editingCalls} from './editing';
import {fileCalls} from './files';
import {transferCalls} from './transfers';

/** Everything that the app can ask of the page. */
export const createCalls = session => ({
  ...appearanceCalls(session),
  ...editingCalls(session),
  ...fileCalls(session),
  ...transferCalls(session),
});
