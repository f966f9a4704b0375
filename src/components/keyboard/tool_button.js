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
      style={[styles.tool, isOn && styles.on]}
      {...props}>
      {icon ? (
        <Icon name={icon} size={21} color={color} />
      ) : (
        <Label type="strong" color={color} allowFontScaling={false}>
          {glyph}
        </Label>
      )}
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 3,
    borderColor: colors.card,
  },
  on: {backgroundColor: colors.accent},
}));
