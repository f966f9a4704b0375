import {StyleSheet, View} from 'react-native';
import {SPACE, themedStyles} from '../../theme';
import AssistantButton from '../assistant/assistant_button';
import ContextBar from './context_bar';
import HideKeyboardButton from './hide_keyboard_button';
import ToolStrip from './tool_strip';

export default function EditorToolbar() {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Editing">
      <ContextBar />
      <View style={styles.tools}>
        <ToolStrip />
        <View style={styles.pinned}>
          <HideKeyboardButton />
          <AssistantButton />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tools: {flexDirection: 'row'},
  pinned: {
    flexDirection: 'row',
    paddingVertical: SPACE.tiny,
    paddingHorizontal: 6,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.line,
  },
}));
