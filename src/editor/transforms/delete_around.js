import {Fragment} from 'prosemirror-model';
import {Selection, TextSelection} from 'prosemirror-state';
import {buildParagraph} from '../../formats/document/build';
import {
  isKept,
  isLocked,
  isMarker,
  isSectionBreak,
} from '../../formats/document/chips';
import {nodes, withAttrs} from '../../formats/document/schema';
import {findAll} from '../../formats/document/walk';
import {changeTo} from './difference';
import {isPlaceholder, pastPlaceholder} from './placeholders';

/** Gathers what is left of some blocks, and joins the paragraphs among them. */
class Remains {
  blocks = [];
  joined = null;
  inlines = [];

  join(paragraph, inlines) {
    this.joined ??= paragraph;
    this.inlines.push(...inlines);
  }

  wouldLeaveControl({attrs: {wrapper}}) {
    return wrapper && this.joined && this.joined.attrs.wrapper !== wrapper;
  }

  endParagraph() {
    if (this.joined || this.inlines.length > 0) {
      const paragraph = this.joined ?? buildParagraph();
      this.blocks.push(paragraph.copy(Fragment.fromArray(this.inlines)));
    }
    this.joined = null;
    this.inlines = [];
  }

  keep(block) {
    this.endParagraph();
    this.blocks.push(block);
  }
}

function eachOverlap(children, from, to, visit) {
  let start = 0;
  for (const child of children) {
    const end = start + child.nodeSize;
    visit(
      child,
      start < to && end > from && [from - start - 1, to - start - 1],
    );
    start = end;
  }
}

const inlinesLeft = ({content}, from, to) => [
  ...content.cut(0, from).content,
  ...content.cut(from, to).content.filter(isKept),
  ...content.cut(to).content,
];

/** A table, row or cell with its shape intact and its content in the range deleted. */
function emptied(node, from, to) {
  if (node.type === nodes.cell) {
    return node.copy(
      Fragment.fromArray(blocksLeft(node.children, from, to, node.lastChild)),
    );
  }
  const children = [];
  eachOverlap(node.children, from, to, (child, range) =>
    children.push(range ? emptied(child, ...range) : child),
  );
  return node.copy(Fragment.fromArray(children));
}

function blocksLeft(blocks, from, to, lastOfCell) {
  const remains = new Remains();
  eachOverlap(blocks, from, to, (block, range) => {
    const [start, end] = range || [];
    const {size} = block.content;
    if (!range || isLocked(block)) {
      remains.keep(block);
    } else if (block.isTextblock) {
      // Word requires a paragraph at the end of a cell, so a control there cannot be left empty.
      if (block === lastOfCell && remains.wouldLeaveControl(block)) {
        remains.endParagraph();
      }
      // As in Word, a paragraph that is deleted whole does not pass its look to the next.
      if (remains.inlines.every(isMarker) && start < 0 && end < size) {
        remains.joined = null;
      }
      remains.join(
        withAttrs(block, {placeholder: null}),
        inlinesLeft(block, Math.max(start, 0), Math.min(end, size)),
      );
      if (isSectionBreak(block.lastChild)) {
        remains.endParagraph();
      }
    } else if (
      start < 0 &&
      end > size &&
      findAll(block, isLocked).length === 0
    ) {
      remains.join(null, findAll(block, isMarker));
    } else {
      remains.keep(emptied(block, start, end));
    }
  });
  remains.endParagraph();
  return remains.blocks.some(block => !block.isLeaf)
    ? remains.blocks
    : [...remains.blocks, buildParagraph()];
}

/**
 * Deletes a range, all but what must be kept, and puts the caret where it began.
 * A placeholder goes whole. The groups that the range touches become one.
 */
export function deleteAround(tr, rangeStart, rangeEnd) {
  const {doc} = tr;
  const from = pastPlaceholder(doc.resolve(rangeStart), -1);
  const to = pastPlaceholder(doc.resolve(rangeEnd), 1);
  const first = doc.resolve(from).index(0);
  const last = doc.resolve(to).indexAfter(0);
  const touched = doc.children.slice(first, last);
  const start = doc.resolve(from).posAtIndex(first, 0) + 1;
  const edges = 2 * (touched.length - 1);
  const blocks = blocksLeft(
    touched.flatMap(group => group.children),
    from - start,
    to - start - edges,
  );
  const groups = [
    ...doc.children.slice(0, first),
    nodes.group.create(null, blocks),
    ...doc.children.slice(last),
  ];
  changeTo(tr, doc.copy(Fragment.fromArray(groups)));
  return tr.setSelection(caretNear(tr.doc, from));
}

export function caretNear(doc, pos, direction = 1) {
  const $pos = doc.resolve(Math.min(pos, doc.content.size));
  return $pos.parent.isTextblock
    ? new TextSelection($pos)
    : (Selection.findFrom($pos, direction, true) ??
        Selection.findFrom($pos, -direction, true));
}

/** Deletes what is selected, or the placeholder at the caret, so that a caret in a paragraph remains. */
export const clearSelection = tr =>
  tr.selection.empty && !isPlaceholder(tr.selection.$from.parent)
    ? tr
    : deleteAround(tr, tr.selection.from, tr.selection.to);

/** The same before an insertion, which spares a picture: the tap that raises the keyboard may select one. */
export const makeRoom = tr =>
  clearSelection(
    tr.selection.node
      ? tr.setSelection(caretNear(tr.doc, tr.selection.to))
      : tr,
  );
