import {useWindowDimensions} from 'react-native';

export const SHORT_SCREEN = 480;

/** Whether this is a phone on its side, which has width to spare and little height. */
export function useSideways() {
  const {width, height} = useWindowDimensions();
  return height < Math.min(width, SHORT_SCREEN);
}
