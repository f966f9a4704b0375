import {TextSelection} from 'prosemirror-state';

export const nodeBeside = ($pos, direction) =>
  direction < 0 ? $pos.nodeBefore : $pos.nodeAfter;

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

/** The selection with both ends in paragraphs, which Select all's are not. */
export const selectedText = ({selection}) =>
  selection instanceof TextSelection
    ? selection
    : TextSelection.between(selection.$from, selection.$to);
