import {Text} from 'react-native';
import {TYPE, useTheme} from '../../theme';

/** Text in one of the theme's type sizes and colours. */
export default function Label({
  type = 'body',
  color = 'text',
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <Text style={[TYPE[type], {color: colors[color]}, style]} {...props} />
  );
}
