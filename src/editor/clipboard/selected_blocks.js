import {Fragment} from 'prosemirror-model';
import {buildParagraph} from '../../formats/document/build';

/** The selected blocks. Of a table that is only partly selected, just the paragraphs. */
export function selectedBlocks({doc, selection: {from, to}}) {
  const blocks = [];
  doc.nodesBetween(from, to, (node, pos) => {
    const isWhole =
      from <= pos && pos + node.nodeSize <= to && node.type.isInGroup('block');
    if (isWhole || node.isTextblock) {
      blocks.push(
        isWhole
          ? node
          : node.cut(
              Math.max(from - pos - 1, 0),
              Math.min(to - pos - 1, node.content.size),
            ),
      );
    }
    return !isWhole && !node.isTextblock;
  });
  return Fragment.fromArray(
    blocks.length === 1 && blocks[0].isTextblock
      ? [buildParagraph(blocks[0].content)]
      : blocks,
  );
}
