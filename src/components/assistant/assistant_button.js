import {observer} from 'mobx-react';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {TARGET, themedStyles} from '../../theme';
import IconButton from '../controls/icon_button';

/** Opens the AI panel. It is filled while the panel has answers to come back to. */
export default observer(function AssistantButton() {
  const {assistant, editor} = useStore();
  const styles = useStyles();
  const hasAnswers = assistant.exchanges.length > 0;
  const open = async () =>
    (await assistant.open()) && SheetManager.show('assistant');
  return (
    <IconButton
      icon="assistant"
      label="AI assistant"
      color={hasAnswers ? 'onAccent' : 'accent'}
      disabled={!editor.is_open}
      onPress={open}
      style={[styles.button, hasAnswers && styles.filled]}
    />
  );
});

const useStyles = themedStyles(colors => ({
  button: {borderRadius: TARGET / 2, backgroundColor: colors.accentSoft},
  filled: {backgroundColor: colors.accent},
}));
