import {observer} from 'mobx-react';
import ChoiceChips from '../controls/choice_chips';
import Label from '../text/label';

export default observer(function ChoiceField({answers, field}) {
  return (
    <>
      <Label type="label" aria-hidden>
        {field.label}
      </Label>
      <ChoiceChips
        label={field.label}
        options={field.choices.map(label => ({label, value: label}))}
        value={answers.textOf(field)}
        onChange={chosen => answers.enter({[field.key]: chosen})}
      />
    </>
  );
});
