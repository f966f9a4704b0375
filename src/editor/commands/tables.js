import times from 'lodash-es/times';
import {buildTable} from '../../formats/document/build';
import {isLocked} from '../../formats/document/chips';
import {findAll} from '../../formats/document/walk';
import {rowSpan} from '../../formats/docx/table_grid';
import {TWIPS_PER_POINT} from '../../formats/docx/units';
import {caretNear, deleteAround} from '../transforms/delete_around';
import {changeTo} from '../transforms/difference';
import {refuse} from '../transforms/guard';
import {withColumn, withoutColumn} from '../transforms/table_columns';
import {withoutRow, withRow} from '../transforms/table_rows';
import {undoStep} from './edit_command';
import {insertBlocks} from './insert_blocks';
import {widthAvailable} from './pictures';
import {cellAt, selectCell} from './table_selection';

export const insertTable = ({rows, columns}) =>
  undoStep((tr, state) => {
    const table = buildTable(
      times(rows, () => times(columns, () => [])),
      widthAvailable(state) * TWIPS_PER_POINT,
    );
    // A table does not take the place of selected text.
    insertBlocks(tr.setSelection(caretNear(tr.doc, tr.selection.to, -1)), [
      table,
    ]);
    return selectCell(tr, tr.selection.$from.before() - table.nodeSize, 0, 0);
  });

const lockedIn = table => (table ? findAll(table, isLocked).length : 0);

/** A command from `reshape(place)`, which gives the new `table` and the caret's `row` and `column`. */
const reshaping = (part, reshape) =>
  undoStep((tr, state) => {
    const place = cellAt(state);
    if (!place) {
      return null;
    }
    const {table, row = place.rowIndex, column = place.from} = reshape(place);
    const range = [place.tablePos, place.tablePos + place.table.nodeSize];
    if (lockedIn(table) < lockedIn(place.table)) {
      return refuse(state, part);
    }
    if (!table?.childCount) {
      return deleteAround(tr, ...range);
    }
    changeTo(tr, state.tr.replaceWith(...range, table).doc);
    return selectCell(tr, place.tablePos, row, column);
  });

export const addRow = isAfter =>
  reshaping('row', ({table, rowIndex, from}) => {
    const row = isAfter ? rowIndex + rowSpan(table, rowIndex, from) : rowIndex;
    return {table: withRow(table, row, isAfter ? row - 1 : row), row};
  });

export const addColumn = isAfter =>
  reshaping('column', ({table, from, to}) => {
    const column = isAfter ? to : from;
    return {table: withColumn(table, column, isAfter ? to - 1 : from), column};
  });

export const removeRow = reshaping('row', ({table, rowIndex}) => ({
  table: withoutRow(table, rowIndex),
}));

/** In a cell that spans several columns, all of them go. */
export const removeColumn = reshaping('column', ({table, from, to}) => ({
  table: times(to - from).reduce(
    narrower => withoutColumn(narrower, from),
    table,
  ),
}));

export const removeTable = reshaping('table', () => ({table: null}));
