import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADIUS, SPACE, useTheme} from '../../theme';
import Icon from '../icon';
import Label from '../text/label';
import Tappable from './tappable';

const KINDS = {
  primary: {ink: 'onAccent', fill: 'accent'},
  soft: {ink: 'accent', fill: 'accentSoft'},
  danger: {ink: 'danger', fill: 'dangerSoft'},
  plain: {ink: 'accent'},
};

export default function Button({
  label,
  kind = 'soft',
  icon,
  busy,
  disabled,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {ink, fill} = KINDS[kind];
  return (
    <Tappable
      disabled={disabled || busy}
      style={[styles.button, {backgroundColor: colors[fill]}, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={19} color={ink} />
      )}
      <Label type="strong" color={ink} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
    borderRadius: RADIUS,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
