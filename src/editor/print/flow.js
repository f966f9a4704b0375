import {parseBlocks} from './pieces';

/** A section's blocks that have no page yet. Each becomes an element only when its turn comes. */
export class Flow {
  waiting = [];
  /** Whether the next block was pushed here by a full column, and not by a break. */
  hasOverflowed = false;

  constructor(source) {
    this.source = source;
  }

  get next() {
    while (this.waiting.length === 0) {
      const {done, value} = this.source.next();
      if (done) {
        return null;
      }
      this.waiting = parseBlocks(value);
    }
    return this.waiting[0];
  }

  /** The kind of break that comes next, if one does. */
  get nextBreak() {
    return this.next?.dataset.break;
  }

  take() {
    return this.next && this.waiting.shift();
  }

  putBack(blocks) {
    blocks.forEach(block => block.remove());
    this.waiting.unshift(...blocks);
  }
}
