import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../../theme';

/** The thin line between a bar and what scrolls past it. */
export default function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles(colors => ({
  rule: {height: StyleSheet.hairlineWidth, backgroundColor: colors.line},
}));
