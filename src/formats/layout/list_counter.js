import {fromSymbolFont} from '../docx/symbol_fonts';
import {descendant} from '../xml/query';
import {formatNumber} from './number_formats';

function bullet({element, text}) {
  const font = descendant(element, 'w:rFonts')?.attrs['w:ascii'];
  return Array.from(text, character => fromSymbolFont(font, character))
    .join('')
    .replace(/\p{Co}/gu, '•');
}

// So that typing in one row of a long table does not look into all the others.
const itemHolders = new WeakMap();

/** Counts list items as Word does, in document order and across whatever lies between them. */
export class ListCounter {
  /** Starts from nothing, or carries on from where another counter stands. */
  constructor(styles, earlier) {
    this.styles = styles;
    this.counts = new Map(earlier?.counts);
    this.begun = new Set(earlier?.begun);
  }

  advance({list, depth, level}) {
    const before = this.counts.get(list.counter) ?? [];
    const startsAnew = level.startsAnew && !this.begun.has(level);
    const counts = list.levels.map((other, index) => {
      if (index < depth) {
        return before[index] ?? other?.start;
      }
      if (index > depth) {
        return depth < other?.restartsAfter ? undefined : before[index];
      }
      return startsAnew || before[index] === undefined
        ? level.start
        : before[index] + 1;
    });
    if (startsAnew) {
      this.begun.add(level);
    }
    this.counts.set(list.counter, counts);
    return counts;
  }

  /** Counts a paragraph, and gives its label if it is a list item. */
  next(paragraph) {
    const item = this.styles.listItem(paragraph.attrs);
    if (!item) {
      return null;
    }
    const {list, level, kind} = item;
    const counts = this.advance(item);
    const numberAt = (_, place) =>
      formatNumber(
        counts[place - 1] ?? 1,
        level.isLegal ? 'decimal' : list.levels[place - 1]?.format,
      );
    return kind === 'bullet'
      ? bullet(level)
      : level.text.replace(/%(\d)/g, numberAt);
  }

  holdsItems(node) {
    if (node.isTextblock) {
      return Boolean(this.styles.listItem(node.attrs));
    }
    if (!itemHolders.has(node)) {
      itemHolders.set(
        node,
        node.children.some(child => this.holdsItems(child)),
      );
    }
    return itemHolders.get(node);
  }

  /** Counts all paragraphs in a node or fragment, and gives their labels by paragraph. */
  labelsIn(parent) {
    const labels = new Map();
    parent.descendants(node => {
      const label = node.isTextblock && this.next(node);
      if (label) {
        labels.set(node, label);
      }
      return !node.isTextblock && this.holdsItems(node);
    });
    return labels;
  }
}
