import {Mark} from 'prosemirror-model';
import {buildText} from '../../formats/document/build';
import {
  paragraphMarkProps,
  runPropsOf,
  withRunProps,
} from '../../formats/document/runs';
import {marks} from '../../formats/document/schema';
import {changeProps, withoutRevisions} from '../../formats/docx/props';
import {clearSelection, deleteAround} from '../transforms/delete_around';

/** The text whose look carries on at a place: that before a caret, or a range's first. */
function nearestText({$from, empty}) {
  const {children} = $from.parent;
  const split = empty ? $from.indexAfter() : $from.index();
  const before = children
    .slice(0, split)
    .reverse()
    .find(node => node.isText);
  const after = children.slice(split).find(node => node.isText);
  return empty ? (before ?? after) : (after ?? before);
}

/** The marks that text typed now would have. Takes a state or a transaction. */
export function typingMarks({selection, storedMarks}) {
  const {$from} = selection;
  const paragraph = $from.parent;
  if (storedMarks || !paragraph.isTextblock) {
    return storedMarks ?? Mark.none;
  }
  if (paragraph.attrs.placeholder !== null) {
    return withRunProps(Mark.none, paragraph.attrs.placeholder);
  }
  const text = nearestText(selection);
  const around = selection.empty
    ? $from.marks()
    : ($from.marksAcross(selection.$to) ?? Mark.none);
  const run = text && marks.run.isInSet(text.marks);
  const props = text
    ? runPropsOf(text.marks)
    : paragraphMarkProps(paragraph.attrs.props);
  return withRunProps(
    run ? run.addToSet(around) : marks.run.removeFromSet(around),
    changeProps('w:rPr', withoutRevisions(props), {'w:vanish': null}),
  );
}

/** Makes room for new content: deletes the selection, and a placeholder that it is in. */
export function makeRoom(tr) {
  const {$from} = clearSelection(tr).selection;
  if ($from.parent.isTextblock && $from.parent.attrs.placeholder !== null) {
    deleteAround(tr, $from.start(), $from.end());
    tr.setNodeAttribute($from.before(), 'placeholder', null);
  }
  return tr;
}

/** Puts inline nodes in place of the selection. `build` gets the marks for typed text. */
export function insertInline(tr, build) {
  const content = build(typingMarks(tr));
  return makeRoom(tr).insert(tr.selection.from, content).scrollIntoView();
}

export const typeText = (tr, text) =>
  insertInline(tr, markSet => buildText(text, markSet));
