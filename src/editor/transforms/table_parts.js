import {Fragment} from 'prosemirror-model';
import {buildCell, freshCopy} from '../../formats/document/build';
import {isMarker} from '../../formats/document/chips';
import {nodes, withAttrs} from '../../formats/document/schema';
import {findAll} from '../../formats/document/walk';
import {changeProps, withoutRevisions} from '../../formats/docx/props';

export const withChildren = (node, children) =>
  node.copy(Fragment.fromArray(children));

export const inserted = (list, index, item) => [
  ...list.slice(0, index),
  item,
  ...list.slice(index),
];

export const withProps = (node, changes) =>
  withAttrs(node, {
    props: changeProps(
      node.type === nodes.row ? 'w:trPr' : 'w:tcPr',
      node.attrs.props,
      changes,
    ),
  });

export function emptyLike(cell, changes) {
  const paragraph = cell.children.find(block => block.isTextblock);
  const blocks = paragraph
    ? [
        withAttrs(freshCopy(paragraph), {
          wrapper: null,
          lock: null,
          placeholder: null,
        }),
      ]
    : [];
  return withProps(buildCell(blocks, withoutRevisions(cell.attrs.props)), {
    'w:cnfStyle': null,
    'w:hMerge': null,
    ...changes,
  });
}

/** A node with markers added to its first paragraph (`side` -1) or its last (1). */
function withMarkers(node, markers, side) {
  if (markers.length === 0 || node.isLeaf) {
    return node;
  }
  if (node.isTextblock) {
    return withChildren(
      node,
      side < 0
        ? [...markers, ...node.children]
        : [...node.children, ...markers],
    );
  }
  const index = side < 0 ? 0 : node.childCount - 1;
  return node.copy(
    node.content.replaceChild(
      index,
      withMarkers(node.child(index), markers, side),
    ),
  );
}

/** Rows or cells without one of them, whose markers pass to a neighbour. */
export function without(siblings, index) {
  const markers = findAll(siblings[index], isMarker);
  const heir = index > 0 ? index - 1 : 1;
  return siblings
    .map((node, at) =>
      at === heir ? withMarkers(node, markers, index - heir) : node,
    )
    .filter((_, at) => at !== index);
}
