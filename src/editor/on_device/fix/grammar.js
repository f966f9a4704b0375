import invert from 'lodash-es/invert';
import upperFirst from 'lodash-es/upperFirst';
import {anyOf, matchesOf, pattern, wordsOf} from '../text/patterns';
import {isStopWord} from '../text/terms';
import {articleFor} from './articles';

// Elsewhere a pronoun may not be the verb's subject: "does he have", "all of you is".
const CLAUSE_START = `(?:^|\\b${anyOf('but because when although while so')}\\s)`;

const SINGULAR = {
  are: 'is',
  do: 'does',
  "don't": "doesn't",
  'don’t': 'doesn’t',
  go: 'goes',
  have: 'has',
  know: 'knows',
  need: 'needs',
  want: 'wants',
};
const PLURAL = {...invert(SINGULAR), was: 'were'};
const FIRST_PERSON = {...invert(SINGULAR), is: 'am', are: 'am'};

const agreement = (subjects, verbs) => ({
  reason: 'The verb should agree with its subject',
  wrong: pattern('gi')`
    (${CLAUSE_START}${anyOf(subjects)}\s)(${Object.keys(verbs).join('|')})(?![\w'’-])`,
  right: (subject, verb) => subject + verbs[verb.toLowerCase()],
});

const MAY_REPEAT = wordsOf('had that do her you very many so no bye ha');

/** `right` takes the groups of `wrong`, and gives the text that should stand there, if it knows. */
const RULES = [
  {
    reason: 'Repeated word',
    wrong: /(^|\s)([a-z]{2,}) (\2)(?=[\s.,;!?]|$)/gi,
    right: (space, word, again) =>
      again === word.toLowerCase() &&
      (again === word || isStopWord(again)) &&
      !MAY_REPEAT.includes(again) &&
      space + word,
  },
  {
    reason: 'Use “an” before a vowel sound, and “a” before any other',
    wrong: /(?:^An?|(\s)an?) ([a-z]{3,})(?=[\s.,;!?]|$)/g,
    right: (space = '', word) =>
      articleFor(word) && `${space}${articleFor(word)} ${word}`,
  },
  agreement('he she it', SINGULAR),
  agreement('we you they', PLURAL),
  agreement('I', FIRST_PERSON),
  {
    reason: '“I” is a capital letter',
    wrong: pattern('g')`(^|\s)i(['’](?:m|ve|ll|d)|\s${anyOf(`
      am was have had will would shall can could do did think hope want need request
    `)})\b`,
    right: (space, verb) => `${space}I${verb}`,
  },
  {
    reason: 'Missing apostrophe',
    wrong: pattern('gi')`
      \b(${anyOf('do does did is are was were has have had could should would')}n)t\b`,
    right: verb => `${verb}’t`,
  },
  {
    reason: 'Use “have” after this verb, not “of”',
    wrong: /\b(could|should|would|must) of\b(?! course| necessity| itself)/gi,
    right: verb => `${verb} have`,
  },
  {
    reason: 'Use “than” to compare',
    wrong: /\b(more|less|better|worse|rather|greater|fewer) then(?= \w)/gi,
    right: word => `${word} than`,
  },
  {
    reason: 'This word already compares',
    wrong:
      /\bmore (better|worse|easier|faster|bigger|cheaper)(?= than|[.,!])/gi,
    right: word => word,
  },
  {
    reason: '“Their” means “belonging to them”',
    wrong: /\b[Tt]heir (is|are|was|were)\b/g,
    right: verb => `there ${verb}`,
  },
  {
    reason: '“It’s” is short for “it is” or “it has”',
    wrong: /\b[Ii]ts (an?|the|been|not)(?= )/g,
    right: word => `it’s ${word}`,
  },
  {
    reason: '“Its” means “belonging to it”',
    wrong: /\b[Ii]t['’]s own\b/g,
    right: () => 'its own',
  },
  {
    reason: 'These are two words',
    wrong:
      /\b(?=(?:alot|aswell|atleast|infact|inspite|thankyou)\b)(a[st]?|in|thank)(\w+)/gi,
    right: (first, second) => `${first} ${second}`,
  },
  {
    reason: 'A comma has a space after it, and none before',
    wrong: /( [a-z]{2,})(?: , ?|,)([a-z]{2,})(?=[\s.])/g,
    right: (before, after) => `${before}, ${after}`,
  },
];

function faultIn({0: found, index}, corrected, reason) {
  const original = found.trimStart();
  const plain = corrected.trimStart();
  const replacement = /^[A-Z]/.test(original) ? upperFirst(plain) : plain;
  const end = index + found.length;
  return replacement === original
    ? []
    : {start: end - original.length, end, replacement, reason};
}

/** The mistakes in a sentence that can be told from two or three words in a row. */
export const grammarFaults = ({text}) =>
  RULES.flatMap(({wrong, right, reason}) =>
    matchesOf(text, wrong).flatMap(match =>
      faultIn(match, right(...match.slice(1)) || match[0], reason),
    ),
  );
