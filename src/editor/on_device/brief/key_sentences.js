import maxBy from 'lodash-es/maxBy';
import sumBy from 'lodash-es/sumBy';
import uniqBy from 'lodash-es/uniqBy';
import {termsIn} from '../text/terms';

const MOST_POINTS = 5;
const TYPICAL_TERMS = 10;

const isStatement = ({sentence: {text, isHeading}, terms}) =>
  !isHeading &&
  terms.length >= 3 &&
  terms.length <= 35 &&
  !/^\p{Ll}|[?:;,]$|\t\d+$/u.test(text);

/** A term weighs more the more sentences it is in. */
function termWeights(candidates) {
  const counts = new Map();
  for (const term of candidates.flatMap(({terms}) => terms)) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return new Map([...counts].map(([term, count]) => [term, Math.log1p(count)]));
}

// Documents and paragraphs tend to say first what they are about.
const prominence = ({sentence, index}) =>
  (sentence.isOpening ? 1.2 : 1) + 5 / (index + 10);

/** The sentences that best cover the document's commonest terms, in their order. */
export function keySentences(sentences) {
  const all = uniqBy(sentences, 'text').map((sentence, index) => ({
    sentence,
    index,
    terms: [...new Set(termsIn(sentence.text))],
  }));
  const weights = termWeights(all);
  const score = candidate =>
    (prominence(candidate) *
      sumBy(candidate.terms, term => weights.get(term))) /
    (candidate.terms.length + TYPICAL_TERMS);

  const candidates = all.some(isStatement) ? all.filter(isStatement) : all;
  const picked = new Set();
  while (picked.size < Math.min(MOST_POINTS, candidates.length)) {
    const left = candidates.filter(candidate => !picked.has(candidate));
    const best = maxBy(left, score);
    picked.add(best);
    // What has been said counts for less, so the next pick says something else.
    best.terms.forEach(term => weights.set(term, weights.get(term) / 2));
  }
  return candidates
    .filter(candidate => picked.has(candidate))
    .map(({sentence}) => sentence);
}
