import {ScrollView, StyleSheet} from 'react-native';
import {COLUMN, SPACE} from '../../theme';

/** A screen's content: one padded column that scrolls. */
export default function ScrollingColumn(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {...COLUMN, gap: SPACE.large, padding: SPACE.large},
});
