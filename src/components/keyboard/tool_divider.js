import {View} from 'react-native';
import {themedStyles} from '../../theme';

export default function ToolDivider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(colors => ({
  divider: {
    width: 1,
    marginVertical: 11,
    marginHorizontal: 3,
    backgroundColor: colors.line,
  },
}));
