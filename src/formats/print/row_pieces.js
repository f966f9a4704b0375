import {readProps} from '../docx/props';
import {html} from '../layout/html';
import {rowAttributes} from '../layout/table_layout';
import {isOn, valueOf} from '../xml/query';
import {flag} from './data_attributes';
import {deal} from './deal';

const LONGEST_CELL = 20000;

/** A PDF viewer shows a hairline between fills that only touch, so each overlaps its neighbours. */
const withoutSeams = style =>
  style.replace(
    /background-color:([^;]+);/,
    '$&box-shadow:2px 0 $1,-2px 0 $1;',
  );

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
      style: withoutSeams(attributes.style),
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
export function* rowPieces(renderer, {row, settings, cells}, labels) {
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
          isInTable: true,
          labels,
        }),
        {isExact, continues},
      ),
    );
    yield html('tr', {...attributes, ...continues}, skipped + written.join(''));
  }
}
