// A step from line to line that is this much over the usual one starts a new block.
const BLOCK_GAP = 1.25;
// Double spacing, in heights of a line's letters.
const WIDEST_SPACING = 2.7;
const HEADING_SIZE = 1.25;

const heightOf = line => line.bottom - line.top;
const stepTo = (line, next) => next.bottom - line.bottom;
const ratio = (a, b) => Math.max(a / b, b / a);

export const letterWidth = line => (line.right - line.left) / line.text.length;

const isBeside = (line, next) =>
  next.left > line.right && Math.abs(stepTo(line, next)) < heightOf(line) / 2;

const isUnder = (line, next) =>
  stepTo(line, next) > heightOf(line) / 2 &&
  stepTo(line, next) < heightOf(line) * WIDEST_SPACING &&
  next.left < line.right &&
  next.right > line.left;

// Either measure alone also changes with the letters that a line happens to have.
const differInSize = (line, next) =>
  [heightOf, letterWidth].every(
    measure => ratio(measure(line), measure(next)) > HEADING_SIZE,
  );

/** Makes one line of pieces that were read apart, such as a bullet and its item. */
function mergeRows(lines) {
  const rows = [];
  for (const line of lines) {
    if (rows.length > 0 && isBeside(rows.at(-1), line)) {
      const {text, left} = rows.pop();
      rows.push({...line, left, text: `${text} ${line.text}`});
    } else {
      rows.push(line);
    }
  }
  return rows;
}

/** The page's line spacing: a low step, as many of a letter's are between paragraphs. */
function usualStep(lines) {
  const steps = lines
    .slice(1)
    .flatMap((next, index) =>
      isUnder(lines[index], next) ? stepTo(lines[index], next) : [],
    )
    .sort((a, b) => a - b);
  return steps[Math.floor(steps.length / 4)];
}

/** How far right a block could have run: as far as any line does, short of a column beside it. */
function marginOf(block, lines) {
  const right = Math.max(...block.map(line => line.right));
  const neighbours = lines.filter(
    ({left, top, bottom}) =>
      left > right && bottom > block[0].top && top < block.at(-1).bottom,
  );
  const limit = Math.min(...neighbours.map(line => line.left));
  return Math.max(...lines.map(line => line.right).filter(end => end < limit));
}

/** Deals a page's lines into blocks, `{lines, margin}`, of evenly spaced lines of one size. */
export function findBlocks(pieces) {
  const lines = mergeRows(pieces);
  const widestStep = usualStep(lines) * BLOCK_GAP;
  const blocks = [];
  for (const next of lines) {
    const line = blocks.at(-1)?.at(-1);
    if (
      line &&
      isUnder(line, next) &&
      stepTo(line, next) <= widestStep &&
      !differInSize(line, next)
    ) {
      blocks.at(-1).push(next);
    } else {
      blocks.push([next]);
    }
  }
  return blocks.map(block => ({lines: block, margin: marginOf(block, lines)}));
}
