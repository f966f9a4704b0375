import countBy from 'lodash-es/countBy';
import memoize from 'lodash-es/memoize';
import sumBy from 'lodash-es/sumBy';
import {deu, fra, ita, nld, por, spa} from 'stopword';
import {matchesOf} from '../text/patterns';
import {splitSentences} from '../text/sentences';
import {isCommon, isWord} from './dictionary';
import {safeGuess} from './slips';

const MOST_FOREIGN = 0.25;
const DOCUMENT_WEIGHT = 4;

// Addresses, paths, file names, identifiers and markup.
const CODE = /[\d@_/\\=<>{}#$%^`|~]|\w[.:([]\w|\w\]\w/;
const WORD = /[\p{L}\p{M}\u00ad]+(?:['’]\p{L}+)*/gu;

const blankIfCode = chunk =>
  CODE.test(chunk) ? ' '.repeat(chunk.length) : chunk;

/** The words of a sentence that are not part of a code, as `{word, start}`. */
function proseWords(text) {
  const prose = CODE.test(text) ? text.replace(/\S+/g, blankIfCode) : text;
  return matchesOf(prose, WORD).map(({0: word, index}) => ({
    word,
    start: index,
  }));
}

// The dictionary accepts many of these, such as "la" and "el".
const FOREIGN_STOP_WORDS = new Set([deu, fra, ita, nld, por, spa].flat());

/** Nothing for a name or a very short word, which any language may have. */
const languageOf = memoize(word => {
  const lower = word.toLowerCase();
  if (word.length > 1 && !isCommon(lower) && FOREIGN_STOP_WORDS.has(lower)) {
    return 'foreign';
  }
  if (word.length <= 2 || (word !== lower && !isWord(word))) {
    return undefined;
  }
  const isEnglish =
    isWord(word) || (/^[a-z]{3,20}$/.test(word) && safeGuess(word));
  return isEnglish ? 'english' : 'foreign';
});

function readSentence(paragraph, sentence) {
  const words = proseWords(sentence.text);
  const {english = 0, foreign = 0} = countBy(words, ({word}) =>
    languageOf(word),
  );
  return {
    ...sentence,
    paragraphId: paragraph.id,
    words,
    told: english + foreign,
    // One strange word is a typing mistake or a term of art, not another language.
    foreign: Math.max(0, foreign - 1),
  };
}

/**
 * The sentences that are in English, as `{paragraphId, text, start, words}`.
 * The shorter one is, the more it is taken to be in the language of the whole document.
 */
export function englishSentences(paragraphs) {
  const sentences = paragraphs.flatMap(paragraph =>
    splitSentences(paragraph.text).map(sentence =>
      readSentence(paragraph, sentence),
    ),
  );
  const usualShare =
    sumBy(sentences, 'foreign') / Math.max(1, sumBy(sentences, 'told'));
  return sentences.filter(
    ({foreign, told}) =>
      (foreign + usualShare * DOCUMENT_WEIGHT) / (told + DOCUMENT_WEIGHT) <
      MOST_FOREIGN * (1 - usualShare),
  );
}
