import {observer} from 'mobx-react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from '../../stores/context';
import {TONE_CHOICES} from '../../stores/enums/tones';
import {SPACE} from '../../theme';
import ChoiceChips from '../controls/choice_chips';
import TitledGroup from '../layout/titled_group';

const SCOPE = {
  name: 'scope',
  label: 'Paragraphs',
  options: [
    {label: 'Selection', value: 'selection'},
    {label: 'Whole document', value: 'document'},
  ],
};
const TONE = {name: 'tone', label: 'Tone', options: TONE_CHOICES};

/** What to rewrite, and how. Once there is a result, it shrinks to one line to make room. */
export default observer(function RewriteOptions() {
  const {assistant, editor} = useStore();
  const choices = editor.status.has_selection ? [SCOPE, TONE] : [TONE];
  const chips = ({name, ...choice}) => (
    <ChoiceChips
      key={name}
      value={assistant[name]}
      onChange={value => assistant.update({[name]: value})}
      {...choice}
    />
  );
  return assistant.latest ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.line}>
      {choices.map(chips)}
    </ScrollView>
  ) : (
    choices.map(choice => (
      <TitledGroup key={choice.name} title={choice.label}>
        {chips(choice)}
      </TitledGroup>
    ))
  );
});

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -SPACE.large},
  line: {gap: SPACE.huge, paddingHorizontal: SPACE.large},
});
