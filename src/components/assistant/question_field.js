import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import {TARGET, themedStyles} from '../../theme';
import IconButton from '../controls/icon_button';
import TextField from '../controls/text_field';
import ActionBar from '../layout/action_bar';
import {TABS} from './tabs';

export default observer(function QuestionField() {
  const {assistant} = useStore();
  const styles = useStyles();
  const send = () => assistant.run();
  return (
    <ActionBar>
      <TextField
        bare
        label="Question"
        placeholder={assistant.latest ? 'Ask something more' : 'Ask a question'}
        enterKeyHint="send"
        value={assistant.question}
        onChangeText={question => assistant.update({question})}
        onSubmitEditing={send}
        style={styles.field}
      />
      <IconButton
        icon="send"
        label={TABS.ask.run}
        color="onAccent"
        disabled={assistant.is_busy || !assistant.question.trim()}
        onPress={send}
        style={styles.send}
      />
    </ActionBar>
  );
});

const useStyles = themedStyles(colors => ({
  field: {flex: 1},
  send: {borderRadius: TARGET / 2, backgroundColor: colors.accent},
}));
