import clamp from 'lodash-es/clamp';
import {valueOf} from '../xml/query';
import {readProps} from './props';

// Word calls a file corrupt if a row has more.
export const MOST_CELLS = 63;
// Rows that do not line up make a finer grid.
const MOST_COLUMNS = 1000;

/** A count of grid columns in some props, such as w:gridSpan. */
export const gridCount = (props, name) =>
  clamp(Math.trunc(valueOf(readProps(props)[name])) || 0, 0, MOST_COLUMNS);

/**
 * Where each cell of a row lies on the table's grid, as `{cell, from, to, merge}`.
 * `merge` is 'restart' for the top of a vertical merge, and 'continue' for the rest of it.
 */
export function slotsOf(row) {
  let to = gridCount(row.attrs.props, 'w:gridBefore');
  return row.children.map(cell => {
    const from = to;
    const merge = readProps(cell.attrs.props)['w:vMerge'];
    to += gridCount(cell.attrs.props, 'w:gridSpan') || 1;
    return {cell, from, to, merge: merge && (valueOf(merge) ?? 'continue')};
  });
}

/** How many grid columns a table's cells reach across. */
export const columnCount = table =>
  table.children.reduce(
    (most, row) => Math.max(most, slotsOf(row).at(-1).to),
    0,
  );

/** The slot of a row, if there is such a row, that covers a grid column. */
export const slotAt = (row, column) =>
  row && slotsOf(row).find(({from, to}) => from <= column && column < to);

/** Whether the cell in a column carries on a merge from the row above. */
export function continuesMerge(table, rowIndex, column) {
  const slot = slotAt(table.maybeChild(rowIndex), column);
  const above =
    slot?.merge === 'continue' &&
    slotAt(table.maybeChild(rowIndex - 1), column);
  return (
    Boolean(above?.merge) && above.from === slot.from && above.to === slot.to
  );
}

/** How many rows the cell in a column covers, from this row down. */
export function rowSpan(table, rowIndex, column) {
  let span = 1;
  while (continuesMerge(table, rowIndex + span, column)) {
    span++;
  }
  return span;
}
