import {observer} from 'mobx-react';
import {Fragment, memo} from 'react';
import {ScrollView, View} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';
import ToolButton from '../controls/tool_button';
import Label from '../text/label';
import {TOOLS} from './tools';

// Given plain values, so that a move of the caret redraws only the buttons that it changes.
const Tool = memo(({tool: {label, icon, onPress}, ...state}) => {
  const store = useStore();
  return (
    <ToolButton
      label={label}
      icon={icon}
      onPress={() => store.editor.is_open && onPress(store)}
      {...state}
    />
  );
});

export default observer(function ToolStrip() {
  const {
    editor: {current, status},
    markdownPreview,
  } = useStore();
  // Word's tools are drawn while the screen waits for a file, so that opening one need not.
  const groups = markdownPreview.is_shown
    ? []
    : TOOLS[current?.format ?? 'docx'];
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}>
      {groups?.map((group, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {group.map(tool => (
            <Tool key={tool.label} tool={tool} {...tool.stateIn?.(status)} />
          ))}
        </Fragment>
      ))}
      {current?.format === 'doc' && (
        <Label type="detail" color="quiet" style={styles.note}>
          Viewing only
        </Label>
      )}
    </ScrollView>
  );
});

const useStyles = themedStyles(colors => ({
  strip: {alignItems: 'center'},
  note: {paddingHorizontal: SPACE.large},
  divider: {
    width: 1,
    height: SPACE.huge,
    marginHorizontal: 1,
    backgroundColor: colors.line,
  },
}));
