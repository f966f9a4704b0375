import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect} from 'react';
import Button from '../../components/controls/button';
import Screen from '../../components/layout/screen';
import ScrollingColumn from '../../components/layout/scrolling_column';
import CreateBar from '../../components/templates/create_bar';
import FormSections from '../../components/templates/form_sections';
import {useInputs} from '../../components/templates/use_inputs';
import Label from '../../components/text/label';
import {useStore} from '../../stores/context';

export default function TemplateForm({navigation, route}) {
  const {templates} = useStore();
  const draft = templates.draftOf(route.params.id);
  const {title} = draft.template;
  const inputs = useInputs();

  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  useFocusEffect(useCallback(() => navigation.preload('Editor'), [navigation]));

  return (
    <Screen footer={<CreateBar draft={draft} inputs={inputs} />}>
      <ScrollingColumn ref={inputs.scrollRef}>
        <Label type="detail" color="quiet">
          Only the fields marked * are needed. What you leave empty is left out.
        </Label>
        <FormSections draft={draft} inputs={inputs} />
        <Button
          kind="plain"
          label="Clear form"
          onPress={() => templates.clearForm(draft)}
        />
      </ScrollingColumn>
    </Screen>
  );
}
