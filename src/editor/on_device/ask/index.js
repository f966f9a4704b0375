import takeWhile from 'lodash-es/takeWhile';
import uniqBy from 'lodash-es/uniqBy';
import {keySentences} from '../brief/key_sentences';
import {clip, excerpt} from '../text/excerpt';
import {sentencesIn} from '../text/sentences';
import {namedClause} from './clauses';
import {readQuestion} from './question';
import {search} from './search';

const MOST_PASSAGES = 3;
const PASSAGE_LENGTH = 600;
const QUOTE_LENGTH = 200;

const NOTHING_FOUND =
  'No passage found for that question. Try words that the document itself would use.';

const ONLY_NEAR = 'No passage matches the whole question. The nearest:';

/** A heading, or a line that ends in a colon, only announces the answer that follows it. */
const isAnnouncement = ({isHeading, text}) => isHeading || text.endsWith(':');

function withWhatFollows(match, sentences) {
  if (!isAnnouncement(match)) {
    return [match];
  }
  const next = sentences.slice(match.index + 1, match.index + MOST_PASSAGES);
  return [
    match,
    ...takeWhile(next, (line, nth) => nth === 0 || !line.isHeading),
  ];
}

function passagesFor(question, sentences) {
  if (question.wantsOverview) {
    return keySentences(sentences);
  }
  const clause = namedClause(question.text, sentences);
  const found = clause.length ? clause : search(sentences, question);
  const matches = found.flatMap(match => withWhatFollows(match, sentences));
  // "How much is it?" names no subject, so any sum may be the answer.
  return matches.length || question.subject.length
    ? matches
    : sentences.filter(({text}) => question.holdsAnswer?.(text));
}

const shown = sentence => excerpt(sentence, PASSAGE_LENGTH);

function answerFrom(passages) {
  const best = passages.find(passage => !isAnnouncement(passage));
  const lead = passages[0].isPartial ? ONLY_NEAR : 'The closest passage:';
  return `${lead}\n“${shown(best ?? passages[0])}”`;
}

/** Answers with the document's own passages. */
export function ask(paragraphs, question) {
  const found = passagesFor(readQuestion(question), sentencesIn(paragraphs));
  const passages = uniqBy(found, shown).slice(0, MOST_PASSAGES);
  return {
    answer: passages.length ? answerFrom(passages) : NOTHING_FOUND,
    citations: passages.map(({paragraphId, text}) => ({
      paragraphId,
      quote: clip(text, QUOTE_LENGTH).text,
    })),
  };
}
