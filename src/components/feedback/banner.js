import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, useTheme} from '../../theme';
import Button from '../controls/button';
import IconButton from '../controls/icon_button';
import Icon from '../icon';
import Row from '../layout/row';
import Label from '../text/label';

const TONES = {
  info: {icon: 'info', ink: 'accent', fill: 'accentSoft'},
  warning: {icon: 'alert', ink: 'warning', fill: 'warningSoft'},
  error: {icon: 'alert', ink: 'danger', fill: 'dangerSoft'},
};

/** A message in place. `actions` are Buttons' props, the main one first. */
export default function Banner({
  title,
  message,
  tone = 'info',
  icon,
  actions = [],
  onDismiss,
  style,
}) {
  const {ink, fill} = TONES[tone];
  const backgroundColor = useTheme().colors[fill];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, {backgroundColor}, style]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={ink} />
      <View style={styles.words}>
        {Boolean(title) && <Label type="label">{title}</Label>}
        {Boolean(message) && <Label type="detail">{message}</Label>}
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                kind={index === 0 ? 'primary' : 'plain'}
                style={styles.action}
                {...action}
              />
            ))}
          </Row>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          size={18}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACE.medium,
    borderRadius: RADIUS,
  },
  words: {flex: 1, gap: 2},
  actions: {marginTop: SPACE.small},
  action: {flexShrink: 1, paddingVertical: SPACE.small},
  dismiss: {alignSelf: 'flex-start', margin: -SPACE.medium},
});
