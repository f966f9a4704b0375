import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import {TONE_CHOICES} from '../../stores/enums/tones';
import ChoiceChips from '../controls/choice_chips';
import TitledGroup from '../layout/titled_group';

const SCOPES = [
  {label: 'Selection', value: 'selection'},
  {label: 'Whole document', value: 'document'},
];

export default observer(function RewriteOptions() {
  const {assistant, editor} = useStore();
  return (
    <>
      {editor.status.has_selection && (
        <TitledGroup title="Paragraphs">
          <ChoiceChips
            label="Paragraphs"
            options={SCOPES}
            value={assistant.scope}
            onChange={scope => assistant.update({scope})}
          />
        </TitledGroup>
      )}
      <TitledGroup title="Tone">
        <ChoiceChips
          label="Tone"
          options={TONE_CHOICES}
          value={assistant.tone}
          onChange={tone => assistant.update({tone})}
        />
      </TitledGroup>
    </>
  );
});
