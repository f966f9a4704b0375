const FORMATS = new Map([
  ['roman', 'lowerRoman'],
  ['Roman', 'upperRoman'],
  ['ROMAN', 'upperRoman'],
  ['alphabetic', 'lowerLetter'],
  ['ALPHABETIC', 'upperLetter'],
  ['Arabic', 'decimal'],
]);

const COUNT = /^(PAGE|NUMPAGES|SECTIONPAGES)\b/i;
const REFERENCE = /\bPAGEREF\s+([^\s\\]+)/i;
const PAGE_NUMBER = /^(\d+|[ivxlc]+)$/i;

/**
 * If a field shows a number that only the finished pages can tell: the `attributes` that ask
 * for it, and `from` which of the nodes shown it takes over.
 */
export function pageFieldOf(instruction, shown) {
  const [, name] = COUNT.exec(instruction) ?? [];
  if (name) {
    const format = FORMATS.get(/\\\*\s*(\w+)/.exec(instruction)?.[1]);
    return {
      from: 0,
      attributes: {'data-field': name.toUpperCase(), 'data-format': format},
    };
  }
  // A line of a table of contents is one field, which ends with its page's number.
  const [, bookmark] = REFERENCE.exec(instruction) ?? [];
  return (
    bookmark &&
    PAGE_NUMBER.test(shown.at(-1)?.text) && {
      from: shown.length - 1,
      attributes: {'data-field': 'PAGEREF', 'data-target': bookmark},
    }
  );
}
