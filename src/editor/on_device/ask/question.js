import {findAmounts, NUMBER_WORD} from '../text/amounts';
import {findDates} from '../text/dates';
import {anyOf, pattern} from '../text/patterns';
import {termsIn} from '../text/terms';

const NUMBER = pattern('i')`\d | \b${NUMBER_WORD}\b`;
const PERIOD = pattern('i')`
  (?:\d|\b${NUMBER_WORD})\)?[\s-](?:\w+\s)?(?:minute|hour|day|week|month|year)`;
const TIME_OR_DAY = /\d(?::\d\d|\s?[ap]\.?m\b|(?:st|nd|rd|th)\b)/i;
const NAME = /\S\s+\p{Lu}\p{Ll}|^\p{Lu}\p{Ll}+\s(?:will|to|is|has)\b/u;

/** Kinds of question: the words that ask it, and whether a text holds such an answer. */
const KINDS = [
  {
    cue: 'period how_long how_much_(?:time|notice)',
    holds: text => PERIOD.test(text),
  },
  {
    cue: 'when (?:what|which)_(?:day|time|year) dates? deadlines?',
    holds: text => TIME_OR_DAY.test(text) || findDates(text).length > 0,
  },
  {cue: 'e-?mail', holds: text => text.includes('@')},
  {cue: 'how_many', holds: text => NUMBER.test(text)},
  {cue: 'who whom whose', holds: text => NAME.test(text)},
  {
    cue: 'how_much amounts? costs? prices?',
    holds: text => findAmounts(text).length > 0,
  },
].map(({cue, holds}) => ({cue: pattern('i')`\b${anyOf(cue)}\b`, holds}));

// A passage can answer a question without these words of it.
const FRAMING = new Set(
  termsIn(`
    amount cost price date deadline day time year long document file text say tell mention
    explain describe list show give need happen summary summarise summarize main key point
    period name number email keep allow
  `),
);

const CAPITALISED = /\s\p{Lu}\p{Ll}+/gu;
const OVERVIEW = /\b(?:about|summar\w+|(?:main|key) points?)\b/i;

const subjectOf = text =>
  [...new Set(termsIn(text))].filter(term => !FRAMING.has(term));

/**
 * `subject` is the terms that a passage should have, and `names` the capitalised ones.
 * `holdsAnswer` tests a text for the date, sum, number or person that is wanted, if one is.
 */
export function readQuestion(text) {
  const subject = subjectOf(text);
  const names = subjectOf(text.match(CAPITALISED)?.join(' ') ?? '');
  const holdsAnswer = KINDS.find(({cue}) => cue.test(text))?.holds;
  const wantsOverview = !subject.length && !holdsAnswer && OVERVIEW.test(text);
  return {text, subject, names, holdsAnswer, wantsOverview};
}
