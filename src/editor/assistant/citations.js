import memoize from 'lodash-es/memoize';
import {visibleText} from '../../formats/document/visible_text';
import {fileOf} from '../plugins/opened_file';
import {listNumbers} from './list_numbers';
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
export function locateCitations(state, citations) {
  const byId = paragraphsById(state.doc);
  const numberOf = listNumbers(state.doc, fileOf(state));
  const wordsAt = memoize(id => {
    const {node} = byId.get(id);
    return wordsOf(`${numberOf(node)} ${visibleText(node)}`);
  });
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
