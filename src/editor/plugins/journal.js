import {isHistoryTransaction, redoDepth, undoDepth} from 'prosemirror-history';
import {Plugin, PluginKey} from 'prosemirror-state';

const key = new PluginKey('journal');

/** What a transaction did, and what the undo history made of it. */
function describe(tr, before, after) {
  if (isHistoryTransaction(tr)) {
    return {kind: redoDepth(after) < redoDepth(before) ? 'redo' : 'undo'};
  }
  const {steps} = tr;
  const cause = tr.getMeta('appendedTransaction');
  if ([tr, cause].some(each => each?.getMeta('addToHistory') === false)) {
    return {kind: 'aside', steps};
  }
  const {anchor, head} = before.selection;
  return undoDepth(after) > undoDepth(before)
    ? {kind: 'start', steps, selection: [anchor, head]}
    : {kind: 'more', steps};
}

function linesBetween(older, newest) {
  let lines = '';
  for (let link = newest; link !== older; link = link.previous) {
    // The break comes first, so that a line cut short spoils no other.
    lines = `\n${JSON.stringify({number: link.count, ...link.change})}${lines}`;
  }
  return lines;
}

/**
 * Reports each change as a numbered line of JSON, from which `replay` builds the same
 * document and undo history. `count` is how many there have been already.
 */
export const journal = (count, report) =>
  new Plugin({
    key,
    // A chain, so that only states that reach the screen are reported.
    state: {
      init: () => ({count}),
      apply: (tr, previous, before, after) =>
        tr.docChanged
          ? {
              count: previous.count + 1,
              change: describe(tr, before, after),
              previous,
            }
          : previous,
    },
    view(view) {
      let reported = key.getState(view.state);
      return {
        update({state}) {
          const newest = key.getState(state);
          if (newest !== reported) {
            report({
              lines: linesBetween(reported, newest),
              count: newest.count,
            });
            reported = Object.assign(newest, {previous: null});
          }
        },
      };
    },
  });

export const editCount = state => key.getState(state).count;
