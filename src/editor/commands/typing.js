import {Mark} from 'prosemirror-model';
import {buildText} from '../../formats/document/build';
import {
  paragraphMarkProps,
  runPropsOf,
  withRunProps,
} from '../../formats/document/runs';
import {marks} from '../../formats/document/schema';
import {changeProps, withoutRevisions} from '../../formats/docx/props';
import {runChanges} from '../../formats/docx/run_format';
import {makeRoom} from '../transforms/delete_around';
import {isPlaceholder} from '../transforms/placeholders';
import {selectedText} from '../transforms/positions';

export const NO_LINK_FORMAT = {style: null, color: null, underline: null};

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
export function typingMarks(state) {
  if (state.storedMarks) {
    return state.storedMarks;
  }
  const selection = selectedText(state);
  const {$from} = selection;
  const paragraph = $from.parent;
  if (isPlaceholder(paragraph)) {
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
  const leavesLink =
    text && marks.link.isInSet(text.marks) && !marks.link.isInSet(around);
  return withRunProps(
    run ? run.addToSet(around) : marks.run.removeFromSet(around),
    changeProps('w:rPr', withoutRevisions(props), {
      'w:vanish': null,
      ...(leavesLink && runChanges(NO_LINK_FORMAT)),
    }),
  );
}

/** Puts inline nodes in place of the selection. `build` gets the marks for typed text. */
export function insertInline(tr, build) {
  const content = build(typingMarks(tr));
  return makeRoom(tr).insert(tr.selection.from, content).scrollIntoView();
}

export const typeText = (tr, text) =>
  insertInline(tr, markSet => buildText(text, markSet));
