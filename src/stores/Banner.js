import {store} from './store';

const INFO_MS = 6000;

/** The one message on screen that asks for no decision. */
export default store('Banner')
  .volatile(() => ({current: null, timer: null}))
  .views(self => ({
    /** Only plain information goes away by itself. */
    get is_passing() {
      return self.current?.tone === 'info' && !self.current.actions;
    },
  }))
  .actions(self => ({
    /** `tone` is 'info', 'warning' or 'error'. */
    show({title, message, tone = 'info', actions}) {
      self.dismiss();
      self.current = {title, message, tone, actions};
      if (self.is_passing) {
        self.timer = setTimeout(self.dismiss, INFO_MS);
      }
    },

    dismiss() {
      clearTimeout(self.timer);
      self.current = null;
    },
  }));
