import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';
import ToolButton from './tool_button';

export default observer(function EditorToolbar() {
  const {status, run} = useStore().editor;
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Editing" style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}>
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
        <ToolButton
          label="Bold"
          icon="bold"
          isOn={status.bold}
          onPress={() => run('bold')}
        />
        <ToolButton
          label="Italic"
          icon="italic"
          isOn={status.italic}
          onPress={() => run('italic')}
        />
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    padding: SPACE.tiny,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
}));
