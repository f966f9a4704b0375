import {COMMANDS} from '../commands';

export const editingCalls = session => ({
  runCommand(name, options) {
    const {view} = session;
    return COMMANDS[name](options)(view.state, view.dispatch, view);
  },
  focus: () => session.view.focus(),
  blur: () => session.view?.dom.blur(),
});
