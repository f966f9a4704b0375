import {appearanceCalls} from './appearance';
import {assistantCalls} from './assistant';
import {convertingCalls} from './converting';
import {editingCalls} from './editing';
import {fileCalls} from './files';
import {findingCalls} from './finding';
import {markdownCalls} from './markdown';
import {onDeviceCalls} from './on_device';
import {printingCalls} from './printing';
import {readingCalls} from './reading';
import {reviewingCalls} from './reviewing';
import {scanningCalls} from './scanning';
import {signingCalls} from './signing';
import {templateCalls} from './templates';
import {transferCalls} from './transfers';

/** Everything that the app can ask of the page. */
export const createCalls = session => ({
  ...appearanceCalls(session),
  ...assistantCalls(session),
  ...convertingCalls(session),
  ...editingCalls(session),
  ...fileCalls(session),
  ...findingCalls(session),
  ...markdownCalls(session),
  ...onDeviceCalls(session),
  ...printingCalls(session),
  ...readingCalls(session),
  ...reviewingCalls(session),
  ...scanningCalls(session),
  ...signingCalls(session),
  ...templateCalls(session),
  ...transferCalls(session),
});
