import {useFrameSize} from '@react-navigation/elements';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {TARGET, themedStyles} from '../../theme';
import Row from '../layout/row';
import Label from '../text/label';

// A native header does not shrink a custom title to fit between its buttons.
const ROOM_FOR_BUTTONS = 150;

export default observer(function DocumentTitle() {
  const {editor, markdownPreview} = useStore();
  const styles = useStyles();
  const maxWidth =
    useFrameSize(frame => frame.width) -
    ROOM_FOR_BUTTONS -
    (markdownPreview.is_available ? TARGET : 0);
  return (
    <Row style={{maxWidth}}>
      <Label
        type="heading"
        role="heading"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
        style={styles.name}>
        {editor.document?.name}
      </Label>
      {editor.is_dirty && (
        <View
          accessible
          role="img"
          aria-label="Unsaved changes"
          style={styles.dot}
        />
      )}
    </Row>
  );
});

const useStyles = themedStyles(colors => ({
  name: {flexShrink: 1},
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent},
}));
