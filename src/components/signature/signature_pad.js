import clamp from 'lodash-es/clamp';
import round from 'lodash-es/round';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {SPACE} from '../../theme';
import {LIGHT} from '../../theme/colors';
import Label from '../text/label';
import Ink from './ink';
import Paper from './paper';

/** Shows `strokes`, and gives each new one to `onStroke` when the finger lifts. */
export default function SignaturePad({strokes, color, onStroke}) {
  const size = useRef({width: Infinity, height: Infinity});
  // Several touches can arrive between two renders.
  const points = useRef([]);
  const [wet, setWet] = useState(null);

  const pen = {
    move({x, y}) {
      const {width, height} = size.current;
      const point = [clamp(x, 0, width), clamp(y, 0, height)];
      points.current = [...points.current, point.map(at => round(at, 1))];
      setWet(points.current);
    },
    lift() {
      if (points.current.length > 0) {
        onStroke(points.current);
      }
      points.current = [];
      setWet(null);
    },
  };
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: pen.move,
    onUpdate: pen.move,
    onFinalize: pen.lift,
  });

  return (
    <GestureDetector gesture={pan}>
      <Paper
        label="Signature pad"
        onLayout={({nativeEvent}) => (size.current = nativeEvent.layout)}>
        <View style={styles.line}>
          <Label type="caption" style={styles.hint}>
            Sign above the line with your finger
          </Label>
        </View>
        <Svg width="100%" height="100%" style={styles.ink}>
          <Ink strokes={strokes} color={color} />
          {wet && <Ink strokes={[wet]} color={color} />}
        </Svg>
      </Paper>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: SPACE.huge,
    right: SPACE.huge,
    bottom: SPACE.large,
    paddingTop: SPACE.small,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: LIGHT.quiet,
  },
  hint: {color: LIGHT.quiet, textAlign: 'center'},
  ink: {position: 'absolute', pointerEvents: 'none'},
});
