import sortBy from 'lodash-es/sortBy';
import MiniSearch from 'minisearch';
import {termsIn} from '../text/terms';
import {meaningOf} from './synonyms';

const SHORTLIST = 100;
const BOOSTS = {answer: 4, figure: 1.5, heading: 0.25};
const SHARE_OF_BEST = 0.5;

function indexOf(sentences) {
  const index = new MiniSearch({
    fields: ['text', 'label', 'heading'],
    tokenize: termsIn,
    // The very word matches twice, and so ranks above its synonyms.
    processTerm: term => [...new Set([term, meaningOf(term)])],
    searchOptions: {boost: {heading: 0.4}},
  });
  index.addAll(sentences.map((sentence, id) => ({...sentence, id})));
  return index;
}

/** The share of the subject that a result has; 0 if that is too little to be about it. */
function coverage({queryTerms}, {subject, names}) {
  const has = term => queryTerms.includes(meaningOf(term));
  const share = subject.length
    ? subject.filter(has).length / subject.length
    : 1;
  return share > 0.5 || (share === 0.5 && names.every(has)) ? share : 0;
}

function boost({text, isHeading}, {holdsAnswer}) {
  if (holdsAnswer?.(text)) {
    return isHeading ? 1 : BOOSTS.answer;
  }
  if (isHeading) {
    return BOOSTS.heading;
  }
  return /\d/.test(text) ? BOOSTS.figure : 1;
}

/** The sentences that match a question, best first. One `isPartial` if it has only half of the subject. */
export function search(sentences, question) {
  const matches = indexOf(sentences)
    .search(question.text, {filter: result => coverage(result, question) > 0})
    .slice(0, SHORTLIST)
    .map(result => {
      const sentence = sentences[result.id];
      const share = coverage(result, question);
      const score = result.score * share * boost(sentence, question);
      return {...sentence, index: result.id, score, isPartial: share <= 0.5};
    });
  const ranked = sortBy(matches, ({score}) => -score);
  return ranked.filter(({score}) => score > ranked[0].score * SHARE_OF_BEST);
}
