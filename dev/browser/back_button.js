import {getSheetStack, SheetManager} from 'react-native-actions-sheet';

const listeners = [];

export function onBackPress(listener) {
  listeners.push(listener);
  return () => listeners.splice(listeners.indexOf(listener), 1);
}

/** Makes the browser's Back act as a phone's back gesture, and Escape close what is on top. */
export function followBrowserBack(navigation) {
  const arm = () => {
    if (navigation.canGoBack() && !history.state?.isArmed) {
      history.pushState({isArmed: true}, '');
    }
  };
  navigation.addListener('state', arm);
  window.addEventListener('popstate', () => {
    const sheet = getSheetStack().at(-1);
    if (listeners.length > 0) {
      listeners.at(-1)();
    } else if (sheet) {
      SheetManager.hide(sheet.id);
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    }
    arm();
  });
  window.addEventListener(
    'keydown',
    ({key}) => key === 'Escape' && listeners.at(-1)?.(),
  );
}
