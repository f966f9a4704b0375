import {
  endsInHyphen,
  endsSentence,
  readsOn,
  rejoin,
  startsListItem,
  wordsOf,
} from './wording';

const PAGE_NUMBER = /(page )?[–-]? ?\d{1,3}( of \d+)? ?[–-]?/.source;
const NUMBER_AT_FOOT = new RegExp(`\\n+${PAGE_NUMBER}$`, 'i');
const NUMBER_AT_HEAD = new RegExp(`^${PAGE_NUMBER}\\n+`, 'i');

// More than a heading or a sign-off has, which also end without a full stop.
const WORDS_IN_SENTENCE = 12;

function goesOn(before, after) {
  const last = before.split('\n').at(-1);
  const isUnfinished =
    !endsSentence(last) &&
    !startsListItem(last) &&
    wordsOf(last).length >= WORDS_IN_SENTENCE;
  return (
    !startsListItem(after) &&
    (isUnfinished || endsInHyphen(last) || readsOn(last, after))
  );
}

/** The text of several pages. A page number goes only where it would interrupt a sentence. */
export function joinPages(pages) {
  const context = pages.join('\n');
  const [first = '', ...rest] = pages.map(page => page.trim()).filter(Boolean);
  return rest.reduce((text, page) => {
    const before = text.replace(NUMBER_AT_FOOT, '');
    const after = page.replace(NUMBER_AT_HEAD, '');
    return goesOn(before, after)
      ? rejoin(before, after, context)
      : `${text}\n\n${page}`;
  }, first);
}
