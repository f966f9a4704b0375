import groupBy from 'lodash-es/groupBy';
import partition from 'lodash-es/partition';
import TitledGroup from '../layout/titled_group';
import FieldGrid from './field_grid';
import RepeatingGroup from './repeating_group';

export default function FormSections({draft, inputs}) {
  const sections = Object.entries(groupBy(draft.fields, 'section'));
  return sections.map(([title, members]) => {
    const [groups, fields] = partition(members, {type: 'group'});
    return (
      <TitledGroup major key={title} title={title}>
        {groups.map(group => (
          <RepeatingGroup
            key={group.key}
            draft={draft}
            group={group}
            inputs={inputs}
          />
        ))}
        {fields.length > 0 && (
          <FieldGrid answers={draft} fields={fields} inputs={inputs} />
        )}
      </TitledGroup>
    );
  });
}
