import {Plugin, PluginKey} from 'prosemirror-state';

const key = new PluginKey('openedFile');

/** Holds the file that a state edits, and the document as it was last saved, if that is known. */
export const openedFile = file =>
  new Plugin({
    key,
    state: {
      init: () => ({file, savedDoc: file.doc}),
      apply: (tr, value) =>
        tr.getMeta(key) ? {file, ...tr.getMeta(key)} : value,
    },
  });

export const fileOf = state => key.getState(state).file;

export const markSaved = (tr, savedDoc) => tr.setMeta(key, {savedDoc});

// Untouched groups are the same objects, so this compares only what was edited.
export function hasChanges(state) {
  const {savedDoc} = key.getState(state);
  return !savedDoc || !state.doc.eq(savedDoc);
}
