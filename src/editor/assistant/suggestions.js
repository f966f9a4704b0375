import groupBy from 'lodash-es/groupBy';
import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import {xmlSafe} from '../../formats/xml/write_xml';
import {undoStep} from '../commands/edit_command';
import {fileOf} from '../plugins/opened_file';
import {paragraphsById} from './read_paragraphs';
import {oneLine, readable} from './readable';
import {editedContent, editsFor} from './reword';
import {occurrences} from './word_edits';

/**
 * Where a suggestion's `original` starts in a paragraph's text, if it is still there.
 * A rewrite, which gives no reason, is of the whole text. A correction that is listed
 * several times is of each place in turn.
 */
function startOf({original, reason}, text, timesListed) {
  if (reason === undefined) {
    return oneLine(original) === text ? 0 : undefined;
  }
  return occurrences(text, oneLine(original))[timesListed];
}

/** Each suggestion with its paragraph and the `edits` it makes there, or with its `problem`. */
function plan(state, suggestions) {
  const byId = paragraphsById(state.doc);
  const read = memoize(node => readable(node, fileOf(state)));
  const listed = new Map();
  return suggestions.map(suggestion => {
    const {paragraphId, original} = suggestion;
    const key = `${paragraphId} ${original}`;
    listed.set(key, (listed.get(key) ?? -1) + 1);
    const found = byId.get(paragraphId);
    const paragraph = found && {...found, ...read(found.node)};
    const from = found && startOf(suggestion, paragraph.text, listed.get(key));
    if (from === undefined) {
      return {...suggestion, problem: 'changed'};
    }
    const range = {from, to: from + original.length};
    const replacement = xmlSafe(oneLine(suggestion.replacement));
    const edits = editsFor(paragraph, range, replacement);
    return paragraph.isEditable && edits.length > 0
      ? {...suggestion, paragraph, range, edits}
      : {...suggestion, problem: 'locked'};
  });
}

/** A range of text before and after edits, as parts of which every second one differs. */
function compare(text, range, edits) {
  const [before, after] = [[], []];
  let last = range.from;
  for (const edit of edits) {
    const same = text.slice(last, edit.from);
    before.push(same, text.slice(edit.from, edit.to));
    after.push(same, edit.text);
    last = edit.to;
  }
  const rest = text.slice(last, range.to);
  return {before: [...before, rest], after: [...after, rest]};
}

const WORDS_AROUND = 5;

function contextOf(text, {from, to}) {
  const lead = text.slice(0, from).trimStart().split(' ');
  const tail = text.slice(to).trimEnd().split(' ');
  const more = words => (words.length > WORDS_AROUND ? '…' : '');
  return {
    lead: more(lead) + lead.slice(-WORDS_AROUND).join(' '),
    tail: tail.slice(0, WORDS_AROUND).join(' ') + more(tail),
  };
}

/** Exactly what applying each suggestion would do to the document as it is now. */
export const previewSuggestions = (state, suggestions) =>
  plan(state, suggestions).map(
    ({problem, original, replacement, paragraph, range, edits}) =>
      problem
        ? {problem, before: [original], after: [replacement]}
        : {
            ...compare(paragraph.text, range, edits),
            ...contextOf(paragraph.text, range),
          },
  );

/** In order, and without any that falls on the same words as an earlier one. */
function withoutClashes(edits) {
  const kept = [];
  for (const edit of sortBy(edits, ['from', 'to'])) {
    const last = kept.at(-1);
    if (!last || (edit.from >= last.to && edit.to > last.from)) {
      kept.push(edit);
    }
  }
  return kept;
}

/** Applies the accepted suggestions as one undo step, and gives how many there were. */
export function applySuggestions(view, suggestions) {
  const chosen = plan(view.state, suggestions).filter(
    ({accepted, problem}) => accepted && !problem,
  );
  const lastFirst = sortBy(
    groupBy(chosen, 'paragraphId'),
    ([{paragraph}]) => -paragraph.pos,
  );
  undoStep(tr => {
    for (const plans of lastFirst) {
      const {node, pos, pieces} = plans[0].paragraph;
      const edits = withoutClashes(plans.flatMap(planned => planned.edits));
      const content = editedContent(node, pieces, edits);
      tr.replaceWith(pos + 1, pos + node.nodeSize - 1, content);
    }
    return tr;
  })(view.state, view.dispatch, view);
  return chosen.length;
}
