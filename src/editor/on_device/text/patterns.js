export const wordsOf = list => list.trim().split(/\s+/);

/** The source of a pattern for any entry of a spaced list. `_` is a space within an entry. */
export const anyOf = list =>
  `(?:${wordsOf(list).join('|').replaceAll('_', '\\s+')})`;

/** A tag that builds a pattern from parts. White space in it is only layout. */
export const pattern =
  flags =>
  (...template) =>
    new RegExp(String.raw(...template).replace(/\s+/g, ''), flags);

// `matchAll` copies its pattern, which costs more than a search that finds nothing.
export const matchesOf = (text, regExp) =>
  text.search(regExp) < 0 ? [] : [...text.matchAll(regExp)];

/**
 * Where a global pattern matches, as `{start, end}`. A leading group named `before` is left
 * out: it stands in for a look-behind, which iOS lacks before 16.4.
 */
export const spansOf = (text, regExp) =>
  matchesOf(text, regExp).map(({0: found, index, groups}) => ({
    start: index + (groups?.before.length ?? 0),
    end: index + found.length,
  }));

/** The spans in order, with those that overlap joined. */
export function mergeSpans(spans) {
  const merged = [];
  for (const {start, end} of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start < last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({start, end});
    }
  }
  return merged;
}

export const findAny = (text, patterns) =>
  mergeSpans(patterns.flatMap(regExp => spansOf(text, regExp)));
