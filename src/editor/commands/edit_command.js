import {closeHistory} from 'prosemirror-history';

/** A ProseMirror command from `edit(tr, state)`, which gives a transaction or declines. */
export const command = edit => (state, dispatch) => {
  const tr = edit(state.tr, state);
  if (tr) {
    dispatch?.(tr);
  }
  return Boolean(tr);
};

/** The same, for an edit that is one undo step however close typing comes before or after. */
export const undoStep = edit => (state, dispatch, view) => {
  const isDone = command(edit)(
    state,
    dispatch && (tr => dispatch(closeHistory(tr))),
  );
  view?.dispatch(closeHistory(view.state.tr));
  return isDone;
};
