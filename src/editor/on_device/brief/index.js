import uniqBy from 'lodash-es/uniqBy';
import {findAmounts} from '../text/amounts';
import {findDates} from '../text/dates';
import {excerpt} from '../text/excerpt';
import {sentencesIn} from '../text/sentences';
import {actionItems} from './action_items';
import {keySentences} from './key_sentences';

const SENTENCE_LENGTH = 280;
const CONTEXT_LENGTH = 140;

const quoted = sentence => ({
  text: excerpt(sentence, SENTENCE_LENGTH),
  paragraphId: sentence.paragraphId,
});

/** The values as they are written, and then the words around them that say what they are. */
function describeValues(sentence, spans) {
  const values = spans.map(({start, end}) => sentence.text.slice(start, end));
  const context =
    values[0] === sentence.text
      ? sentence.label
      : excerpt(sentence, CONTEXT_LENGTH, spans[0].start);
  return [[...new Set(values)].join(' · '), context]
    .filter(Boolean)
    .join(' — ');
}

function valuesIn(sentences, find) {
  const items = sentences.flatMap(sentence => {
    const spans = find(sentence.text);
    const {paragraphId} = sentence;
    return spans.length
      ? {text: describeValues(sentence, spans), paragraphId}
      : [];
  });
  return uniqBy(items, 'text');
}

/** A brief made of the document's own words. */
export function brief(paragraphs) {
  const sentences = sentencesIn(paragraphs);
  return {
    keyPoints: keySentences(sentences).map(quoted),
    actionItems: actionItems(sentences).map(quoted),
    dates: valuesIn(sentences, findDates),
    amounts: valuesIn(sentences, findAmounts),
  };
}
