import {customAlphabet} from 'nanoid/non-secure';
import {changeProps, withoutRevisions} from '../docx/props';
import {runChanges} from '../docx/run_format';
import {MOST_CELLS} from '../docx/table_grid';
import {tag, valueTag, xmlSafe} from '../xml/write_xml';
import {withRunProps} from './runs';
import {marks, nodes, schema} from './schema';

// Random, so that ids made after a recovery cannot meet those made before it.
const freshParagraphId = customAlphabet('abcdefghijkmnqrstuvwxyz', 8);

/** The attributes that make a copy of a paragraph a paragraph of its own. */
export const freshIdentity = () => ({
  id: freshParagraphId(),
  sourceXmlRef: null,
  attributes: '',
});

/** A new paragraph that looks like another. */
export const freshCopy = ({attrs}, content) =>
  nodes.paragraph.create(
    {...attrs, ...freshIdentity(), props: withoutRevisions(attrs.props)},
    content,
  );

/** Marks for a format such as `{bold: true, color: 'FF0000', href}`. */
export function marksFor({href, ...format}) {
  const link = href ? [marks.link.create({href})] : [];
  return withRunProps(link, changeProps('w:rPr', '', runChanges(format)));
}

const ATOMS = {'\t': nodes.tab, '\n': nodes.break};

/** Inline nodes for text from outside, with its tabs and line breaks as Word has them. */
export const buildText = (text, markSet) =>
  xmlSafe(text.replace(/\r\n?|\v/g, '\n'))
    .split(/([\t\n])/)
    .filter(Boolean)
    .map(
      piece =>
        (piece.length === 1 && ATOMS[piece]?.create(null, null, markSet)) ||
        schema.text(piece, markSet),
    );

export const buildPageBreak = () =>
  nodes.break.create({kind: 'page', xml: tag('w:br', {'w:type': 'page'})});

export const listProp = ({numId, level = 0}) =>
  tag('w:numPr', {}, valueTag('w:ilvl', level) + valueTag('w:numId', numId));

/** `list` is `{numId, level, kind}`, with a `kind` only for a list that is new to the file. */
export function buildParagraph(content, {style, align, list} = {}) {
  const props = changeProps('w:pPr', '', {
    'w:pStyle': style && valueTag('w:pStyle', style),
    'w:numPr': list && listProp(list),
    'w:jc': align && valueTag('w:jc', align),
  });
  return nodes.paragraph.create(
    {id: freshParagraphId(), props, newList: list?.kind ?? null},
    content,
  );
}

const GRID_LINES = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV']
  .map(side =>
    tag(`w:${side}`, {'w:val': 'single', 'w:sz': 4, 'w:color': 'auto'}),
  )
  .join('');

/** Word requires a paragraph at the end of every cell. */
export const buildCell = (blocks, props) =>
  nodes.cell.create(
    {props},
    blocks.at(-1)?.isTextblock ? blocks : [...blocks, buildParagraph()],
  );

/**
 * A ruled table of equal columns. `rows[r][c]` is a cell's blocks; `width` is in twips.
 * Cells beyond the most that Word allows share the last one.
 */
export function buildTable(rows, width = 9000) {
  const columns = Math.min(
    Math.max(...rows.map(cells => cells.length)),
    MOST_CELLS,
  );
  const grid = Array(columns).fill(Math.floor(width / columns));
  const cellProps = tag('w:tcW', {'w:w': grid[0], 'w:type': 'dxa'});
  const props =
    tag('w:tblW', {'w:w': 5000, 'w:type': 'pct'}) +
    tag('w:tblBorders', {}, GRID_LINES);
  const blocksAt = (cells, column) =>
    cells.slice(column, column + 1 < columns ? column + 1 : undefined).flat();
  const buildRow = cells =>
    nodes.row.create(
      null,
      grid.map((_, column) => buildCell(blocksAt(cells, column), cellProps)),
    );
  return nodes.table.create({props, grid}, rows.map(buildRow));
}
