import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {SPACE} from '../../theme';
import {boxOf} from '../../utils/strokes';
import Ink from './ink';
import Paper from './paper';

/** A signature at the size at which it was drawn, or smaller if that does not fit. */
export default function KeptSignature({strokes, color}) {
  const {x, y, width, height} = boxOf(strokes);
  return (
    <Paper label="Your signature" style={styles.centred}>
      <Svg
        viewBox={[x, y, width, height].join(' ')}
        width="100%"
        height="100%"
        style={{maxWidth: width}}>
        <Ink strokes={strokes} color={color} />
      </Svg>
    </Paper>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', padding: SPACE.large},
});
