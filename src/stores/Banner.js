import {store} from './store';

const INFO_MS = 6000;

/** The one message on screen that asks for no decision. */
export default store('Banner')
  .volatile(() => ({current: null, timer: null}))
  .actions(self => ({
    /** Takes a Banner's props. Unless told otherwise, only plain information goes away by itself. */
    show({
      tone = 'info',
      actions,
      isPassing = tone === 'info' && !actions,
      ...words
    }) {
      self.dismiss();
      self.current = {...words, tone, actions, isPassing};
      if (isPassing) {
        self.timer = setTimeout(self.dismiss, INFO_MS);
      }
    },

    showFailure: (title, {message}) =>
      self.show({tone: 'error', title, message}),

    dismiss() {
      clearTimeout(self.timer);
      self.current = null;
    },
  }));
