import {chainCommands, selectAll} from 'prosemirror-commands';
import {keymap} from 'prosemirror-keymap';
import {TextSelection} from 'prosemirror-state';
import {commandsFor} from '../commands';
import {deleteBackward, deleteForward, pastMarkers} from '../commands/deleting';
import {command} from '../commands/edit_command';
import {splitParagraph} from '../commands/enter';
import {moveToCell} from '../commands/table_selection';
import {typeText} from '../commands/typing';
import {caretNear} from '../transforms/delete_around';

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

// The browser cannot reach an end of the document that is not drawn.
const moveToEnd = (direction, isSelecting) =>
  command(tr => {
    const {$head} = caretNear(
      tr.doc,
      direction > 0 ? tr.doc.content.size : 0,
      -direction,
    );
    return tr
      .setSelection(
        TextSelection.between(
          isSelecting ? tr.selection.$anchor : $head,
          $head,
        ),
      )
      .scrollIntoView();
  });

const SHORTCUTS = {
  'Mod-z': ['undo'],
  'Mod-y': ['redo'],
  'Mod-Shift-z': ['redo'],
  'Mod-b': ['bold'],
  'Mod-i': ['italic'],
  'Mod-u': ['underline'],
  'Mod-l': ['align', {alignment: 'start'}],
  'Mod-e': ['align', {alignment: 'center'}],
  'Mod-r': ['align', {alignment: 'end'}],
  'Mod-j': ['align', {alignment: 'justify'}],
  'Mod-m': ['indent'],
  'Mod-Shift-m': ['outdent'],
  'Mod-Alt-1': ['heading', {level: 1}],
  'Mod-Alt-2': ['heading', {level: 2}],
  'Mod-Alt-3': ['heading', {level: 3}],
  'Mod-Shift-l': ['list', {kind: 'bullet'}],
  'Mod-Enter': ['pageBreak'],
  'Ctrl-Space': ['clearFormatting'],
};

/** The keys of a hardware keyboard, as Word has them. */
export function keyboard(session) {
  const commands = commandsFor(session.file);
  // A shortcut that this format lacks is swallowed, or the browser would format by itself.
  const named = (name, options) => commands[name]?.(options) ?? (() => true);
  const inList =
    name =>
    (state, ...rest) =>
      Boolean(
        state.selection.$from.parent.isTextblock &&
        session.file.styles.listItem(state.selection.$from.parent.attrs),
      ) &&
      (state.selection.$from.parentOffset === 0 || !state.selection.empty) &&
      named(name)(state, ...rest);
  const askApp = name => () => {
    session.emit('shortcut', name);
    return true;
  };
  return keymap({
    ...Object.fromEntries(
      Object.entries(SHORTCUTS).map(([keys, call]) => [keys, named(...call)]),
    ),
    Enter: splitParagraph,
    'Shift-Enter': commands.lineBreak?.() ?? splitParagraph,
    Backspace: chainCommands(deleteBackward, skipMarkers(-1)),
    'Shift-Backspace': deleteBackward,
    'Mod-Backspace': deleteBackward,
    Delete: chainCommands(deleteForward, skipMarkers(1)),
    'Mod-Delete': deleteForward,
    ArrowLeft: skipMarkers(-1),
    ArrowRight: skipMarkers(1),
    'Shift-ArrowLeft': skipMarkers(-1),
    'Shift-ArrowRight': skipMarkers(1),
    'Mod-Home': moveToEnd(-1),
    'Mod-End': moveToEnd(1),
    'Mod-Shift-Home': moveToEnd(-1, true),
    'Mod-Shift-End': moveToEnd(1, true),
    Tab: chainCommands(
      moveToCell(1),
      inList('indent'),
      command(tr => typeText(tr, '\t')),
    ),
    'Shift-Tab': chainCommands(moveToCell(-1), inList('outdent')),
    'Mod-a': selectAll,
    'Mod-f': askApp('find'),
    'Mod-s': askApp('save'),
  });
}
