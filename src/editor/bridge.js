import {createRpc} from '../utils/rpc';

export const connectToApp = calls =>
  createRpc(calls, {
    post: message => window.ReactNativeWebView.postMessage(message),
    // Android fires on the document and iOS on the window; capturing hears both.
    on: receive =>
      window.addEventListener(
        'message',
        // JSZip posts to this window too, to schedule its own work.
        ({data, source}) => source !== window && receive(data),
        true,
      ),
  });
