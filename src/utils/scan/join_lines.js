import {findBlocks, letterWidth} from './layout';
import {
  endsInHyphen,
  endsSentence,
  readsOn,
  rejoin,
  startsListItem,
  wordsOf,
} from './wording';

// A line with fewer words is a name or a label, even if none on the page is longer.
const WORDS_IN_PROSE = 4;
// Letters differ in width, and a photographed margin is never quite straight.
const SLACK_LETTERS = 3;
const INDENT_LETTERS = 1.5;

const isProse = line => wordsOf(line.text).length >= WORDS_IN_PROSE;

/** Whether the line had no room left for the next one's first word. */
function isFull(line, next, margin) {
  const letters = wordsOf(next.text)[0].length + SLACK_LETTERS;
  return isProse(line) && line.right + letters * letterWidth(line) > margin;
}

/** A paragraph opens further in than the prose above it, or less far in than a list's items. */
function indentStartsParagraph(paragraph, line, next) {
  const indent = (next.left - line.left) / letterWidth(next);
  if (startsListItem(line.text)) {
    return indent < INDENT_LETTERS;
  }
  return (startsListItem(paragraph) ? -indent : indent) > INDENT_LETTERS;
}

/** Whether a line stops in mid-sentence, too near the margin to have meant to. */
const breaksOff = (line, next, margin) =>
  !startsListItem(next.text) &&
  readsOn(line.text, next.text) &&
  isProse(line) &&
  margin - line.right < (margin - line.left) / 3;

function wraps(paragraph, line, next, margin) {
  if (
    startsListItem(next.text) ||
    (endsSentence(line.text) && indentStartsParagraph(paragraph, line, next))
  ) {
    return false;
  }
  return (
    endsInHyphen(line.text) ||
    isFull(line, next, margin) ||
    breaksOff(line, next, margin)
  );
}

/**
 * The text of a page, from its lines as `{text, left, right, top, bottom}` in reading
 * order. Each paragraph is one line of it, with an empty line where the page has a gap.
 */
export function joinLines(recognised) {
  const pieces = recognised
    .map(line => ({...line, text: line.text.trim()}))
    .filter(line => line.text);
  const context = pieces.map(line => line.text).join('\n');
  const paragraphs = [];
  let previous = null;

  for (const block of findBlocks(pieces)) {
    for (const line of block.lines) {
      const isSameBlock = previous?.block === block;
      // A sentence can also go on in another block: at the top of the next column.
      const goesOn = isSameBlock
        ? wraps(paragraphs.at(-1), previous.line, line, block.margin)
        : previous && breaksOff(previous.line, line, previous.block.margin);
      if (goesOn) {
        paragraphs.push(rejoin(paragraphs.pop(), line.text, context));
      } else if (isSameBlock || !previous) {
        paragraphs.push(line.text);
      } else {
        paragraphs.push('', line.text);
      }
      previous = {line, block};
    }
  }
  return paragraphs.join('\n');
}
