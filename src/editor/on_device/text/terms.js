import memoize from 'lodash-es/memoize';
import {stemmer} from 'stemmer';
import {eng} from 'stopword';
import {wordsOf} from './patterns';

const STOP_WORDS = new Set([
  ...eng,
  ...wordsOf(`
    does done its may no not per please shall she so us when whom whose why will s t
  `),
]);

export const wordsIn = text =>
  text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const isStopWord = word => STOP_WORDS.has(word);

export const stem = memoize(stemmer);

/** What a text is about: the stems of its words, less those that every text has. */
export const termsIn = text =>
  wordsIn(text)
    .filter(word => !isStopWord(word))
    .map(word => stem(word));
