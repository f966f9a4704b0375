import {BackHandler} from 'react-native';

/** Takes over Android's back button until the function that it gives is called. */
export function onBackPress(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
