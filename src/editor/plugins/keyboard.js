import {chainCommands, selectAll} from 'prosemirror-commands';
import {keydownHandler} from 'prosemirror-keymap';
import {Plugin, TextSelection} from 'prosemirror-state';
import {COMMANDS} from '../commands';
import {deleteBackward, deleteForward, pastMarkers} from '../commands/deleting';
import {splitParagraph} from '../commands/enter';
import {typeText} from '../commands/typing';

/** Steps over markers, and then lets the key do its usual work. */
const skipMarkers = direction => (state, dispatch) => {
  const {$head, $anchor, empty} = state.selection;
  const $past = pastMarkers($head, direction);
  if ($past !== $head) {
    dispatch(
      state.tr.setSelection(new TextSelection(empty ? $past : $anchor, $past)),
    );
  }
  return false;
};

const KEYS = {
  Enter: splitParagraph,
  Backspace: chainCommands(deleteBackward, skipMarkers(-1)),
  Delete: chainCommands(deleteForward, skipMarkers(1)),
  ArrowLeft: skipMarkers(-1),
  ArrowRight: skipMarkers(1),
  'Mod-a': selectAll,
  'Mod-z': COMMANDS.undo(),
  'Mod-y': COMMANDS.redo(),
  'Mod-Shift-z': COMMANDS.redo(),
  'Mod-b': COMMANDS.bold(),
  'Mod-i': COMMANDS.italic(),
};

function handleTextInput(view, from, to, text) {
  const {tr, selection, storedMarks} = view.state;
  if (from !== selection.from || to !== selection.to) {
    tr.setSelection(TextSelection.create(tr.doc, from, to)).setStoredMarks(
      storedMarks,
    );
  }
  view.dispatch(typeText(tr, text));
  return true;
}

export const keyboard = () =>
  new Plugin({props: {handleKeyDown: keydownHandler(KEYS), handleTextInput}});
