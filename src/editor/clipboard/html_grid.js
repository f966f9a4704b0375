import dropRightWhile from 'lodash-es/dropRightWhile';
import {MOST_CELLS} from '../../formats/docx/table_grid';

/** An HTML table's cells by row and column. Where a merged cell reaches, there is null. */
export function gridOf(table) {
  const grid = Array.from(table.rows, () => []);
  grid.forEach((row, index) => {
    let column = 0;
    for (const cell of table.rows[index].cells) {
      while (row[column] !== undefined) {
        column++;
      }
      const end = column + Math.min(cell.colSpan, MOST_CELLS);
      for (const reached of grid.slice(index, index + (cell.rowSpan || 1))) {
        reached.length = Math.max(reached.length, end);
        reached.fill(null, column, end);
      }
      row[column] = cell;
    }
  });
  // Pages write colspan="100" for a cell as wide as the table.
  return grid
    .map(row => dropRightWhile(row, cell => !cell))
    .filter(row => row.length > 0);
}
