const LIST_MARKERS = [
  /^[•●○◦▪■·*–-]\s/,
  // 1. and (a) and iv)
  /^\(?([\d०-९]{1,2}|[a-z]|[ivx]{2,4})[.)]\s/,
  // A capital before a full stop is more often an initial.
  /^\(?[A-Zक-ह]\)\s/,
  // Clause 2.1, but not 2.1 million.
  /^\d{1,2}(\.\d{1,2})+\.?\s+[\p{Lu}“"]/u,
];
const SENTENCE_END = /[.!?:।॥]["'”’)]*$/;
const LOWER_CASE_START = /^\p{Ll}/u;
// Words that have a hyphen after them wherever they stand.
const COMPOUND_START =
  /^(e|self|well|non|half|(twen|thir|for|fif|six|seven|eigh|nine)ty)-$/i;

export const startsListItem = text =>
  LIST_MARKERS.some(marker => marker.test(text));
export const endsSentence = text => SENTENCE_END.test(text);
export const wordsOf = text => text.split(/\s+/);
export const endsInHyphen = text => /[^\s/-]-$/.test(text);

/** Whether the words alone show that a sentence goes on from one text into the next. */
export const readsOn = (before, after) =>
  !endsSentence(before) && LOWER_CASE_START.test(after);

function isSplitWord(start, rest, context) {
  const compound = start + rest.replace(/\P{L}+$/u, '');
  return (
    /^[^-]*\p{Ll}-\p{Ll}[^-]*$/u.test(compound) &&
    !COMPOUND_START.test(start) &&
    !context.toLowerCase().includes(compound.toLowerCase())
  );
}

/**
 * Joins text that was broken at the end of a line. A hyphen that only split a word goes,
 * unless `context`, the text around, spells that word with it.
 */
export function rejoin(before, after, context) {
  if (!endsInHyphen(before)) {
    return `${before} ${after}`;
  }
  return isSplitWord(wordsOf(before).at(-1), wordsOf(after)[0], context)
    ? before.slice(0, -1) + after
    : before + after;
}
