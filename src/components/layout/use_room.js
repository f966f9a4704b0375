import {useFrameSize} from '@react-navigation/elements';
import {useWindowDimensions} from 'react-native';

/** The screen's width as its text feels it: twice the text size leaves half the room. */
export const useRoom = () =>
  useFrameSize(frame => frame.width) / useWindowDimensions().fontScale;
