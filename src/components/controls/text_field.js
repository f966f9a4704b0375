import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {RADIUS, SPACE, TARGET, themedStyles, TYPE, useTheme} from '../../theme';
import Label from '../text/label';

/** An input under its label and over its hint or error. `bare` keeps the label for screen readers only. */
export default function TextField({
  label,
  bare,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setFocused] = useState(false);
  const tracking = (hasFocus, listener) => event => {
    setFocused(hasFocus);
    listener?.(event);
  };
  return (
    <View style={[styles.field, style]}>
      {!bare && (
        <Label type="label" aria-hidden>
          {label}
        </Label>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        onFocus={tracking(true, onFocus)}
        onBlur={tracking(false, onBlur)}
        style={[
          styles.input,
          input.multiline && styles.tall,
          isFocused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
        {...input}
      />
      {Boolean(error || hint) && (
        <Label
          type="caption"
          color={error ? 'danger' : 'quiet'}
          role={error ? 'alert' : undefined}>
          {error || hint}
        </Label>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  input: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.medium,
    paddingVertical: 10,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.line,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: TYPE.body.fontSize,
  },
  tall: {minHeight: 104, textAlignVertical: 'top'},
  focused: {borderColor: colors.accent},
  wrong: {borderColor: colors.danger},
}));
