import {createNavigationContainerRef} from '@react-navigation/native';

/** How stores move between screens. What they ask before the first screen is up waits. */
export function createNavigator() {
  const ref = createNavigationContainerRef();
  let waiting = null;

  function show(name, params) {
    if (ref.isReady()) {
      const pop = ref.getRootState().routes.some(route => route.name === name);
      ref.navigate(name, params, {pop});
    } else {
      waiting = () => show(name, params);
    }
  }

  return {
    ref,
    // The screens start again after an error, and when Android remakes its activity.
    onReady() {
      waiting?.();
      waiting = null;
    },
    show,
    showEditor: () => show('Editor'),
    /** Goes back to the screen that the Editor was opened from. */
    leaveEditor() {
      waiting = null;
      if (ref.isReady() && ref.getCurrentRoute().name === 'Editor') {
        ref.goBack();
      }
    },
  };
}
