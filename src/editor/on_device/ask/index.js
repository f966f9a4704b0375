import takeWhile from 'lodash-es/takeWhile';
import uniqBy from 'lodash-es/uniqBy';
import {keySentences} from '../brief/key_sentences';
import {clip, excerpt} from '../text/excerpt';
import {sentencesIn} from '../text/sentences';
import {readQuestion} from './question';
import {search} from './search';

const MOST_PASSAGES = 3;
const PASSAGE_LENGTH = 600;
const QUOTE_LENGTH = 200;

const NOTHING_FOUND =
  'No passage found for that question. Try words that the document itself would use.';

const ONLY_NEAR = 'No passage matches the whole question. The nearest:';

/** A heading, or a line that ends in a colon, only announces the answer that follows it. */
function withWhatFollows(match, sentences) {
  const {index, isHeading, text} = match;
  if (!isHeading && !text.endsWith(':')) {
    return [match];
  }
  const next = sentences.slice(index + 1, index + MOST_PASSAGES);
  return [
    match,
    ...takeWhile(next, (line, nth) => nth === 0 || !line.isHeading),
  ];
}

function passagesFor(question, sentences) {
  if (question.wantsOverview) {
    return keySentences(sentences);
  }
  const matches = search(sentences, question).flatMap(match =>
    withWhatFollows(match, sentences),
  );
  // "How much is it?" names no subject, so any sum may be the answer.
  return matches.length || question.subject.length
    ? matches
    : sentences.filter(({text}) => question.holdsAnswer?.(text));
}

const quoted = sentence => `“${excerpt(sentence, PASSAGE_LENGTH)}”`;

/** Answers with the document's own passages. */
export function ask(paragraphs, question) {
  const found = passagesFor(readQuestion(question), sentencesIn(paragraphs));
  const passages = uniqBy(found, quoted).slice(0, MOST_PASSAGES);
  const caveat = passages[0]?.isPartial ? [ONLY_NEAR] : [];
  return {
    answer: [...caveat, ...passages.map(quoted)].join('\n\n') || NOTHING_FOUND,
    citations: passages.map(({paragraphId, text}) => ({
      paragraphId,
      quote: clip(text, QUOTE_LENGTH).text,
    })),
  };
}
