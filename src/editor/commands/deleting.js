import {TextSelection} from 'prosemirror-state';
import {
  isChip,
  isLocked,
  isMarker,
  isSectionBreak,
} from '../../formats/document/chips';
import {fileOf} from '../plugins/opened_file';
import {
  caretNear,
  clearSelection,
  deleteAround,
} from '../transforms/delete_around';
import {reasonFor, refuse} from '../transforms/guard';
import {isPlaceholder} from '../transforms/placeholders';
import {blockBeside, nodeBeside} from '../transforms/positions';
import {command} from './edit_command';
import {outOfList} from './lists';
import {changeParagraphs} from './paragraph_format';

/** The position beyond any markers next to this one. To the user they are one place. */
export function pastMarkers($pos, direction) {
  return isMarker(nodeBeside($pos, direction))
    ? pastMarkers($pos.doc.resolve($pos.pos + direction), direction)
    : $pos;
}

/** An empty paragraph may go, unless Word needs it after a table or a cell needs it last. */
function canRemove($pos) {
  const before = blockBeside($pos, -1).node;
  const after = blockBeside($pos, 1).node;
  return (
    $pos.parent.content.size === 0 &&
    (after?.isTextblock ||
      before?.isTextblock ||
      (!before && after && !after.isLeaf))
  );
}

function joinWithNeighbour(state, $pos, direction) {
  const {tr} = state;
  const {node, edge} = blockBeside($pos, direction);
  if (!node) {
    return tr;
  }
  const first = direction < 0 ? node : $pos.parent;
  const obstacle =
    [node, $pos.parent].find(isLocked) ??
    [first.lastChild].find(isSectionBreak);
  if (node.isTextblock && !obstacle && !isPlaceholder(node)) {
    const [from, to] = [$pos.pos, edge + direction].sort((a, b) => a - b);
    return deleteAround(tr, from, to);
  }
  if (canRemove($pos)) {
    tr.deleteRange($pos.before(), $pos.after());
    return tr.setSelection(caretNear(tr.doc, tr.mapping.map(edge), direction));
  }
  return obstacle
    ? refuse(state, reasonFor(obstacle))
    : tr.setSelection(caretNear(tr.doc, edge, direction));
}

/** As in Word, Backspace at the start of a list item takes its bullet or number first. */
function removeLabel(state) {
  const {styles} = fileOf(state);
  const {attrs} = state.selection.$from.parent;
  return (
    !attrs.lock &&
    styles.listItem(attrs) &&
    !styles.headingLevel(attrs.props) &&
    changeParagraphs(state.tr, item => outOfList(item, styles))
  );
}

/** Backspace or Delete. Within text it declines, so that the browser takes a whole grapheme. */
const deleteToward = direction =>
  command((tr, state) => {
    if (clearSelection(tr).selectionSet) {
      return tr.scrollIntoView();
    }
    const $pos = pastMarkers(tr.selection.$from, direction);
    const node = nodeBeside($pos, direction);
    if (!$pos.parent.isTextblock || node?.isText) {
      return null;
    }
    if (!node) {
      return (
        (direction < 0 && removeLabel(state)) ||
        joinWithNeighbour(state, $pos, direction).scrollIntoView()
      );
    }
    const beyond = $pos.pos + direction;
    return isChip(node)
      ? refuse(state, reasonFor(node)).setSelection(
          TextSelection.create(tr.doc, beyond),
        )
      : tr.delete(Math.min($pos.pos, beyond), Math.max($pos.pos, beyond));
  });

export const deleteBackward = deleteToward(-1);
export const deleteForward = deleteToward(1);
