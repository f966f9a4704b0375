import {Plugin, PluginKey} from 'prosemirror-state';

const key = new PluginKey('openedFile');

/** Holds the file that a state edits, and the document as it was last saved. */
export const openedFile = file =>
  new Plugin({
    key,
    state: {
      init: () => ({file, savedDoc: file.doc}),
      apply: (tr, value) =>
        tr.getMeta(key) ? {file, savedDoc: tr.getMeta(key)} : value,
    },
  });

export const fileOf = state => key.getState(state).file;

export const markSaved = (tr, doc) => tr.setMeta(key, doc);

// Untouched groups are the same objects, so this compares only what was edited.
export const hasChanges = state => !state.doc.eq(key.getState(state).savedDoc);
