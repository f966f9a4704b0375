import {middleOf} from './measure';

const ATOMS = '.tab, .label, .picture, .drawing, img, br';
const OUT_OF_LINE = '.anchor, .clearing';

/** The text nodes and unbreakable elements that make up a paragraph's lines. */
export const leavesOf = parent =>
  [...parent.childNodes].flatMap(node => {
    if (node instanceof Text || node.matches(ATOMS)) {
      return node;
    }
    return node.matches(OUT_OF_LINE) ? [] : leavesOf(node);
  });

// The document keeps every range up to date until it is collected, so there is only one.
const range = new Range();

/** A leaf's box on each line that it reaches. For text, those of a part can be asked for. */
export function rectsOf(leaf, from = 0, to = leaf.length) {
  if (!(leaf instanceof Text)) {
    return [...leaf.getClientRects()];
  }
  range.setStart(leaf, from);
  range.setEnd(leaf, to);
  return [...range.getClientRects()];
}

// Tight lines overlap, and a raised mark is off its line's middle, so both must agree.
const isUnder = (line, rect) =>
  rect.top > middleOf(line) && middleOf(rect) > line.bottom;

/** A paragraph's lines, as `{top, bottom, leaf}`. A line starts somewhere in its `leaf`. */
export function linesOf(paragraph) {
  const lines = [];
  for (const leaf of leavesOf(paragraph)) {
    rectsOf(leaf).forEach(({top, bottom}, index, rects) => {
      const line = lines.at(-1);
      if (
        !line ||
        top > rects[index - 1]?.top ||
        isUnder(line, {top, bottom})
      ) {
        lines.push({top, bottom, leaf, leafTop: top});
      } else {
        line.top = Math.min(line.top, top);
        line.bottom = Math.max(line.bottom, bottom);
      }
    });
  }
  return lines;
}

/** How many of its leaf's characters come before a line. */
export function offsetOf({leaf, leafTop}) {
  let [low, high] = [0, leaf.length ?? 0];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (rectsOf(leaf, middle, middle + 1).at(-1)?.top >= leafTop - 1) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Takes out all of a paragraph from an offset in one of its leaves. */
export function takeFrom(paragraph, leaf, offset) {
  let first = offset > 0 ? leaf.splitText(offset) : leaf;
  // An element that is cut at its very start would leave an empty twin behind.
  while (!first.previousSibling && first.parentNode !== paragraph) {
    first = first.parentNode;
  }
  range.selectNodeContents(paragraph);
  range.setStartBefore(first);
  return range.extractContents();
}
