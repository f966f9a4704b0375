import {diffArrays} from 'diff';
import once from 'lodash-es/once';

// Past this many differing words, a diff is slow and has nothing left to keep.
const MOST_DIFFERENCES = 2000;

const segmenter = once(() => new Intl.Segmenter([], {granularity: 'word'}));

const token = (key, start) => ({key, start, end: start + key.length});

/** Words and punctuation marks. The segmenter is slow, so plain Latin words skip it. */
const wordsOf = (text, start) =>
  [...text.matchAll(/\S+/g)].flatMap(({0: run, index: at}) =>
    /^\w+$/.test(run)
      ? token(run, start + at)
      : Array.from(segmenter().segment(run), ({segment, index}) =>
          token(segment, start + at + index),
        ),
  );

/** Every kind of space counts as the same, so that a tab or a hard space stays one. */
const spacesOf = (text, start) =>
  Array.from(text.matchAll(/\s/g), ({index}) => token(' ', start + index));

/** What two lists of tokens have in common, as pairs of one from each. */
function matchesOf(before, after) {
  const keys = [before, after].map(tokens => tokens.map(({key}) => key));
  const changes = diffArrays(...keys, {maxEditLength: MOST_DIFFERENCES}) ?? [];
  const matches = [];
  let [old, fresh] = [0, 0];
  for (const {added, removed, count} of changes) {
    for (let nth = 0; nth < count && !added && !removed; nth++) {
      matches.push([before[old + nth], after[fresh + nth]]);
    }
    old += added ? 0 : count;
    fresh += removed ? 0 : count;
  }
  return matches;
}

/** What `matches` leave of a gap, which is a range in each of the two texts. */
function gapsAround(matches, gap) {
  const edge = side =>
    gap.map(range => ({start: range[side], end: range[side]}));
  const stops = [edge(0), ...matches, edge(1)];
  return stops
    .slice(1)
    .map((stop, index) =>
      stop.map(({start}, side) => [stops[index][side].end, start]),
    );
}

/**
 * The edits, each `{from, to, text}`, that turn `before` into `after` and touch only words
 * that differ. `anchors` are pairs of `{start, end}` that are known to match.
 */
export function wordEdits(before, after, anchors = []) {
  const differs = ([old, fresh]) =>
    before.slice(...old) !== after.slice(...fresh);
  const narrowBy = tokensOf => gap => {
    const tokens = [before, after].map((text, side) =>
      tokensOf(text.slice(...gap[side]), gap[side][0]),
    );
    return gapsAround(matchesOf(...tokens), gap).filter(differs);
  };
  const whole = [before, after].map(text => [0, text.length]);
  return (
    gapsAround(anchors, whole)
      // Words go first, or the diff would give a word up to match more spaces.
      .flatMap(narrowBy(wordsOf))
      .flatMap(narrowBy(spacesOf))
      .map(([[from, to], fresh]) => ({from, to, text: after.slice(...fresh)}))
  );
}

const TWO_LETTERS = /^[\p{L}\p{M}\p{N}]{2}$/u;

const splitsWord = (text, at) =>
  TWO_LETTERS.test(text.slice(Math.max(0, at - 1), at + 1)) &&
  segmenter().segment(text).containing(at).index !== at;

/** Each place at which `words` stand in a text, other than as part of a longer word. */
export function occurrences(text, words) {
  const found = [];
  let at = words ? text.indexOf(words) : -1;
  for (; at >= 0; at = text.indexOf(words, at + words.length)) {
    if (!splitsWord(text, at) && !splitsWord(text, at + words.length)) {
      found.push(at);
    }
  }
  return found;
}
