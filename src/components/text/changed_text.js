import {Text} from 'react-native';
import {themedStyles} from '../../theme';

/** Words within a Label, marked by their `change`: added, removed or formatted. */
export default function ChangedText({change, children}) {
  return <Text style={useStyles()[change]}>{children}</Text>;
}

const useStyles = themedStyles(colors => ({
  added: {
    color: colors.accent,
    backgroundColor: colors.accentSoft,
    fontWeight: '600',
  },
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerSoft,
    textDecorationLine: 'line-through',
  },
  formatted: {
    color: colors.warning,
    backgroundColor: colors.warningSoft,
    textDecorationLine: 'underline',
  },
}));
