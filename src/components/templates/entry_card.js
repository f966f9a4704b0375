import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import IconButton from '../controls/icon_button';
import Row from '../layout/row';
import Figure from '../text/figure';
import Label from '../text/label';
import FieldGrid from './field_grid';

export default observer(function EntryCard({entry, group, number, inputs}) {
  const {templates} = useStore();
  const styles = useStyles();
  const title = `${group.label} ${number}`;
  const inSentence = title.toLowerCase();
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <Row spread>
        <Label type="label" color="quiet">
          {title}
        </Label>
        <IconButton
          icon="trash"
          label={`Remove ${inSentence}`}
          color="danger"
          onPress={() => templates.removeEntry(entry, inSentence)}
          style={styles.remove}
        />
      </Row>
      <FieldGrid answers={entry} fields={group.fields} inputs={inputs} />
      {group.figure && (
        <Figure type="strong" {...group.figure(entry.reading.values)} />
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: {
    gap: SPACE.medium,
    padding: SPACE.medium,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
  },
  remove: {margin: -SPACE.small},
}));
