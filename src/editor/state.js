import {history} from 'prosemirror-history';
import {EditorState} from 'prosemirror-state';
import {openedFile} from './plugins/opened_file';
import {tidy} from './plugins/tidy';

/** The editing state for a file. It needs no DOM until `plugins` bring one. */
export const createState = (file, plugins = []) =>
  EditorState.create({
    doc: file.doc,
    plugins: [openedFile(file), history({depth: Infinity}), tidy(), ...plugins],
  });
