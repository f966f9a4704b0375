/** At most `length` characters of a text, around a position and cut between words. */
export function clip(text, length, around = 0) {
  const start = Math.max(
    0,
    Math.min(around - length / 2, text.length - length),
  );
  const piece = text.slice(start, start + length);
  const isCutBefore = start > 0;
  const isCutAfter = start + length < text.length;
  const from = isCutBefore ? piece.indexOf(' ') + 1 : 0;
  const lastSpace = piece.lastIndexOf(' ');
  const to = isCutAfter && lastSpace > from ? lastSpace : length;
  return {text: piece.slice(from, to), isCutBefore, isCutAfter};
}

/** A sentence as an answer shows it: on one line, after its cell's label, with cuts marked. */
export function excerpt(sentence, length, around) {
  const {text, isCutBefore, isCutAfter} = clip(sentence.text, length, around);
  return [
    sentence.label && `${sentence.label}: `,
    isCutBefore && '…',
    text,
    isCutAfter && '…',
  ]
    .filter(Boolean)
    .join('')
    .replace(/\s+/g, ' ');
}
