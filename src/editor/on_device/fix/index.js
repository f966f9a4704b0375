import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import {grammarFaults} from './grammar';
import {englishSentences} from './prose';
import {spellingFaults} from './spelling';

function recurringWords(sentences) {
  const seen = new Set();
  const recurring = new Set();
  for (const {word} of sentences.flatMap(({words}) => words)) {
    (seen.has(word) ? recurring : seen).add(word);
  }
  return recurring;
}

/** A sentence's faults in order, placed in its paragraph. Of two that overlap, the first stays. */
const faultsIn = (sentence, recurring) =>
  sortBy(
    [...grammarFaults(sentence), ...spellingFaults(sentence, recurring)],
    'start',
  )
    .filter(({start}, index, all) => index === 0 || start >= all[index - 1].end)
    .map(fault => ({
      ...fault,
      start: sentence.start + fault.start,
      end: sentence.start + fault.end,
    }));

/**
 * A suggestion has no position: the nth that quotes some words means their nth place in the
 * paragraph. Where that would be a wrong place, it quotes the words before them too.
 */
function suggestionsFor({id, text}, faults) {
  const quotedUpTo = new Map();
  const placeOf = words => text.indexOf(words, quotedUpTo.get(words));
  return faults.map(({start, end, replacement, reason}) => {
    let from = start;
    while (from > 0 && placeOf(text.slice(from, end)) !== from) {
      from = text.slice(0, from - 1).lastIndexOf(' ') + 1;
    }
    const original = text.slice(from, end);
    quotedUpTo.set(original, end);
    return {
      paragraphId: id,
      original,
      replacement: text.slice(from, start) + replacement,
      reason,
    };
  });
}

/** Corrections of spelling and simple grammar for the English parts of a document. */
export function fix(paragraphs) {
  const sentences = englishSentences(paragraphs);
  const recurring = recurringWords(sentences);
  const byParagraph = groupBy(sentences, 'paragraphId');
  const suggestions = paragraphs.flatMap(paragraph => {
    const own = byParagraph[paragraph.id] ?? [];
    const faults = own.flatMap(sentence => faultsIn(sentence, recurring));
    return suggestionsFor(paragraph, faults);
  });
  return {suggestions};
}
