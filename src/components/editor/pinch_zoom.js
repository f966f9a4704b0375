import {observer} from 'mobx-react';
import {Platform, View} from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  usePinchGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';
import Label from '../text/label';

// On iOS a pinch is lost if the document begins to scroll first.
const STARTS_AT_ONCE = Platform.OS === 'ios';

function spanOf([first, second = first]) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y) || 1;
}

const Percent = observer(() => (
  <Label type="strong" color="ground">
    {useStore().zoom.percent}%
  </Label>
));

/** Turns a pinch on the document into its text size, and shows that size while it lasts. */
export default function PinchZoom({children}) {
  const {beginPinch, pinch, endPinch} = useStore().zoom;
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const firstSpan = useSharedValue(1);
  const pinching = usePinchGesture({
    onActivate: ({focalX, focalY}) => {
      'worklet';
      opacity.set(1);
      scheduleOnRN(beginPinch, focalX, focalY);
    },
    // The gesture's own scale leaves out how far the fingers moved before it was recognised.
    onTouchesDown: ({allTouches, handlerTag}) => {
      'worklet';
      firstSpan.set(spanOf(allTouches));
      if (STARTS_AT_ONCE && allTouches.length === 2) {
        GestureStateManager.activate(handlerTag);
      }
    },
    onTouchesMove: ({allTouches}) => {
      'worklet';
      if (allTouches.length === 2) {
        scheduleOnRN(pinch, spanOf(allTouches) / firstSpan.get());
      }
    },
    onDeactivate: () => {
      'worklet';
      opacity.set(withDelay(600, withTiming(0)));
      scheduleOnRN(endPinch);
    },
  });
  const fading = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <GestureDetector gesture={pinching} touchAction="pan-y" userSelect="auto">
      <View collapsable={false} style={styles.fill}>
        {children}
        <Animated.View aria-hidden style={[styles.badge, fading]}>
          <Percent />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  fill: {flex: 1},
  badge: {
    position: 'absolute',
    top: SPACE.large,
    alignSelf: 'center',
    paddingHorizontal: SPACE.large,
    paddingVertical: 6,
    borderRadius: 20,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
