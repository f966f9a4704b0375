import {nodes} from '../../document/schema';
import {child, childrenNamed, descendant, descendants} from '../../xml/query';
import {twipsOf} from '../units';
import {asShown, sealedContext} from './context';
import {readParagraph} from './read_paragraph';
import {enterWrapper, isWrapper, placeOf} from './read_wrapper';

const PROPERTIES = /^w:(tblPr|tblGrid|tblPrEx|trPr|tcPr|proofErr)$/;

/** Reads one level: blocks, rows or cells. What gives no node is left in the frame. */
function readLevel(elements, context, read, found = []) {
  for (const element of elements) {
    if (isWrapper(element)) {
      const entered = enterWrapper(element, context);
      readLevel(entered.inside, entered.context, read, found);
    } else if (!PROPERTIES.test(element.name)) {
      const node = read(element, context);
      if (node) {
        found.push(node);
      } else if (element.children.length === 0) {
        context.frame.markers.push({start: element.start, end: element.end});
      }
    }
  }
  return found;
}

/** Adds an empty paragraph where there is none. It is saved only once it is used. */
export const withPlaceToType = (blocks, context) =>
  blocks.some(block => !block.isLeaf)
    ? blocks
    : [...blocks, nodes.paragraph.create({id: context.nextParagraphId()})];

function readCell(element, context) {
  if (element.name !== 'w:tc') {
    return null;
  }
  const props = context.propsOf(child(element, 'w:tcPr'));
  return nodes.cell.create(
    {...placeOf(element, context), props},
    withPlaceToType(readBlocks(element.children, context), context),
  );
}

function readRow(element, context) {
  const cells =
    element.name === 'w:tr'
      ? readLevel(element.children, context, readCell)
      : [];
  const attrs = {
    ...placeOf(element, context),
    props: context.propsOf(child(element, 'w:trPr')),
    exceptions: context.propsOf(child(element, 'w:tblPrEx')),
  };
  return cells.length > 0 && nodes.row.create(attrs, cells);
}

function readTable(element, context) {
  const rows = readLevel(element.children, context, readRow);
  const attrs = {
    ...placeOf(element, context),
    props: context.propsOf(child(element, 'w:tblPr')),
    grid: childrenNamed(child(element, 'w:tblGrid'), 'w:gridCol').map(column =>
      Math.round(twipsOf(column.attrs['w:w'])),
    ),
  };
  return rows.length > 0 && nodes.table.create(attrs, rows);
}

function blockChip(kind, element, context) {
  const paragraphs = descendants(child(element, 'mc:Choice') ?? element, 'w:p');
  const asParagraph = {...element, name: 'w:p', attrs: {}, children: [element]};
  const shown =
    kind === 'embedded'
      ? []
      : readBlocks(
          paragraphs.length > 0 ? paragraphs : [asParagraph],
          sealedContext(context),
        );
  return nodes.block_chip.create({
    ...placeOf(element, context),
    kind,
    shown: asShown(shown),
  });
}

const readUnknown = (element, context) =>
  ['w:t', 'm:t', 'w:drawing'].some(name => descendant(element, name)) &&
  blockChip('unknown', element, context);

const HANDLERS = {
  'w:p': readParagraph,
  'w:tbl': readTable,
  'w:altChunk': (element, context) => blockChip('embedded', element, context),
};

const readBlock = (element, context) =>
  (HANDLERS[element.name] ?? readUnknown)(element, context);

export function readBlocks(elements, context, found) {
  return readLevel(elements, context, readBlock, found);
}
