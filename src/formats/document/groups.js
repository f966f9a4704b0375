import {nodes} from './schema';

const BLOCKS_IN_GROUP = 64;
const SIZE_OF_GROUP = 7000;
export const SIZE_OF_SCREEN = 2400;

/** Deals blocks into lists that are each cheap to draw. */
export function dealBlocks(blocks) {
  const groups = [[]];
  // The first group is all that must be drawn to open a file, so it holds about one screen.
  let size = SIZE_OF_GROUP - SIZE_OF_SCREEN;
  for (const block of blocks) {
    if (groups.at(-1).length === BLOCKS_IN_GROUP || size >= SIZE_OF_GROUP) {
      groups.push([]);
      size = 0;
    }
    groups.at(-1).push(block);
    size += block.nodeSize;
  }
  return groups;
}

export const isOvergrown = group => group.childCount > 2 * BLOCKS_IN_GROUP;

const groupsOf = blocks =>
  dealBlocks(blocks).map(content => nodes.group.create(null, content));

export const documentOf = blocks => nodes.doc.create(null, groupsOf(blocks));

/** A document's top-level blocks, as if there were no groups. */
export const blocksOf = doc => doc.children.flatMap(group => group.children);
