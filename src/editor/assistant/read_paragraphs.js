import {paragraphsIn} from '../../formats/document/walk';
import {fileOf} from '../plugins/opened_file';
import {listNumbers} from './list_numbers';
import {readable} from './readable';

/** A selection that only reaches a paragraph's edge has none of that paragraph. */
const selectedParagraphs = ({doc, selection: {from, to}}) =>
  paragraphsIn(doc, from, to).filter(
    ({node, pos}) => to > pos + 1 && from < pos + node.nodeSize - 1,
  );

const HALF_A_CHARACTER = /[\uD800-\uDBFF]$/;

/**
 * The first `limit` characters of the body's visible text, as paragraphs of `{id, text}`.
 * A list's numbers are text to a reader, but they are not editable.
 */
export function readParagraphs(
  state,
  {limit, onlySelected, onlyEditable, onlyWhole},
) {
  const isSelected = onlySelected && !state.selection.empty;
  const found = isSelected
    ? selectedParagraphs(state)
    : paragraphsIn(state.doc);
  const file = fileOf(state);
  const numberOf = onlyEditable ? () => '' : listNumbers(state.doc, file);
  const paragraphs = [];
  let room = limit;
  for (const {node} of found) {
    const {id, text: words, isEditable} = readable(node, file);
    if (!words.trim() || (onlyEditable && !isEditable)) {
      continue;
    }
    const text = [numberOf(node), words].filter(Boolean).join(' ');
    if (text.length > room) {
      const start = text.slice(0, room).replace(HALF_A_CHARACTER, '');
      const rest = start.trim() && !onlyWhole ? [{id, text: start}] : [];
      return {paragraphs: [...paragraphs, ...rest], isPartial: true};
    }
    paragraphs.push({id, text});
    room -= text.length;
  }
  return {paragraphs, isPartial: false};
}

/** A document's paragraphs, as `{node, pos}` by id. */
export const paragraphsById = doc =>
  new Map(paragraphsIn(doc).map(found => [found.node.attrs.id, found]));
