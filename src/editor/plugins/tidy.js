import {isHistoryTransaction} from 'prosemirror-history';
import {Plugin} from 'prosemirror-state';
import {freshIdentity} from '../../formats/document/build';
import {isSectionBreak} from '../../formats/document/chips';
import {dealBlocks, isOvergrown} from '../../formats/document/groups';
import {nodes} from '../../formats/document/schema';
import {changedRange} from '../transforms/difference';

/** Calls `visit` for nodes of a type, last first, so that it may edit as it goes. */
function eachBackwards(tr, {from, toAfter}, type, visit) {
  const found = [];
  tr.doc.nodesBetween(
    tr.mapping.map(from, -1),
    tr.mapping.map(toAfter),
    (node, pos) => {
      if (node.type === type) {
        found.push([node, pos]);
      }
      return node.type !== type;
    },
  );
  found.reverse().forEach(entry => visit(...entry));
}

/** A section break ends its paragraph, so a paragraph can hold only one. */
function placeSectionBreaks(tr, paragraph, pos) {
  let end = pos + paragraph.nodeSize - 1;
  const paragraphEnd = end;
  let isLast = true;
  for (let index = paragraph.childCount - 1; index >= 0; index--) {
    const node = paragraph.child(index);
    if (isSectionBreak(node)) {
      if (!isLast) {
        tr.split(end);
      } else if (end < paragraphEnd) {
        tr.insert(paragraphEnd, node).delete(end - 1, end);
      }
      isLast = false;
    }
    end -= node.nodeSize;
  }
}

/** The browser and ProseMirror split a paragraph by copying it, identity and all. */
function renameCopies(tr, {from, toAfter}) {
  const seen = new Set([null]);
  tr.doc.nodesBetween(
    tr.mapping.map(from, -1),
    tr.mapping.map(toAfter),
    (node, pos) => {
      if (node.isTextblock && seen.has(node.attrs.id)) {
        tr.setNodeMarkup(pos, null, {...node.attrs, ...freshIdentity()});
      }
      seen.add(node.attrs.id);
      return !node.isTextblock;
    },
  );
}

/** Restores the document's own rules in whatever part an edit touched. */
export const tidy = () =>
  new Plugin({
    appendTransaction(transactions, before, after) {
      const range =
        !transactions.some(isHistoryTransaction) &&
        changedRange(before.doc, after.doc);
      if (!range) {
        return null;
      }
      const {tr} = after;
      eachBackwards(tr, range, nodes.paragraph, (paragraph, pos) =>
        placeSectionBreaks(tr, paragraph, pos),
      );
      renameCopies(tr, range);
      eachBackwards(tr, range, nodes.group, (group, pos) => {
        if (isOvergrown(group)) {
          splitGroup(tr, group, pos);
        }
      });
      return tr.docChanged ? tr.setStoredMarks(after.storedMarks) : null;
    },
  });

function splitGroup(tr, group, pos) {
  let end = pos + group.nodeSize - 1;
  for (const blocks of dealBlocks(group.children).slice(1).reverse()) {
    end -= blocks.reduce((size, block) => size + block.nodeSize, 0);
    tr.split(end);
  }
}
