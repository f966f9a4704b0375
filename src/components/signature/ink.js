import {memo} from 'react';
import {Path} from 'react-native-svg';
import {pathOf, PEN_WIDTH} from '../../utils/strokes';

export default memo(function Ink({strokes, color}) {
  return (
    <Path
      d={pathOf(strokes)}
      fill="none"
      stroke={color}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
