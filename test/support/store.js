import {when} from 'mobx';
import Root from '../../src/stores/Root';
import {memoryDevice} from './memory_device';
import {connectPage} from './page';

function memoryNavigator() {
  const screens = ['Home'];
  function show(name) {
    const index = screens.indexOf(name);
    screens.splice(index < 0 ? screens.length : index, Infinity, name);
  }
  return {
    screens,
    show,
    showEditor: () => show('Editor'),
    leaveEditor: () => screens.at(-1) === 'Editor' && screens.pop(),
  };
}

/**
 * The app without its screens: a started Root store, and a page with no DOM, some of whose
 * `calls` a test may replace. To restart, pass `device: memoryDevice({disk})`.
 */
export async function startStore({
  device = memoryDevice(),
  calls,
  ...services
} = {}) {
  const navigator = memoryNavigator();
  const root = Root.create({}, {device, navigator, ...services});
  const session = connectPage(root.page, calls);
  await root.start();
  return {root, device, navigator, session};
}

/** Waits for a dialog, taps one of its buttons, and gives the dialog. */
export async function answer({dialogs}, label) {
  await when(() => Boolean(dialogs.current));
  const dialog = dialogs.current;
  dialogs.answer(dialog.choices.find(choice => choice.label === label).value);
  return dialog;
}

/** Lets work that nobody waits for, such as writing a record, run to its end. */
export const settle = () => new Promise(resolve => setImmediate(resolve));
