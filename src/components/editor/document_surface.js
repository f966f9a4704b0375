import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect, useRef} from 'react';
import {AppState, View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useDevice, useStore} from '../../stores/context';
import {themedStyles, useTheme} from '../../theme';
import OpeningCover from './opening_cover';

/** The WebView that shows the document, connected to the Page store while it is mounted. */
export default observer(function DocumentSurface() {
  const {editor, find, page, recovery} = useStore();
  const {PageView} = useDevice();
  const styles = useStyles();
  const theme = useTheme();
  const view = useRef(null);

  useLayoutEffect(() => {
    page.connect(message => view.current?.postMessage(message));
    return page.disconnect;
  }, [page, page.restarts]);
  useEffect(() => page.tell('setTheme', theme), [page, page.is_ready, theme]);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state !== 'active' && recovery.keepDraft(),
    );
    return () => subscription.remove();
  }, [recovery]);
  // Find takes the system's focus, without which the page cannot raise Android's keyboard.
  useEffect(() => {
    if (editor.is_open && !find.is_open) {
      view.current.requestFocus();
    }
  }, [editor.is_open, find.is_open]);

  // A file may be shared in while a sheet is open on the last one.
  useEffect(() => {
    if (editor.arriving) {
      SheetManager.hideAll();
    }
  }, [editor.arriving]);

  return (
    <View style={styles.surface}>
      <PageView
        key={page.restarts}
        ref={view}
        onMessage={page.receive}
        onTerminate={page.restart}
        style={styles.surface}
      />
      {(editor.is_loading || !page.is_ready) && <OpeningCover />}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  surface: {flex: 1, backgroundColor: colors.ground},
}));
