import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {themedStyles} from '../../theme';
import Loading from '../feedback/loading';
import PieceList from './piece_list';

/** Covers `children`, the document surface, while a Markdown file is previewed. */
export default observer(function MarkdownPreview({children}) {
  const {is_shown, content} = useStore().markdownPreview;
  const styles = useStyles();
  return (
    <View style={styles.fill}>
      <View aria-hidden={is_shown} style={styles.fill}>
        {children}
      </View>
      {is_shown && (
        <View
          role="document"
          aria-label="Markdown preview"
          style={[StyleSheet.absoluteFill, styles.fill]}>
          {content ? (
            <PieceList {...content} />
          ) : (
            <Loading message="Preparing the preview…" style={styles.fill} />
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  fill: {flex: 1, backgroundColor: colors.ground},
}));
