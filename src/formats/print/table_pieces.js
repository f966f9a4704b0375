import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import takeWhile from 'lodash-es/takeWhile';
import {readProps} from '../docx/props';
import {pointsOf} from '../docx/units';
import {css} from '../layout/css';
import {html, voidHtml} from '../layout/html';
import {rowAttributes, TableLayout} from '../layout/table_layout';
import {isOn, valueOf} from '../xml/query';
import {flag} from './data_attributes';
import {deal} from './deal';
import {breakHtml} from './paragraph_pieces';

const PIECE_SIZE = 1000;
const LONGEST_CELL = 20000;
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

function tableAttributes({attributes, properties, widths}) {
  const indent = pointsOf(properties['w:tblInd']?.attrs['w:w']);
  const floatsTo = properties['w:tblpPr']?.attrs['w:tblpXSpec'];
  return {
    ...attributes,
    ...(floatsTo === 'center' && {'data-align': 'center'}),
    ...(floatsTo === 'right' && {'data-align': 'end'}),
    style: css({'--width': sum(widths), '--indent': indent}),
  };
}

function cellHtml(
  {cell, from, to, rows, attributes},
  content,
  {isExact, continues},
) {
  const direction = valueOf(readProps(cell.attrs.props)['w:textDirection']);
  const turn = /^(btLr|tbRl)/.exec(direction)?.[0];
  return html(
    'td',
    {
      ...attributes,
      ...continues,
      colspan: to - from,
      rowspan: rows,
      'data-column': from,
    },
    turn || (isExact && rows === 1)
      ? html(
          'div',
          {
            class: turn ? 'turned' : 'exact',
            'data-turn': turn,
            'data-whole': '',
          },
          content,
        )
      : content,
  );
}

/** Yields a row's HTML: in one piece, unless a cell runs on for pages. */
function* rowPieces(renderer, {row, settings, cells}, labels) {
  const slots = cells();
  const shown = slots.filter(({rows}) => rows > 0);
  const contents = shown.map(({cell}) =>
    deal(cell.children, block => block.nodeSize, LONGEST_CELL),
  );
  const count = Math.max(1, ...contents.map(pieces => pieces.length));
  const isExact = settings['w:trHeight']?.attrs['w:hRule'] === 'exact';
  const attributes = {
    ...rowAttributes(row),
    'data-whole': flag(isOn(settings['w:cantSplit'])),
  };
  for (let piece = 0; piece < count; piece++) {
    const continues = {'data-continues': flag(piece > 0)};
    const skipped =
      slots[0].from > 0
        ? html('td', {...continues, colspan: slots[0].from, 'data-column': 0})
        : '';
    const written = shown.map((slot, index) =>
      cellHtml(
        slot,
        renderer.blocks(contents[index][piece] ?? [], {
          layout: slot.paragraphs,
          labels,
        }),
        {isExact, continues},
      ),
    );
    yield html('tr', {...attributes, ...continues}, skipped + written.join(''));
  }
}

function startsPage({row}, styles) {
  const first = row.firstChild.firstChild;
  return (
    first.isTextblock &&
    isOn(styles.paragraph(first.attrs.props)['w:pageBreakBefore'])
  );
}

/** Yields a table's HTML as tables of a few rows, each with the heading rows. */
export function* tablePieces(renderer, table, {labels}) {
  const layout = new TableLayout(renderer.styles, table);
  const rows = table.children
    .map((row, index) => ({
      row,
      settings: readProps(row.attrs.props),
      cells: () => layout.cellsOf(table, index),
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
  const attributes = tableAttributes(layout);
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
    if (
      startsPage(row, renderer.styles) &&
      row.cells().every(cell => cell.rows > 0)
    ) {
      yield* flush();
      yield breakHtml('fresh');
    }
    for (const piece of rowPieces(renderer, row, labels)) {
      waiting += piece;
      size += sizeOf(row);
      if (size >= PIECE_SIZE) {
        yield* flush();
      }
    }
  }
  yield* flush();
}
