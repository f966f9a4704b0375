import {WebView} from 'react-native-webview';
import page from '../../generated/editor_page.json';

// An address outside the whitelist would open in the browser unasked, so all are
// let through to the handler, which refuses them.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({url}) => url === 'about:blank';

/** `onTerminate` says that the system has ended the page. It needs a new PageView then. */
export function PageView({onMessage, onTerminate, ...props}) {
  return (
    <WebView
      {...props}
      source={page}
      onMessage={({nativeEvent}) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
    />
  );
}
