import {widenedColumns} from '../../../src/formats/print/widened_columns';

test.each([
  ['nothing if its words fit', [40, 50, 10], 30, [50, 50, 50]],
  ['the room beside the table first', [70, 10, 10], 30, [70, 50, 50]],
  ['what the others can spare next', [90, 10, 30], 10, [90, 30, 40]],
  ['nothing if there is too little for it', [500, 60, 10], 0, [50, 60, 40]],
])('a column takes %s', (_, least, room, widths) => {
  expect(widenedColumns([50, 50, 50], least, room)).toEqual(widths);
});
