import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import {describeMoment} from '../../utils/dates';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Label from '../text/label';

export default observer(function RecentCell({recent}) {
  const {opening} = useStore();
  const styles = useStyles();
  const {uri, displayName, format, lastOpenedAt} = recent;
  return (
    <Tappable
      onPress={() => opening.openFile({uri, name: displayName})}
      style={styles.cell}>
      <View style={styles.badge}>
        <Icon name="document" color="accent" />
      </View>
      <View style={styles.words}>
        <Label type="strong" numberOfLines={2}>
          {displayName}
        </Label>
        <Label type="caption" color="quiet">
          {format.toUpperCase()} · {describeMoment(lastOpenedAt)}
        </Label>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(colors => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    marginBottom: SPACE.small,
    padding: SPACE.medium,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  badge: {padding: 10, borderRadius: 10, backgroundColor: colors.accentSoft},
  words: {flex: 1},
}));
