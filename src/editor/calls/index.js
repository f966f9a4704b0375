import {appearanceCalls} from './appearance';
import {assistantCalls} from './assistant';
import {editingCalls} from './editing';
import {fileCalls} from './files';
import {onDeviceCalls} from './on_device';
import {scanningCalls} from './scanning';
import {signingCalls} from './signing';
import {templateCalls} from './templates';
import {transferCalls} from './transfers';

/** Everything that the app can ask of the page. */
export const createCalls = session => ({
  ...appearanceCalls(session),
  ...assistantCalls(session),
  ...editingCalls(session),
  ...fileCalls(session),
  ...scanningCalls(session),
  ...signingCalls(session),
  ...onDeviceCalls(session),
  ...templateCalls(session),
  ...transferCalls(session),
});
