import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import editorPage from '../../../generated/editor_page.json';
import {useDevice, useStore} from '../../stores/context';
import {themedStyles, useTheme} from '../../theme';
import Loading from '../feedback/loading';

/** The WebView that shows the document, connected to the Page store while it is mounted. */
export default observer(function DocumentSurface() {
  const {editor, page} = useStore();
  const {PageView} = useDevice();
  const styles = useStyles();
  const theme = useTheme();
  const view = useRef(null);

  useLayoutEffect(() => {
    page.connect(message => view.current?.postMessage(message));
    return page.disconnect;
  }, [page]);
  useEffect(() => page.tell('setTheme', theme), [page, page.is_ready, theme]);

  return (
    <View style={styles.surface}>
      <PageView
        ref={view}
        html={editorPage.html}
        onMessage={page.receive}
        style={styles.surface}
      />
      {!editor.is_open && (
        <Loading
          message="Opening…"
          style={[StyleSheet.absoluteFill, styles.surface]}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  surface: {flex: 1, backgroundColor: colors.ground},
}));
