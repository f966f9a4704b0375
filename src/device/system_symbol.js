import {Platform} from 'react-native';
import {SFSymbol} from 'react-native-sfsymbols';

// A symbol's point size is that of the text beside it, and its drawing is larger.
const AppleSymbol = ({size, ...props}) => (
  <SFSymbol
    {...props}
    size={size * 0.82}
    resizeMode="center"
    style={{width: size, height: size}}
  />
);

export const SystemSymbol = Platform.OS === 'ios' ? AppleSymbol : null;
