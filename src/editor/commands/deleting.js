import {TextSelection} from 'prosemirror-state';
import {
  isChip,
  isLocked,
  isMarker,
  isSectionBreak,
} from '../../formats/document/chips';
import {
  caretNear,
  clearSelection,
  deleteAround,
} from '../transforms/delete_around';
import {reasonFor, refuse} from '../transforms/guard';
import {command} from './edit_command';

const nodeBeside = ($pos, direction) =>
  direction < 0 ? $pos.nodeBefore : $pos.nodeAfter;

/** The position beyond any markers next to this one. To the user they are one place. */
export function pastMarkers($pos, direction) {
  return isMarker(nodeBeside($pos, direction))
    ? pastMarkers($pos.doc.resolve($pos.pos + direction), direction)
    : $pos;
}

/** The block before or after a position's paragraph, and its near edge, across groups. */
export function blockBeside($pos, direction) {
  const edge = direction < 0 ? $pos.before() : $pos.after();
  const node = nodeBeside($pos.doc.resolve(edge), direction);
  const group =
    !node && $pos.depth === 2 && $pos.doc.maybeChild($pos.index(0) + direction);
  return group
    ? {
        node: direction < 0 ? group.lastChild : group.firstChild,
        edge: edge + 2 * direction,
      }
    : {node, edge};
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
  if (node.isTextblock && !obstacle) {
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

/** Backspace or Delete. Within text it declines, so that the browser takes a whole grapheme. */
const deleteToward = direction =>
  command((tr, state) => {
    const {empty, $from} = tr.selection;
    if (!empty) {
      return clearSelection(tr).scrollIntoView();
    }
    const $pos = pastMarkers($from, direction);
    const node = nodeBeside($pos, direction);
    if (!$pos.parent.isTextblock || node?.isText) {
      return null;
    }
    if (!node) {
      return joinWithNeighbour(state, $pos, direction).scrollIntoView();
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
