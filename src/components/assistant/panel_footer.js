import {observer} from 'mobx-react';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import ActionBar from '../layout/action_bar';
import QuestionField from './question_field';
import {TABS} from './tabs';

/** The open tab's main action, within the thumb's reach. */
export default observer(function PanelFooter() {
  const {assistant} = useStore();
  const {tab, latest} = assistant;

  function apply() {
    assistant.applySelected();
    SheetManager.hide('assistant');
  }

  if (tab === 'ask') {
    return <QuestionField />;
  }
  const hasSuggestions = latest?.answer && latest.suggestions.length > 0;
  return (
    <ActionBar
      actions={[
        {
          kind: latest ? 'soft' : 'primary',
          label: TABS[tab].run,
          disabled: assistant.is_busy,
          onPress: () => assistant.run(),
        },
        hasSuggestions && {
          kind: 'primary',
          label: 'Apply selected',
          disabled: latest.accepted.length === 0,
          onPress: apply,
        },
      ]}
    />
  );
});
