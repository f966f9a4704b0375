import {Fragment, Slice} from 'prosemirror-model';
import {TextSelection} from 'prosemirror-state';
import {StepMap} from 'prosemirror-transform';
import {visibleText} from '../../formats/document/visible_text';
import {paragraphsIn} from '../../formats/document/walk';
import {inlinesOf} from '../../formats/text/inlines';
import {selectedText} from '../transforms/positions';

/** A line's `text`, where it starts, and the selection's share of it as offsets. */
const lineOf = (node, start, {from, to}) => ({
  node,
  start,
  text: visibleText(node),
  from: Math.max(from - start, 0),
  to: Math.min(to - start, node.content.size),
});

export function firstLine(state) {
  const selection = selectedText(state);
  return lineOf(selection.$from.parent, selection.$from.start(), selection);
}

/** The caret's line, or those lines of a selection in which it has some words. */
export function selectedLines(state) {
  const selection = selectedText(state);
  const lines = paragraphsIn(state.doc, selection.from, selection.to)
    .map(({node, pos}) => lineOf(node, pos + 1, selection))
    .filter(({text, from, to}) => text.slice(from, to).trim());
  return lines.length > 0 ? lines : [firstLine(state)];
}

const edited = (text, edits) =>
  edits.reduceRight(
    (result, {from, to = from, insert = ''}) =>
      result.slice(0, from) + insert + result.slice(to),
    text,
  );

const withTexts = (fragment, texts) =>
  Fragment.fromArray(
    fragment.content.map(node => {
      if (texts.has(node)) {
        return node.copy(Fragment.fromArray(inlinesOf(texts.get(node))));
      }
      return node.isTextblock
        ? node
        : node.copy(withTexts(node.content, texts));
    }),
  );

/**
 * Makes the `{from, to, insert}` edits that `editsOf(line, index)` gives for each
 * selected line. However many there are, it is one step, and the same words stay selected.
 */
export function editLines(tr, editsOf) {
  const {from, to, $from, $to} = selectedText(tr);
  const texts = new Map();
  const moves = new StepMap(
    selectedLines(tr).flatMap((line, index) => {
      const edits = editsOf(line, index);
      texts.set(line.node, edited(line.text, edits));
      return edits.flatMap(edit => [
        line.start + edit.from,
        (edit.to ?? edit.from) - edit.from,
        edit.insert?.length ?? 0,
      ]);
    }),
  );
  const range = [$from.before(), $to.after()];
  const {content, openStart, openEnd} = tr.doc.slice(...range);
  tr.replace(
    ...range,
    new Slice(withTexts(content, texts), openStart, openEnd),
  );
  const start = moves.map(from);
  return tr.setSelection(
    TextSelection.create(tr.doc, start, Math.max(start, moves.map(to, -1))),
  );
}

export const placeCaret = (tr, pos) =>
  tr.setSelection(TextSelection.create(tr.doc, pos));
