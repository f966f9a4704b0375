import once from 'lodash-es/once';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import takeWhile from 'lodash-es/takeWhile';
import {readProps} from '../docx/props';
import {pointsOf} from '../docx/units';
import {sideOf} from '../layout/borders';
import {css} from '../layout/css';
import {html, voidHtml} from '../layout/html';
import {TableLayout} from '../layout/table_layout';
import {child, childrenNamed, isOn} from '../xml/query';
import {flag} from './data_attributes';
import {breakHtml} from './paragraph_pieces';
import {rowPieces} from './row_pieces';

const PIECE_SIZE = 1000;
const LONGEST_MERGE = 20000;
const WORD_2013 = 15;
const LONGEST_HEADING = 1500;
const MOST_HEADING_ROWS = 6;

const sizeOf = ({row}) => row.nodeSize;

/** The rows to repeat on every page. So many that they would crowd out the rest are not. */
function headingOf(rows) {
  const heading = takeWhile(rows, ({settings}) =>
    isOn(settings['w:tblHeader']),
  );
  const canRepeat =
    heading.length < rows.length &&
    heading.length <= MOST_HEADING_ROWS &&
    sumBy(heading, sizeOf) <= LONGEST_HEADING &&
    heading.every(({cells}, index) =>
      cells().every(cell => index + cell.rows <= heading.length),
    );
  return canRepeat ? heading : [];
}

/** Before Word 2013, a table's indent was that of its text and not of its edge. */
const indentsText = compat =>
  !childrenNamed(compat, 'w:compatSetting').some(
    ({attrs}) =>
      attrs['w:name'] === 'compatibilityMode' && attrs['w:val'] >= WORD_2013,
  );

function tableAttributes({attributes, properties, widths}, isOutdented) {
  const lengthOf = element => pointsOf(element?.attrs['w:w']);
  const outdent = isOutdented
    ? lengthOf(sideOf(properties['w:tblCellMar'], 'left'))
    : 0;
  const floatsTo = properties['w:tblpPr']?.attrs['w:tblpXSpec'];
  const {'w:type': unit, 'w:w': wanted = ''} =
    properties['w:tblW']?.attrs ?? {};
  const share =
    unit === 'pct' && parseFloat(wanted) / (wanted.endsWith('%') ? 1 : 50);
  return {
    ...attributes,
    ...(floatsTo === 'center' && {'data-align': 'center'}),
    ...(floatsTo === 'right' && {'data-align': 'end'}),
    'data-unfitted': flag(
      properties['w:tblLayout']?.attrs['w:type'] !== 'fixed',
    ),
    style: css({
      '--width': sum(widths),
      '--share': share > 0 && `${share}%`,
      '--indent': lengthOf(properties['w:tblInd']) - outdent,
    }),
  };
}

function startsPage({row}, styles) {
  const first = row.firstChild.firstChild;
  return (
    first.isTextblock &&
    isOn(styles.paragraph(first.attrs.props)['w:pageBreakBefore'])
  );
}

/** Yields a table's HTML as tables of a few rows, each with the heading rows. */
export function* tablePieces(renderer, table, {labels, isInTable}) {
  const layout = new TableLayout(renderer.styles, table);
  const rows = table.children
    .map((row, index) => ({
      row,
      settings: readProps(row.attrs.props),
      cells: once(() => layout.cellsOf(table, index)),
    }))
    .filter(({settings}) => !settings['w:del']);
  const heading = headingOf(rows);
  const width = sum(layout.widths);
  const opening =
    layout.widths
      .map(column =>
        voidHtml('col', {style: `width:${(100 * column) / width}%`}),
      )
      .join('') +
    html(
      'thead',
      {},
      heading.flatMap(row => [...rowPieces(renderer, row, labels)]).join(''),
    );
  const compat = child(renderer.part.settings, 'w:compat');
  const attributes = {
    ...tableAttributes(layout, !isInTable && indentsText(compat)),
    'data-off-grid': flag(!isOn(child(compat, 'w:adjustLineHeightInTable'))),
  };
  let waiting = '';
  let size = 0;

  function* flush() {
    if (waiting) {
      yield html('table', attributes, opening + html('tbody', {}, waiting));
      attributes['data-continues'] = '';
      waiting = '';
      size = 0;
    }
  }

  for (const row of rows.slice(heading.length)) {
    // The rows of a merge share its height, so they are laid out together if they can be.
    const isInMerge = row.cells().some(cell => cell.rows === 0);
    if (!isInMerge && startsPage(row, renderer.styles)) {
      yield* flush();
      yield breakHtml('fresh');
    }
    for (const piece of rowPieces(renderer, row, labels)) {
      if (size >= (isInMerge ? LONGEST_MERGE : PIECE_SIZE)) {
        yield* flush();
      }
      waiting += piece;
      size += sizeOf(row);
    }
  }
  yield* flush();
}
