import sum from 'lodash-es/sum';
import {withAttrs} from '../../formats/document/schema';
import {readProps} from '../../formats/docx/props';
import {
  columnCount,
  gridCount,
  MOST_CELLS,
  slotAt,
  slotsOf,
} from '../../formats/docx/table_grid';
import {tag, valueTag} from '../../formats/xml/write_xml';
import {
  emptyLike,
  inserted,
  withChildren,
  without,
  withProps,
} from './table_parts';

const USUAL_COLUMN = 2000;

/** A row or cell with one of its counts of grid columns changed by `step`. */
function recounted(node, name, step, usual = 0) {
  const count = (gridCount(node.attrs.props, name) || usual) + step;
  return withProps(node, {[name]: count > usual && valueTag(name, count)});
}

const respanned = (cell, step) => recounted(cell, 'w:gridSpan', step, 1);

function gridOf(table) {
  const columns = Math.max(columnCount(table), table.attrs.grid.length);
  return Array.from(
    {length: columns},
    (_, index) => table.attrs.grid[index] || USUAL_COLUMN,
  );
}

/** The table on a new grid, with each cell's own width to match. */
function regridded(table, rows, grid) {
  const resized = ({cell, from, to}) => {
    const type = readProps(cell.attrs.props)['w:tcW']?.attrs['w:type'];
    const width = sum(grid.slice(from, to));
    const value = {dxa: width, pct: Math.round((5000 * width) / sum(grid))}[
      type
    ];
    return value
      ? withProps(cell, {'w:tcW': tag('w:tcW', {'w:w': value, 'w:type': type})})
      : cell;
  };
  return withChildren(
    withAttrs(table, {grid}),
    rows.map(row => withChildren(row, slotsOf(row).map(resized))),
  );
}

/** Adds a grid column at `column`, like the one at `modelColumn`. The table keeps its width. */
export function withColumn(table, column, modelColumn) {
  if (table.children.some(row => row.childCount >= MOST_CELLS)) {
    return table;
  }
  const rows = table.children.map(row => {
    const slots = slotsOf(row);
    if (column < slots[0].from || column > slots.at(-1).to) {
      return recounted(
        row,
        column < slots[0].from ? 'w:gridBefore' : 'w:gridAfter',
        1,
      );
    }
    const index = slots.filter(({to}) => to <= column).length;
    if (slots[index]?.from < column) {
      return row.copy(
        row.content.replaceChild(index, respanned(slots[index].cell, 1)),
      );
    }
    const {cell} = slotAt(row, modelColumn) ?? slots[index] ?? slots.at(-1);
    return withChildren(
      row,
      inserted(
        row.children,
        index,
        emptyLike(cell, {'w:gridSpan': null, 'w:vMerge': null}),
      ),
    );
  });
  const grid = gridOf(table);
  const wider = inserted(
    grid,
    column,
    Math.round(
      sum(grid) / Math.max(...table.children.map(row => row.childCount)),
    ),
  );
  return regridded(
    table,
    rows,
    wider.map(width => Math.round((width * sum(grid)) / sum(wider))),
  );
}

/** Removes a grid column. A cell that spans it narrows, and a row left with no cell goes. */
export function withoutColumn(table, column) {
  let rows = table.children.map(row => {
    const slots = slotsOf(row);
    const index = slots.findIndex(
      ({from, to}) => from <= column && column < to,
    );
    if (index < 0) {
      return recounted(
        row,
        column < slots[0].from ? 'w:gridBefore' : 'w:gridAfter',
        -1,
      );
    }
    const {cell, from, to} = slots[index];
    if (to - from > 1) {
      return row.copy(row.content.replaceChild(index, respanned(cell, -1)));
    }
    return slots.length > 1
      ? withChildren(row, without(row.children, index))
      : row;
  });
  for (let index = rows.length - 1; index >= 0; index--) {
    const [only, other] = slotsOf(table.child(index));
    if (!other && only.from === column && only.to === column + 1) {
      rows = without(rows, index);
    }
  }
  return regridded(
    table,
    rows,
    gridOf(table).filter((_, index) => index !== column),
  );
}
