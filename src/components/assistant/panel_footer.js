import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import Row from '../layout/row';
import QuestionField from './question_field';
import {TABS} from './tabs';

/** The open tab's main action, within the thumb's reach. */
export default observer(function PanelFooter() {
  const {assistant} = useStore();
  const {tab, latest} = assistant;
  const styles = useStyles();

  function apply() {
    assistant.applySelected();
    SheetManager.hide('assistant');
  }

  if (assistant.needs_converting || assistant.needs_cloud) {
    return null;
  }
  if (tab === 'ask') {
    return <QuestionField style={styles.footer} />;
  }
  return (
    <Row wrap style={styles.footer}>
      <Button
        kind={latest ? 'soft' : 'primary'}
        label={TABS[tab].run}
        disabled={assistant.is_busy}
        onPress={() => assistant.run()}
        style={styles.button}
      />
      {latest?.answer && latest.suggestions.length > 0 && (
        <Button
          kind="primary"
          label="Apply selected"
          disabled={latest.accepted.length === 0}
          onPress={apply}
          style={styles.button}
        />
      )}
    </Row>
  );
});

const useStyles = themedStyles(colors => ({
  footer: {
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  button: {flexGrow: 1, paddingHorizontal: SPACE.small},
}));
