import {Fragment, Slice} from 'prosemirror-model';
import {ReplaceAroundStep, ReplaceStep} from 'prosemirror-transform';
import {isKept, isLocked} from '../../formats/document/chips';
import {deleteAround} from './delete_around';
import {changedRange} from './difference';

function keptIn(doc, from, to) {
  const kept = [];
  doc.nodesBetween(from, to, node => {
    if (isKept(node)) {
      kept.push(node);
    }
  });
  return kept;
}

const isSame = (before, after) =>
  before.isLeaf
    ? before.attrs.sourceXmlRef[0] === after?.attrs.sourceXmlRef?.[0]
    : Boolean(after?.eq(before));

/** The first chip, marker or locked paragraph that `tr` drops, moves, changes or repeats. */
function firstHarmed(tr) {
  const range = changedRange(tr.before, tr.doc);
  if (!range) {
    return null;
  }
  const before = keptIn(tr.before, range.from, range.toBefore);
  const after = keptIn(tr.doc, range.from, range.toAfter);
  return (
    before.find((node, index) => !isSame(node, after[index])) ??
    after[before.length]
  );
}

const withoutKept = fragment =>
  Fragment.fromArray(
    fragment.content
      .filter(node => !(node.isLeaf && isKept(node)))
      .map(node => (node.isLeaf ? node : node.copy(withoutKept(node.content)))),
  );

/** The same replacement, made around what must be kept. */
function redoAround(state, {from, to, gapFrom = to, slice}) {
  const tr = deleteAround(state.tr, from, gapFrom);
  const content = withoutKept(slice.content);
  return content.size > 0 && gapFrom === to
    ? tr.replaceSelection(new Slice(content, slice.openStart, slice.openEnd))
    : tr;
}

const REFUSAL = 'refusal';

/** A transaction that changes nothing, and has the app explain why. */
export const refuse = (state, reason) => state.tr.setMeta(REFUSAL, reason);

export const refusalOf = tr => tr.getMeta(REFUSAL);

export const reasonFor = ({attrs}) => attrs.lock ?? attrs.kind ?? 'unknown';

/**
 * Every edit passes here, since a phone's keyboard changes the page without key events.
 * Gives the transaction itself, or one that leaves chips, markers and locked text alone.
 */
export function guard(state, tr) {
  const harmed = tr.docChanged && firstHarmed(tr);
  if (!harmed) {
    return tr;
  }
  const [step] = tr.steps;
  const isReplacement =
    step instanceof ReplaceStep || step instanceof ReplaceAroundStep;
  const redone =
    isReplacement && tr.getMeta('uiEvent') && redoAround(state, step);
  if (redone?.docChanged && !firstHarmed(redone)) {
    return redone.scrollIntoView();
  }
  return isLocked(harmed) ? refuse(state, reasonFor(harmed)) : state.tr;
}
