import {View} from 'react-native';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Label from '../text/label';

/** A row that does something. `trailing` names an icon for its far end. */
export default function ActionCell({
  icon,
  label,
  detail,
  trailing,
  color,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.cell, style]} {...props}>
      {icon && <Icon name={icon} color={color ?? 'accent'} />}
      <View style={styles.words}>
        <Label color={color}>{label}</Label>
        {Boolean(detail) && (
          <Label type="caption" color="quiet">
            {detail}
          </Label>
        )}
      </View>
      {trailing && <Icon name={trailing} size={18} color="quiet" />}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingVertical: 13,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  words: {flex: 1},
}));
