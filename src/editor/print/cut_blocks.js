import {lacksRoom} from './anchors';
import {planParagraphCut} from './cut_paragraph';
import {planTableCut} from './cut_table';
import {startOfKept} from './keeping';
import {reachesBelow, rectOf} from './measure';
import {pieceAfter} from './pieces';

const nothing = () => [];

function planContainerCut(container, limit, isForced) {
  const cut = planCut(container, limit, isForced);
  return (
    cut &&
    (() => {
      const rest = cut();
      if (rest.length === 0) {
        return [];
      }
      const piece = pieceAfter(container, rest);
      if (container.matches('ol')) {
        const isInItem = rest[0].hasAttribute('data-continues');
        piece.start =
          container.start + container.childElementCount - Number(isInItem);
      }
      return [piece];
    })
  );
}

/** As `planCut`, for one block. What it cuts off is the block's next piece. */
export function planBlockCut(block, limit, isForced) {
  if ((block.hasAttribute('data-whole') || lacksRoom(block)) && !isForced) {
    return null;
  }
  if (block.matches('.paragraph')) {
    return planParagraphCut(block, limit, isForced);
  }
  if (block.matches('table')) {
    return planTableCut(block, limit, isForced, planCut);
  }
  const canCut =
    block.childElementCount > 0 && !block.matches('.exact, .turned');
  return canCut ? planContainerCut(block, limit, isForced) : null;
}

/**
 * Plans how to make a container's blocks end above `limit`. Gives a function that cuts them
 * and returns the rest, or null if none can stay. Cutting waits because it moves what
 * is still to be measured. A cut that `isForced` keeps something, whatever the rules.
 */
export function planCut(container, limit, isForced) {
  const blocks = [...container.children];
  const over = blocks.findIndex(
    block =>
      !block.matches('.anchor, .clearing') &&
      (reachesBelow(limit, rectOf(block)) || lacksRoom(block)),
  );
  if (over < 0) {
    return nothing;
  }
  const through = cut => () => [...cut(), ...blocks.slice(over + 1)];
  const inside = planBlockCut(blocks[over], limit, false);
  if (inside) {
    return through(inside);
  }
  const start = startOfKept(blocks, over) || (isForced ? over : 0);
  if (blocks.slice(0, start).some(block => !block.matches('.clearing'))) {
    return () => blocks.slice(start);
  }
  return isForced
    ? through(planBlockCut(blocks[over], limit, true) ?? nothing)
    : null;
}
