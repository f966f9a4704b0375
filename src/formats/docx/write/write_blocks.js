import {parseXml} from '../../xml/parse_xml';
import {tag} from '../../xml/write_xml';
import {declaringWordPrefix} from './prefixes';
import {writeParagraph} from './write_paragraph';

const TAGS = {table: 'w:tbl', row: 'w:tr', cell: 'w:tc'};

const optional = (name, props) => (props ? tag(name, {}, props) : '');

/** The elements that come before a table's rows, a row's cells or a cell's blocks. */
const HEADS = {
  table: ({props, grid}) => ({
    tblPr: tag('w:tblPr', {}, props),
    tblGrid: tag(
      'w:tblGrid',
      {},
      grid.map(width => tag('w:gridCol', {'w:w': width})).join(''),
    ),
  }),
  row: ({exceptions, props}) => ({
    tblPrEx: optional('w:tblPrEx', exceptions),
    trPr: optional('w:trPr', props),
  }),
  cell: ({props}) => ({tcPr: optional('w:tcPr', props)}),
};

const headOf = node => HEADS[node.type.name](node.attrs);

/** Writes a block, row or cell anew. */
export function writeNode(node, file, isNew) {
  if (node.isTextblock) {
    return writeParagraph(node, file, isNew);
  }
  if (node.isLeaf) {
    return file.source.slice(...node.attrs.sourceXmlRef);
  }
  const content = node.children.map(child => writeNode(child, file, true));
  return tag(
    TAGS[node.type.name],
    {},
    [...Object.values(headOf(node)), ...content].join(''),
  );
}

/** The edits for a table, row or cell whose own properties changed. */
export function headEdits(node, original, file) {
  const [start, end] = original.attrs.sourceXmlRef;
  const element = parseXml(file.source.slice(start, end));
  const before = headOf(original);
  let passed = element.contentStart;
  return Object.entries(headOf(node)).flatMap(([localName, xml]) => {
    const old = element.children.find(
      ({name}) => name.split(':').at(-1) === localName,
    );
    const from = start + (old?.start ?? passed);
    passed = old?.end ?? passed;
    return xml === before[localName]
      ? []
      : [{from, to: start + passed, xml: declaringWordPrefix(xml, file)}];
  });
}
