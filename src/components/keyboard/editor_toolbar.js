import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';
import AssistantButton from '../assistant/assistant_button';
import ContextBar from './context_bar';
import HideKeyboardButton from './hide_keyboard_button';
import MarkdownTools from './markdown_tools';
import ToolButton from './tool_button';
import ToolDivider from './tool_divider';
import WordTools from './word_tools';

const TOOLS = {docx: WordTools, md: MarkdownTools};

export default observer(function EditorToolbar() {
  const {document, is_open, status, run} = useStore().editor;
  const styles = useStyles();
  const Tools = TOOLS[document?.format];
  const isEditable = is_open && document.format !== 'doc';
  return (
    <View role="toolbar" aria-label="Editing" style={styles.bar}>
      {isEditable && status.has_caret && <ContextBar />}
      <View style={styles.tools}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}>
          {isEditable && (
            <>
              <ToolButton
                label="Undo"
                icon="undo"
                disabled={!status.can_undo}
                onPress={() => run('undo')}
              />
              <ToolButton
                label="Redo"
                icon="redo"
                disabled={!status.can_redo}
                onPress={() => run('redo')}
              />
              {Tools && <ToolDivider />}
              {Tools && <Tools />}
            </>
          )}
        </ScrollView>
        <HideKeyboardButton />
        <AssistantButton />
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line},
  tools: {flexDirection: 'row', minHeight: 52, padding: SPACE.tiny},
}));
