import sum from 'lodash-es/sum';
import {widenedColumns} from '../../formats/print/widened_columns';
import {lengthOf, rectOf, storyOf, textEdgesOf} from './measure';
import {columnOf} from './pieces';

const outerWidthOf = block =>
  rectOf(block).width +
  lengthOf(block, 'marginLeft') +
  lengthOf(block, 'marginRight');

/** The part of its width that a cell cannot do without. Above 1, it is too narrow. */
function neededShareOf(cell) {
  const {left, right} = textEdgesOf(cell);
  const widest = Math.max(0, ...[...cell.children].map(outerWidthOf));
  return 1 + (widest - (right - left)) / (rectOf(cell).width || 1);
}

function leastWidths(table, widths) {
  const least = widths.map(() => 0);
  table.classList.add('narrowest');
  for (const cell of [...table.rows].flatMap(row => [...row.cells])) {
    const share = neededShareOf(cell);
    const from = columnOf(cell);
    for (let at = from; at < from + cell.colSpan; at++) {
      least[at] = Math.max(least[at], share * widths[at]);
    }
  }
  table.classList.remove('narrowest');
  return least;
}

function fit(table) {
  const columns = [...table.querySelectorAll(':scope > colgroup > col')];
  const {width} = rectOf(table);
  const widths = columns.map(
    ({style}) => (parseFloat(style.width) * width) / 100,
  );
  const least = leastWidths(table, widths);
  if (least.some((needed, at) => needed > widths[at])) {
    const {left, right} = textEdgesOf(storyOf(table));
    const indent = table.matches('[data-align=start]')
      ? lengthOf(table, 'marginInlineStart')
      : 0;
    const room = Math.max(right - left - indent - width, 0);
    const widened = widenedColumns(widths, least, room);
    table.style.setProperty('--fitted', `${sum(widened)}px`);
    columns.forEach(({style}, at) => {
      style.width = `${(100 * widened[at]) / sum(widened)}%`;
    });
  }
}

/** Widens columns to their longest word, in a container's autofit tables that have new rows. */
export function fitNewTables(container) {
  for (const table of container.querySelectorAll('[data-unfitted]')) {
    table.removeAttribute('data-unfitted');
    fit(table);
  }
}
