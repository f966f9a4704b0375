import {store} from './store';

export const CANCEL = {label: 'Cancel', kind: 'plain'};

/** Questions for the user, shown one at a time. */
export default store('Dialogs')
  .volatile(() => ({waiting: [], open_sheets: 0}))
  .views(self => ({
    get current() {
      return self.waiting[0];
    },
  }))
  .actions(self => ({
    /**
     * Takes `{title, message, choices: [{label, value, kind}]}`, where `kind` is a Button's.
     * Resolves to the chosen value, or to undefined if the dialog is dismissed.
     */
    ask: question =>
      new Promise(resolve => {
        self.waiting = [...self.waiting, {...question, resolve}];
      }),

    /** Resolves to true if the user taps `verb`, and not Cancel. */
    confirm: ({verb, kind = 'danger', ...words}) =>
      self.ask({...words, choices: [{label: verb, value: true, kind}, CANCEL]}),

    /** A sheet covers the whole app, so while one is open it shows the question itself. */
    countSheet(change) {
      self.open_sheets += change;
    },

    dismissAll() {
      self.waiting.forEach(() => self.answer());
    },

    answer(value) {
      self.current?.resolve(value);
      self.waiting = self.waiting.slice(1);
    },
  }));
