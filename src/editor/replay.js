import {closeHistory, redo, undo} from 'prosemirror-history';
import {TextSelection} from 'prosemirror-state';
import {Step} from 'prosemirror-transform';
import {FileError} from '../formats/file_error';
import {markSaved} from './plugins/opened_file';
import {createState} from './state';

function parsed(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** A write that failed leaves half a line, and its retry repeats whole ones. */
function entriesOf(text) {
  const entries = [];
  for (const entry of text.split('\n').filter(Boolean).map(parsed)) {
    if (entry?.number === entries.length + 1) {
      entries.push(entry);
    }
  }
  return entries;
}

class Player {
  /** The transaction that began the undo step in progress. */
  first = null;

  constructor(file) {
    const state = createState(file);
    // What plugins appended is in the journal, and must not be appended again.
    const plugins = state.plugins.filter(({spec}) => !spec.appendTransaction);
    this.state = state.reconfigure({plugins});
  }

  apply(tr) {
    this.state = this.state.apply(tr);
  }

  begin = tr => this.apply((this.first = tr));

  withSteps(steps) {
    const {tr, schema} = this.state;
    steps.forEach(json => tr.step(Step.fromJSON(schema, json)));
    return tr;
  }

  play({kind, steps, selection}) {
    if (kind === 'start') {
      const ends = selection.map(pos => this.state.doc.resolve(pos));
      this.apply(this.state.tr.setSelection(TextSelection.between(...ends)));
      this.begin(closeHistory(this.withSteps(steps)));
    } else if (kind === 'more') {
      this.apply(
        this.withSteps(steps).setMeta('appendedTransaction', this.first),
      );
    } else if (kind === 'aside') {
      this.apply(this.withSteps(steps).setMeta('addToHistory', false));
    } else {
      (kind === 'undo' ? undo : redo)(this.state, this.begin);
    }
  }

  markSaved(doc) {
    this.apply(markSaved(this.state.tr, doc));
  }
}

/**
 * Gives `{state, count}`: a file after the edits in a journal, and how many those were.
 * The user's own file holds the first `savedEdits` of them, or with null, something else.
 */
export function replay(file, text, savedEdits) {
  const player = new Player(file);
  const entries = entriesOf(text);
  player.markSaved(savedEdits === 0 ? file.doc : null);
  try {
    for (const entry of entries) {
      player.play(entry);
      if (entry.number === savedEdits) {
        player.markSaved(player.state.doc);
      }
    }
  } catch (cause) {
    throw new FileError('bad-journal', {message: cause.message, cause});
  }
  player.apply(closeHistory(player.state.tr));
  return {state: player.state, count: entries.length};
}
