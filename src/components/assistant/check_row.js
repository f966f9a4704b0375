import {View} from 'react-native';
import {SPACE, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Icon from '../icon';

/** A checkbox whose whole row can be tapped. */
export default function CheckRow({
  isChecked,
  onChange,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
      {...props}>
      <View style={[styles.box, isChecked && styles.ticked]}>
        {isChecked && <Icon name="check" size={16} color="onAccent" />}
      </View>
      <View style={styles.words}>{children}</View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACE.medium, padding: SPACE.medium},
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.quiet,
  },
  ticked: {borderColor: colors.accent, backgroundColor: colors.accent},
  words: {flexShrink: 1, gap: 2},
}));
