import {redo, undo} from 'prosemirror-history';
import {toggleFormat} from './run_format';

/** What the toolbar can run. Each takes the app's options and gives a ProseMirror command. */
export const COMMANDS = {
  undo: () => undo,
  redo: () => redo,
  bold: () => toggleFormat('bold'),
  italic: () => toggleFormat('italic'),
};
