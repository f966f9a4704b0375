import {useRecyclingState} from '@shopify/flash-list';
import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Label from '../text/label';

/**
 * A row of a FlashList that slides aside to show Remove. `children(isAside)` draws it, so
 * that the end of a swipe need not count as a tap.
 */
export default function SwipeToRemove({id, onRemove, style, children}) {
  const styles = useStyles();
  const row = useRef(null);
  const [isAside, setAside] = useRecyclingState(false, [id]);
  // The list gives this row to another item as it scrolls.
  useLayoutEffect(() => row.current.reset(), [id]);

  const renderRemove = () => (
    <View style={styles.slot}>
      {isAside && (
        <Tappable onPress={onRemove} style={styles.remove}>
          <Icon name="trash" size={20} color="danger" />
          <Label type="caption" color="danger" maxFontSizeMultiplier={1.4}>
            Remove
          </Label>
        </Tappable>
      )}
    </View>
  );
  return (
    <Swipeable
      ref={row}
      overshootFriction={8}
      renderRightActions={renderRemove}
      onSwipeableOpenStartDrag={() => setAside(true)}
      onSwipeableClose={() => setAside(false)}
      containerStyle={style}>
      {children(isAside)}
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  slot: {width: 96, paddingStart: SPACE.small},
  remove: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.dangerSoft,
  },
}));
