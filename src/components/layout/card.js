import {View} from 'react-native';
import {RADIUS, SPACE, themedStyles} from '../../theme';

export default function Card({style, ...props}) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: SPACE.small,
    padding: SPACE.large,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
}));
