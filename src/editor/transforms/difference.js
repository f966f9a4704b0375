import {ReplaceStep} from 'prosemirror-transform';

/** Where two documents differ, or null. It costs only as much as the difference. */
export function changedRange(before, after) {
  const from =
    before === after ? null : before.content.findDiffStart(after.content);
  if (from === null) {
    return null;
  }
  const {a, b} = before.content.findDiffEnd(after.content);
  const overlap = Math.max(0, from - Math.min(a, b));
  return {from, toBefore: a + overlap, toAfter: b + overlap};
}

/** Makes the transaction's document `doc`, in the smallest single step. */
export function changeTo(tr, doc) {
  const range = changedRange(tr.doc, doc);
  return range
    ? tr.step(
        new ReplaceStep(
          range.from,
          range.toBefore,
          doc.slice(range.from, range.toAfter),
        ),
      )
    : tr;
}
