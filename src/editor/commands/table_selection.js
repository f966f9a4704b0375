import sum from 'lodash-es/sum';
import {nodes} from '../../formats/document/schema';
import {continuesMerge, slotsOf} from '../../formats/docx/table_grid';
import {TWIPS_PER_POINT} from '../../formats/docx/units';
import {caretNear} from '../transforms/delete_around';
import {command} from './edit_command';

/** The innermost cell that the selection starts in, with its table and its place there. */
export function cellAt({selection: {$from}}) {
  if ($from.depth < 5 || $from.node(-1).type !== nodes.cell) {
    return null;
  }
  const table = $from.node(-3);
  const slot = slotsOf($from.node(-2))[$from.index(-2)];
  return {
    ...slot,
    table,
    tablePos: $from.before(-3),
    rowIndex: $from.index(-3),
    width: sum(table.attrs.grid.slice(slot.from, slot.to)) / TWIPS_PER_POINT,
  };
}

/** The cells of the table at a position that can be seen, as `{pos, rowIndex, from, to}`. */
function visibleCells(doc, tablePos) {
  const table = doc.nodeAt(tablePos);
  const cells = [];
  table.forEach((row, rowOffset, rowIndex) => {
    const slots = slotsOf(row);
    row.forEach((_, offset, index) =>
      cells.push({
        ...slots[index],
        rowIndex,
        pos: tablePos + rowOffset + offset + 2,
      }),
    );
  });
  return cells.filter(
    ({merge, rowIndex, from}) =>
      !merge || !continuesMerge(table, rowIndex, from),
  );
}

/** Puts the caret in the cell at a row and column, or in the nearest one before it. */
export function selectCell(tr, tablePos, row, column) {
  const cells = visibleCells(tr.doc, tablePos);
  const earlier = cells.filter(
    ({rowIndex, from}) => rowIndex <= row && from <= column,
  );
  return tr
    .setSelection(caretNear(tr.doc, (earlier.at(-1) ?? cells[0]).pos))
    .scrollIntoView();
}

export const moveToCell = step =>
  command((tr, state) => {
    const place = cellAt(state);
    if (!place) {
      return null;
    }
    const cells = visibleCells(tr.doc, place.tablePos);
    const next = cells[cells.findIndex(({cell}) => cell === place.cell) + step];
    return next
      ? tr
          .setSelection(caretNear(tr.doc, next.pos + next.cell.nodeSize, -1))
          .scrollIntoView()
      : tr;
  });
