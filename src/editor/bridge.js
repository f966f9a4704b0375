import {createRpc} from '../utils/rpc';

export const connectToApp = calls =>
  createRpc(calls, {
    post: message => window.ReactNativeWebView.postMessage(message),
    // Android fires on the document and iOS on the window; capturing hears both.
    on: receive =>
      window.addEventListener(
        'message',
        // What the page posts to itself is not from the app.
        ({data, source}) => source !== window && receive(data),
        true,
      ),
  });
