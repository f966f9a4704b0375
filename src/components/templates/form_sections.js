import groupBy from 'lodash-es/groupBy';
import partition from 'lodash-es/partition';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../theme';
import Label from '../text/label';
import FieldGrid from './field_grid';
import RepeatingGroup from './repeating_group';

export default function FormSections({draft, inputs}) {
  const sections = Object.entries(groupBy(draft.fields, 'section'));
  return sections.map(([title, members]) => {
    const [groups, fields] = partition(members, {type: 'group'});
    return (
      <View key={title} style={styles.section}>
        <Label type="heading" color="accent" role="heading">
          {title}
        </Label>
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
      </View>
    );
  });
}

const styles = StyleSheet.create({
  section: {gap: SPACE.medium, marginBottom: SPACE.medium},
});
