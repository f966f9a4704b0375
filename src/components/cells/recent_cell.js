import noop from 'lodash-es/noop';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import {describeMoment} from '../../utils/dates';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Label from '../text/label';
import SwipeToRemove from './swipe_to_remove';

const SCREEN_READER_ACTIONS = [{name: 'remove', label: 'Remove'}];

export default observer(function RecentCell({recent}) {
  const {opening, recents} = useStore();
  const {Menu} = useDevice();
  const styles = useStyles();
  const {id, uri, displayName, format, lastOpenedAt} = recent;
  const open = () => opening.openFile({uri, name: displayName});
  const remove = () => recents.remove(recent);
  const menu = [
    [{title: 'Open', onPress: open}],
    [{title: 'Remove', onPress: remove, destructive: true}],
  ];
  return (
    <SwipeToRemove id={id} onRemove={remove} style={styles.row}>
      {isAside => (
        <Menu sections={menu}>
          <Tappable
            onPress={isAside ? noop : open}
            // The menu has the long press, which must not end as a tap.
            onLongPress={noop}
            accessibilityActions={SCREEN_READER_ACTIONS}
            onAccessibilityAction={remove}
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
        </Menu>
      )}
    </SwipeToRemove>
  );
});

const useStyles = themedStyles(colors => ({
  row: {marginBottom: SPACE.small},
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    padding: SPACE.medium,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  badge: {padding: 10, borderRadius: 10, backgroundColor: colors.accentSoft},
  words: {flex: 1},
}));
