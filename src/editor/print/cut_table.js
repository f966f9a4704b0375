import sortBy from 'lodash-es/sortBy';
import {startOfKept} from './keeping';
import {lengthOf, pixels, reachesBelow, rectOf} from './measure';
import {columnOf, pieceAfter} from './pieces';

/** The cells of earlier rows that reach down into a row, as `{cell, rowsLeft}`. */
const mergesInto = (rows, index) =>
  rows
    .slice(0, index)
    .flatMap((row, at) =>
      [...row.cells].map(cell => ({cell, rowsLeft: at + cell.rowSpan - index})),
    )
    .filter(({rowsLeft}) => rowsLeft > 0);

function planCells(spans, limit, planCut) {
  spans.forEach(({cell}) => cell.classList.add('from-top'));
  const plans = spans.map(span => ({
    ...span,
    cut: planCut(span.cell, limit - lengthOf(span.cell, 'paddingBottom')),
    overflows: [...span.cell.children].some(block =>
      reachesBelow(limit, rectOf(block)),
    ),
  }));
  spans.forEach(({cell}) => cell.classList.remove('from-top'));
  return plans;
}

const cutCells = plans =>
  plans.map(({cell, rowsLeft, cut}) =>
    Object.assign(pieceAfter(cell, cut?.() ?? [...cell.children]), {
      rowSpan: rowsLeft,
    }),
  );

/** The table's next piece: its columns and heading again, and these rows. */
function restOf(table, rows) {
  const [body] = table.tBodies;
  const opening = [...table.children]
    .filter(part => part !== body)
    .map(part => part.cloneNode(true));
  const piece = pieceAfter(table, opening);
  piece
    .querySelectorAll('[data-footnote]')
    .forEach(mark => mark.removeAttribute('data-footnote'));
  piece.createTBody().append(...rows);
  return [piece];
}

/** Plans a cut through a row if the row allows it, or else between two. `planCut` plans a cell's. */
export function planTableCut(table, limit, isForced, planCut) {
  const rows = [...(table.tBodies[0]?.rows ?? [])];

  function through(index, force) {
    const row = rows[index];
    const own = [...row.cells].map(cell => ({cell, rowsLeft: cell.rowSpan}));
    const plans = planCells(
      [...mergesInto(rows, index), ...own],
      limit,
      (cell, end) => planCut(cell, end, force),
    );
    const leastHeight = pixels(row.style.getPropertyValue('--height'));
    const isAllowed =
      !row.hasAttribute('data-whole') && rectOf(row).top + leastHeight <= limit;
    const isUseful =
      plans.some(({overflows}) => overflows) &&
      plans.every(({cell, cut}) => cut || cell.parentNode !== row);
    return (
      (isAllowed || force) &&
      isUseful &&
      (() =>
        restOf(table, [
          pieceAfter(row, sortBy(cutCells(plans), columnOf)),
          ...rows.slice(index + 1),
        ]))
    );
  }

  function before(index) {
    const row = rows[index];
    if (index === 0 || !row) {
      return null;
    }
    const plans = planCells(mergesInto(rows, index), limit, planCut);
    return () => {
      row.append(...sortBy([...cutCells(plans), ...row.cells], columnOf));
      return restOf(table, rows.slice(index));
    };
  }

  if (rows.length === 0) {
    return null;
  }
  const over = rows.findIndex(row => reachesBelow(limit, rectOf(row)));
  if (over < 0) {
    return () => [];
  }
  return isForced
    ? before(over) || through(over, true) || before(over + 1)
    : through(over, false) || before(startOfKept(rows, over));
}
