import memoize from 'lodash-es/memoize';
import minBy from 'lodash-es/minBy';
import {isCommon, rarityOf} from './dictionary';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/*
 * The ways in which a word gets misspelt. `undo` gives what may have been meant in place of
 * the letters from one position on, and `from` is the first position at which it happens.
 */
const DOUBLING = {
  cost: 1,
  from: 1,
  undo: rest => [rest[0] === rest[1] ? rest.slice(1) : rest[0] + rest],
};

const rewrite = (cost, from, wrong, ...rights) => ({
  cost,
  from,
  undo: rest =>
    wrong.test(rest) ? rights.map(right => rest.replace(wrong, right)) : [],
});

/** These are so typical of English that they seldom turn a name or a foreign word into a word. */
const TYPICAL = [
  DOUBLING,
  rewrite(0, 1, /^ie/, 'ei'),
  rewrite(0, 0, /^h([tw])/, '$1h'),
  rewrite(1, 1, /^(.)(.)/, '$2$1'),
  rewrite(1, 2, /^ye?([sd])$/, 'ie$1'),
  rewrite(1, 3, /^e(ing|ly|ment)$/, '$1'),
  rewrite(1, 3, /^ly$/, 'ally'),
  rewrite(1, 3, /^atly$/, 'itely'),
  rewrite(2, 3, /^[aeiou](?=.)/, ...'aeiou'),
];

const MISSING_LETTER = rewrite(3, 1, /^/, ...LETTERS);

const OTHERS = [
  rewrite(1, 0, /^(.)(.)/, '$2$1'),
  rewrite(4, 1, /^.$/, ...LETTERS.map(letter => `$&${letter}`)),
  rewrite(4, 1, /^./, ''),
  rewrite(5, 1, /^./, ...LETTERS),
];

const undoSlips = ({word, cost}, slips) =>
  slips.flatMap(slip =>
    [...word.slice(slip.from)].flatMap((_, index) => {
      const at = slip.from + index;
      return slip.undo(word.slice(at)).map(rest => ({
        word: word.slice(0, at) + rest,
        cost: cost + slip.cost,
      }));
    }),
  );

const likeliest = guesses =>
  minBy(
    guesses.filter(({word}) => isCommon(word)),
    ({word, cost}) => cost + rarityOf(word),
  )?.word;

const guesser = slips =>
  memoize(word => {
    const typed = {word, cost: 0};
    // Long words often have a second slip in their double letters, as "tommorow" has.
    const redoubled = word.length > 6 ? undoSlips(typed, [DOUBLING]) : [];
    return (
      likeliest(undoSlips(typed, slips)) ??
      likeliest(redoubled.flatMap(guess => undoSlips(guess, [DOUBLING])))
    );
  });

/*
 * Each gives the common word that a lower-case word was likeliest meant to be, if there is
 * one, and each is bolder than the last. nspell's own `suggest` is too slow for a whole
 * document, and does not know which words are common.
 */
export const safeGuess = guesser(TYPICAL);
export const fairGuess = guesser([...TYPICAL, MISSING_LETTER]);
export const boldGuess = guesser([...TYPICAL, MISSING_LETTER, ...OTHERS]);
