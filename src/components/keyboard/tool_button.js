import {View} from 'react-native';
import {themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Label from '../text/label';

/** A toolbar button with an `icon` or a short `glyph`. A toggle has `isOn`. */
export default function ToolButton({
  label,
  icon,
  glyph,
  isOn,
  children,
  ...props
}) {
  const styles = useStyles();
  const color = isOn ? 'onAccent' : 'text';
  return (
    <Tappable
      aria-label={label}
      aria-pressed={isOn}
      accessibilityState={{selected: isOn}}
      {...props}>
      <View style={[styles.face, isOn && styles.on]}>
        {icon ? (
          <Icon name={icon} size={21} color={color} />
        ) : (
          <Label type="strong" color={color} allowFontScaling={false}>
            {glyph}
          </Label>
        )}
        {children}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 3,
    borderRadius: 10,
  },
  on: {backgroundColor: colors.accent},
}));
