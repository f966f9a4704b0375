import {View} from 'react-native';
import {themedStyles} from '../../theme';
import Icon from '../icon';
import Tappable from './tappable';

/** A toolbar's button. A toggle has `isOn`, and `ink` is a colour to show under the icon. */
export default function ToolButton({label, icon, isOn, ink, ...props}) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      aria-pressed={isOn}
      accessibilityState={{selected: isOn}}
      {...props}>
      <View style={[styles.face, isOn && styles.on]}>
        <Icon name={icon} color={isOn ? 'onAccent' : 'text'} />
        {Boolean(ink) && (
          <View style={[styles.ink, {backgroundColor: `#${ink}`}]} />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 4,
    borderRadius: 10,
  },
  on: {backgroundColor: colors.accent},
  // Outlined, since an ink can be as dark or as light as the bar.
  ink: {
    position: 'absolute',
    bottom: 5,
    width: 22,
    height: 7,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.quiet,
  },
}));
