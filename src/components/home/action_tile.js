import {RADIUS, SPACE, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Label from '../text/label';

export default function ActionTile({icon, label, onPress}) {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} color="accent" />
      <Label type="caption" style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 14,
    paddingHorizontal: SPACE.tiny,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  label: {fontWeight: '600', textAlign: 'center'},
}));
