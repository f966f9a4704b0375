import {nodes} from '../../formats/document/schema';
import {visibleText} from '../../formats/document/visible_text';
import {paragraphsIn} from '../../formats/document/walk';
import {listNumbers} from '../assistant/list_numbers';
import {readable} from '../assistant/readable';

const LONGEST_LABEL = 80;

function labelIn(cell) {
  const text = cell.content.size <= LONGEST_LABEL ? visibleText(cell) : '';
  return /\p{L}/u.test(text) ? text.trim().replace(/:$/, '') : '';
}

/** What a table calls a cell: the first words of its row, and the head of its column. */
function cellLabel($pos) {
  if ($pos.parent.type !== nodes.cell) {
    return '';
  }
  const row = $pos.node(-1);
  const column = $pos.index(-1);
  const head = $pos.node(-2).firstChild;
  const isUnderHead =
    row !== head && row.childCount > 2 && row.childCount === head.childCount;
  return [
    row.children.slice(0, Math.min(column, 2)).map(labelIn).find(Boolean),
    isUnderHead && labelIn(head.child(column)),
  ]
    .filter(Boolean)
    .join(', ');
}

/** With its line breaks put back, since they end sentences. */
function shownText(paragraph, file) {
  const {text, pieces} = readable(paragraph, file);
  return pieces
    .map(({node, start, end}) =>
      node.type === nodes.break ? '\n' : text.slice(start, end),
    )
    .join('');
}

/** All that the worker sees of a document: `{id, text, label, number, isListItem}` for each paragraph. */
export function labelledParagraphs(doc, file) {
  const numberOf = listNumbers(doc, file);
  return paragraphsIn(doc).map(({node, pos}) => ({
    id: node.attrs.id,
    text: shownText(node, file),
    label: cellLabel(doc.resolve(pos)),
    number: numberOf(node),
    isListItem: 'w:numPr' in file.styles.paragraph(node.attrs.props),
  }));
}
