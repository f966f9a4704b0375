import {Fragment} from 'prosemirror-model';
import {changeTo} from './difference';

function mapWithin(node, from, to, change) {
  if (node.isTextblock) {
    return node.attrs.lock
      ? node
      : change(node, Math.max(from, 0), Math.min(to, node.content.size));
  }
  let start = 0;
  const children = node.children.map(child => {
    const inside = start + 1;
    start += child.nodeSize;
    return child.isLeaf || start <= from || inside > to
      ? child
      : mapWithin(child, from - inside, to - inside, change);
  });
  return node.copy(Fragment.fromArray(children));
}

/**
 * Replaces each unlocked paragraph in a range by `change(paragraph, from, to)`, where
 * the offsets are the range's share of it. Sizes must not change. However many
 * paragraphs there are, it is one step.
 */
export function mapParagraphs(tr, {from, to}, change) {
  const {selection, storedMarks} = tr;
  changeTo(tr, mapWithin(tr.doc, from, to, change));
  return tr
    .setSelection(selection.getBookmark().resolve(tr.doc))
    .setStoredMarks(storedMarks);
}

/** A paragraph with each inline node between two offsets passed through `change`. */
export const mapInlines = (paragraph, from, to, change) =>
  paragraph.copy(
    Fragment.fromArray([
      ...paragraph.content.cut(0, from).content,
      ...paragraph.content.cut(from, to).content.map(change),
      ...paragraph.content.cut(to).content,
    ]),
  );
