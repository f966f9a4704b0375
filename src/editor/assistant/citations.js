import memoize from 'lodash-es/memoize';
import {visibleText} from '../../formats/document/visible_text';
import {paragraphsById} from './read_paragraphs';

// A model that quotes is apt to straighten quotation marks, or to add an ellipsis.
const wordsOf = text =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

/**
 * The id of the paragraph that each citation leads to, or null. That is its own, unless
 * it has gone or the quote is not there but elsewhere.
 */
export function locateCitations(doc, citations) {
  const byId = paragraphsById(doc);
  const wordsAt = memoize(id => wordsOf(visibleText(byId.get(id).node)));
  const ids = [...byId.keys()];
  return citations.map(({paragraphId, quote}) => {
    const own =
      byId.has(paragraphId) && wordsAt(paragraphId) ? [paragraphId] : [];
    const words = wordsOf(quote);
    const quoted =
      words && [...own, ...ids].find(id => wordsAt(id).includes(words));
    return quoted || (own[0] ?? null);
  });
}
