import {Plugin, TextSelection} from 'prosemirror-state';
import {commandsFor} from '../commands';
import {deleteBackward, deleteForward} from '../commands/deleting';
import {command} from '../commands/edit_command';
import {splitParagraph} from '../commands/enter';
import {insertLines} from '../commands/insert_blocks';
import {typeText, typingMarks} from '../commands/typing';
import {clearSelection} from '../transforms/delete_around';
import {pastPlaceholder} from '../transforms/placeholders';

function handleTextInput(view, from, to, text, asTyped) {
  const {tr, selection, storedMarks} = view.state;
  if (from !== selection.from || to !== selection.to) {
    tr.setSelection(TextSelection.create(tr.doc, from, to)).setStoredMarks(
      storedMarks,
    );
  }
  typeText(tr, text);
  // Autocorrect changes text behind the caret, so the caret goes where the browser has it.
  const typed =
    selection.$from.sameParent(selection.$to) &&
    selection.$from.parent.isTextblock &&
    asTyped();
  if (typed && typed.doc.nodeSize === tr.doc.nodeSize) {
    tr.setSelection(typed.selection.getBookmark().resolve(tr.doc));
    tr.setMeta('composition', typed.getMeta('composition'));
  }
  view.dispatch(tr);
  return true;
}

/**
 * A composition must begin where there is nothing left to replace, or it would be cut short.
 * Chrome also cuts it short if the selection's start moves, so it goes before a picture.
 */
function compositionstart({state, dispatch}) {
  const {tr, selection} = state;
  if (selection.node) {
    tr.setSelection(new TextSelection(selection.$from));
  }
  if (clearSelection(tr).selectionSet) {
    dispatch(tr.setStoredMarks(typingMarks(state)));
  }
}

/** For the same reason, a tap in a placeholder goes to its start. Arrow keys, which scroll, pass through. */
function toPlaceholderStart([first], _before, state) {
  const {$from, to, empty} = state.selection;
  const start = pastPlaceholder($from, -1);
  return first.selectionSet && !first.scrolledIntoView && start < $from.pos
    ? state.tr.setSelection(
        TextSelection.create(state.doc, start, empty ? start : to),
      )
    : null;
}

/** Typing as a phone's keyboard does it: by composition and input events, often with no key. */
export function textInput({file}) {
  const commands = commandsFor(file);
  const byInputType = {
    insertParagraph: splitParagraph,
    insertLineBreak: commands.lineBreak?.() ?? splitParagraph,
    deleteContentBackward: deleteBackward,
    deleteContentForward: deleteForward,
    historyUndo: commands.undo?.(),
    historyRedo: commands.redo?.(),
    formatBold: commands.bold?.(),
    formatItalic: commands.italic?.(),
    formatUnderline: commands.underline?.(),
  };
  let isEnterDown = false;

  function commandFor({inputType, data}, {$from, $to}) {
    const spansBlocks = !$from.sameParent($to) || !$from.parent.isTextblock;
    if (
      inputType === 'insertText' &&
      data &&
      (spansBlocks || data.includes('\n'))
    ) {
      return command(tr => insertLines(tr, data));
    }
    // After an Enter key, ProseMirror waits for the browser's own split and then calls ours.
    return (
      !(inputType === 'insertParagraph' && isEnterDown) &&
      byInputType[inputType]
    );
  }

  function beforeinput(view, event) {
    const run =
      event.cancelable &&
      !event.isComposing &&
      commandFor(event, view.state.selection);
    const isHandled = run && run(view.state, view.dispatch, view);
    isEnterDown = false;
    if (isHandled || /^(format|history)/.test(event.inputType)) {
      event.preventDefault();
    }
  }

  const trackEnter = (_, {type, key}) => {
    isEnterDown = type === 'keydown' && key === 'Enter';
  };

  return new Plugin({
    appendTransaction: toPlaceholderStart,
    props: {
      handleTextInput,
      handleDOMEvents: {
        beforeinput,
        compositionstart,
        keydown: trackEnter,
        keyup: trackEnter,
      },
    },
  });
}
