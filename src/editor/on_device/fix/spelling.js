import upperFirst from 'lodash-es/upperFirst';
import {anyOf, pattern} from '../text/patterns';
import {isStopWord} from '../text/terms';
import {isWord, rarityOf} from './dictionary';
import {boldGuess, fairGuess, safeGuess} from './slips';

// Not acronyms, camelCase, accented words or other scripts.
const PLAIN_WORD = /^[A-Za-z][a-z]{2,19}$/;

const PREFIX = anyOf('co counter de inter multi non over pre re sub un up');
const DERIVATIONS = [
  pattern('')`^${PREFIX}(.{4,})$`,
  /^(.{4,})(?:s|ed|ly|ers?|ees?)$/,
  /^(.{3,}e)rs?$/,
];

/** A sound coinage that no dictionary lists, such as "reupload" or "actioned". */
const isDerived = word =>
  DERIVATIONS.some(form => rarityOf(word.match(form)?.[1]) !== undefined);

/** Most short strings are one slip from some word, so only the likes of "teh" count. */
function stopWordGuess(word) {
  const guess = safeGuess(word);
  return isStopWord(guess) ? guess : undefined;
}

function correctLowerCase(word, isRecurring) {
  if (word.length <= 3) {
    return stopWordGuess(word);
  }
  if (isDerived(word) || (isRecurring && word.length <= 6)) {
    return safeGuess(word);
  }
  return isRecurring || word.length === 4 ? fairGuess(word) : boldGuess(word);
}

/** It may be a name, so it must be long, or else open its sentence. */
function correctCapitalised(word, isFirst) {
  const lower = word.toLowerCase();
  const guess =
    word.length > 6 ? fairGuess(lower) : isFirst && stopWordGuess(lower);
  return guess && upperFirst(guess);
}

/**
 * The misspelt words of a sentence. One that is near no common word is left alone, and one
 * that is in `recurring` is likelier to be a term of art.
 */
export const spellingFaults = ({words}, recurring) =>
  words.flatMap(({word, start}, index) => {
    if (!PLAIN_WORD.test(word) || isWord(word)) {
      return [];
    }
    const replacement = /^[a-z]/.test(word)
      ? correctLowerCase(word, recurring.has(word))
      : correctCapitalised(word, index === 0);
    return replacement
      ? {start, end: start + word.length, replacement, reason: 'Spelling'}
      : [];
  });
