import {parseBlocks} from './pieces';

const MOST_BLANKS = 60;

const isBlank = block =>
  block?.matches('.paragraph:not([style*=border])') &&
  block.textContent.trim() === '' &&
  !block.querySelector('img, .drawing, .tab');

/** A section's blocks that have no page yet. Each becomes an element only when its turn comes. */
export class Flow {
  waiting = [];
  /** Whether the next block was pushed here by a full column, and not by a break. */
  hasOverflowed = false;

  constructor(source) {
    this.source = source;
  }

  peek(index) {
    while (this.waiting.length <= index) {
      const {done, value} = this.source.next();
      if (done) {
        return null;
      }
      this.waiting.push(...parseBlocks(value));
    }
    return this.waiting[index];
  }

  get next() {
    return this.peek(0);
  }

  /** The kind of break that comes next, if one does. */
  get nextBreak() {
    return this.next?.dataset.break;
  }

  take() {
    return this.next && this.waiting.shift();
  }

  /** Drops empty paragraphs that would have a page to themselves. */
  dropBlankPage() {
    let count = 0;
    while (count < MOST_BLANKS && isBlank(this.peek(count))) {
      count++;
    }
    if (!this.peek(count) || this.peek(count).dataset.break) {
      this.waiting.splice(0, count);
    }
  }

  putBack(blocks) {
    blocks.forEach(block => block.remove());
    this.waiting.unshift(...blocks);
  }
}
