import {View} from 'react-native';
import {useDevice} from '../stores/context';
import {useTheme} from '../theme';
import {ICONS} from '../theme/icons';

/** `color` names one of the theme's colours. */
export default function Icon({name, size = 22, color = 'text'}) {
  const {SystemSymbol} = useDevice();
  const tint = useTheme().colors[color];
  const [symbol, Outline] = ICONS[name];
  return (
    <View aria-hidden>
      {SystemSymbol && symbol ? (
        <SystemSymbol name={symbol} color={tint} size={size} />
      ) : (
        <Outline color={tint} size={size} strokeWidth={1.9} />
      )}
    </View>
  );
}
