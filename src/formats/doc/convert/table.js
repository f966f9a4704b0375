import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import {tag} from '../../xml/write_xml';
import {around, propertiesXml} from './properties';
import {rowProperties} from './row_properties';
import {gridOf, placeCells} from './table_grid';

const VERTICAL_MERGES = {1: 'continue', 3: 'restart'};
const VERTICAL_ALIGNMENTS = {1: 'center', 2: 'bottom'};
const DIRECTIONS = {1: 'tbRl', 3: 'btLr'};

const twips = w => ({w, type: 'dxa'});
const ifAny = val => val && {val};

/** Rows may differ in their borders, so each cell is given its share of them. */
function bordersOf(cell, {borders, cells, isFirst, isLast}) {
  const all = {
    top: isFirst ? borders.top : borders.insideH,
    left: cell === cells[0] ? borders.left : borders.insideV,
    bottom: isLast ? borders.bottom : borders.insideH,
    right: cell === cells.at(-1) ? borders.right : borders.insideV,
    ...pickBy(cell.borders),
  };
  const drawn = pickBy(all, border => border && border.val !== 'nil');
  return Object.keys(drawn).length > 0 && drawn;
}

function cellXml(cell, row, grid) {
  const span = grid.columnsBetween(cell.left, cell.right);
  const props = propertiesXml({
    tcW: twips(cell.right - cell.left),
    gridSpan: span > 1 && {val: span},
    vMerge: ifAny(VERTICAL_MERGES[cell.verticalMerge]),
    tcBorders: bordersOf(cell, row),
    shd: cell.shading,
    textDirection: ifAny(DIRECTIONS[cell.direction]),
    vAlign: ifAny(VERTICAL_ALIGNMENTS[cell.verticalAlign]),
  });
  return tag('w:tc', {}, around('w:tcPr', props) + cell.xml);
}

function rowXml(row, grid) {
  const {cells, height} = row;
  const props = propertiesXml({
    gridBefore: ifAny(grid.columnsBetween(grid.left, cells[0].left)),
    gridAfter: ifAny(grid.columnsBetween(cells.at(-1).right, grid.right)),
    cantSplit: row.isUnsplittable && {},
    trHeight: height && {
      val: Math.abs(height),
      hRule: height < 0 ? 'exact' : 'atLeast',
    },
    tblHeader: row.isHeader && {},
  });
  const content = cells.map(cell => cellXml(cell, row, grid)).join('');
  return tag('w:tr', {}, around('w:trPr', props) + content);
}

function tableProps({isRightToLeft, share, align, gap, padding}, grid) {
  const margins = {left: gap, right: gap, ...padding};
  return propertiesXml({
    bidiVisual: isRightToLeft && {},
    tblW: share ? {w: share, type: 'pct'} : twips(grid.right - grid.left),
    jc: ifAny(align),
    // Until Word 2013, a table's indent was that of its text and not of its edge.
    tblInd: !align && twips(grid.left + margins.left),
    tblLayout: {type: 'fixed'},
    tblCellMar: mapValues(margins, twips),
  });
}

/** A table from its rows, each `{sprms, contents}` with `{xml, isEmpty}` for every cell. */
export function tableXml(sources) {
  const rows = sources.map(({sprms, contents}, index) => {
    const row = rowProperties(sprms);
    return {
      ...row,
      cells: placeCells(row, contents),
      isFirst: index === 0,
      isLast: index === sources.length - 1,
    };
  });
  const grid = gridOf(rows.flatMap(row => row.cells));
  const columns = grid.widths.map(width => tag('w:gridCol', {'w:w': width}));
  return tag(
    'w:tbl',
    {},
    tag('w:tblPr', {}, tableProps(rows[0], grid)) +
      tag('w:tblGrid', {}, columns.join('')) +
      rows.map(row => rowXml(row, grid)).join(''),
  );
}
