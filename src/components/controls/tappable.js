import {Pressable, StyleSheet} from 'react-native';
import {TARGET} from '../../theme';

/** The base of every control: big enough for a thumb, and dimmed when pressed or disabled. */
export default function Tappable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.38},
});
