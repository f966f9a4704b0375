import {observer} from 'mobx-react';
import {Keyboard} from 'react-native';
import {useStore} from '../../stores/context';
import ActionCell from '../cells/action_cell';
import Button from '../controls/button';
import TextField from '../controls/text_field';
import TitledGroup from '../layout/titled_group';
import AllowanceLine from './allowance_line';
import ObstacleNotice from './obstacle_notice';
import RequestState from './request_state';

const IDEAS = [
  'A letter asking my landlord to fix a leak',
  'A one-page plan for opening a bakery',
  'A notice to residents about a water cut',
];

export default observer(function DescribeForm() {
  const {describing} = useStore();
  const {sentence, request, obstacle} = describing;

  function generate() {
    Keyboard.dismiss();
    describing.generate();
  }

  return (
    <>
      <TextField
        multiline
        label="Describe the document"
        placeholder="What is it, and who is it for?"
        hint="One sentence is enough. You get a draft to edit."
        value={sentence}
        onChangeText={describing.setSentence}
      />
      <ObstacleNotice obstacle={obstacle} />
      <Button
        kind="primary"
        icon="assistant"
        label="Generate"
        disabled={!describing.can_generate}
        onPress={generate}
      />
      <AllowanceLine obstacle={obstacle} />
      {request && (
        <RequestState
          request={request}
          working="Writing your draft…"
          onRetry={generate}
        />
      )}
      {sentence === '' && (
        <TitledGroup title="For example">
          {IDEAS.map(idea => (
            <ActionCell
              key={idea}
              label={idea}
              onPress={() => describing.setSentence(idea)}
            />
          ))}
        </TitledGroup>
      )}
    </>
  );
});
