import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACE} from '../../theme';
import ChoiceField from './choice_field';
import PhotoField from './photo_field';
import TypedField from './typed_field';

const CONTROLS = {choice: ChoiceField, photo: PhotoField};
const NARROWEST_FIELD = 116;

/** Fields in a column. Two `half` ones share a row, unless large text needs all of it. */
export default observer(function FieldGrid({answers, fields, inputs}) {
  const half = {flexBasis: NARROWEST_FIELD * useWindowDimensions().fontScale};
  const shown = fields.filter(field => answers.reading.shown.includes(field));
  return (
    <View style={styles.grid}>
      {shown.map(field => {
        const Control = CONTROLS[field.type] ?? TypedField;
        return (
          <View key={field.key} style={[styles.cell, field.half && half]}>
            <Control answers={answers} field={field} inputs={inputs} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.medium},
  cell: {
    flexBasis: '100%',
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    gap: SPACE.small,
  },
});
