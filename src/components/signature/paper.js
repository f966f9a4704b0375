import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme';
import {LIGHT} from '../../theme/colors';

/** What a signature is shown on. It is light in both themes, as the printed page is. */
export default function Paper({label, style, ...props}) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  paper: {
    height: 200,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: LIGHT.card,
  },
});
