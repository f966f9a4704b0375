import {useHeaderHeight} from '@react-navigation/elements';
import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../theme';
import CurrentBanner from '../feedback/current_banner';
import Rule from './rule';

/** A screen's frame: clear of the notch, home bar and keyboard. `footer` rides on the keyboard. */
export default function Screen({children, footer}) {
  const styles = useStyles();
  const {left, right, bottom} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const insets = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <View style={[styles.fill, footer && styles.footed, insets]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useHeaderHeight()}
        style={styles.fill}>
        <View style={styles.content}>
          {isFocused && <CurrentBanner />}
          {children}
        </View>
        {footer && <Rule />}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fill: {flex: 1},
  footed: {backgroundColor: colors.card},
  content: {flex: 1, backgroundColor: colors.ground},
}));
