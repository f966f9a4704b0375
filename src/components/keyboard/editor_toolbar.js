import {StyleSheet, View} from 'react-native';
import {SPACE, themedStyles} from '../../theme';
import AssistantButton from '../assistant/assistant_button';
import ContextBar from './context_bar';
import HideKeyboardButton from './hide_keyboard_button';
import ToolStrip from './tool_strip';

<<<<<<< ours
export default function EditorToolbar() {
  const styles = useStyles();
=======
const TOOLS = {docx: WordTools, md: MarkdownTools};

export default observer(function EditorToolbar() {
  const {editor, markdownPreview} = useStore();
  const {document, is_open, status, run} = editor;
  const styles = useStyles();
  const Tools = TOOLS[document?.format];
  const isEditable =
    is_open && document.format !== 'doc' && !markdownPreview.is_shown;
>>>>>>> theirs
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
