import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../theme';

/** Children side by side. With `wrap`, those that do not fit go to the next line. */
export default function Row({wrap, spread, tight, style, ...props}) {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        tight && styles.tight,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.small},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  tight: {gap: 0},
});
