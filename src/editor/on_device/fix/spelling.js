import upperFirst from 'lodash-es/upperFirst';
import {anyOf, pattern} from '../text/patterns';
import {isStopWord} from '../text/terms';
import {CALENDAR_WORDS, isCommon, isWord} from './dictionary';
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
  DERIVATIONS.some(form => isCommon(word.match(form)?.[1]));

function correctLowerCase(word, isRecurring) {
  if (word.length <= 3) {
    // Most short strings are one slip from some word, so only the likes of "teh" count.
    return isStopWord(safeGuess(word)) && safeGuess(word);
  }
  if (isDerived(word) || (isRecurring && word.length <= 6)) {
    return safeGuess(word);
  }
  return isRecurring || word.length === 4 ? fairGuess(word) : boldGuess(word);
}

const isCapitalised = word => /^\p{Lu}/u.test(word);

const isName = ({word} = {word: ''}) =>
  isCapitalised(word) && !isCommon(word.toLowerCase());

/** Whether a word's place explains its capital: it opens a sentence, or stands in a title. */
function needsCapital(words, index) {
  const isTitle = words.every(
    ({word}) => isCapitalised(word) || word.length <= 3,
  );
  const isBesideName = isName(words[index - 1]) || isName(words[index + 1]);
  return (index === 0 || isTitle) && !isBesideName;
}

function correctCapitalised(word, mayBeName) {
  const lower = word.toLowerCase();
  const guess = word.length > 4 ? fairGuess(lower) : safeGuess(lower);
  const isSure = mayBeName
    ? word.length > 6 && CALENDAR_WORDS.includes(guess)
    : word.length > 6 || isStopWord(guess);
  return isSure && upperFirst(guess);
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
    const replacement = isCapitalised(word)
      ? correctCapitalised(word, !needsCapital(words, index))
      : correctLowerCase(word, recurring.has(word));
    return replacement
      ? {start, end: start + word.length, replacement, reason: 'Spelling'}
      : [];
  });
