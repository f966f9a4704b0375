import {
  buildParagraph,
  buildTable,
  buildText,
} from '../../../src/formats/document/build';
import {slotsOf} from '../../../src/formats/docx/table_grid';
import {field, p, tbl, tc, tr} from '../../support/docx';
import {edit, editFile} from '../../support/editing';
import {MERGE_REST, MERGE_TOP, span} from '../../support/samples';

const MERGED =
  tbl(
    [
      tr([tc('Wide', span(2)), tc('Tall', MERGE_TOP)]),
      tr(['Left', 'Mid', tc('', MERGE_REST)]),
    ],
    {columns: 3},
  ) + p();

/** Each saved row as text: `+` for each extra column, `^` to continue a merge, `.` if empty. */
async function savedShape(editing) {
  const {state} = await editFile(await editing.save());
  const describe = ({cell, from, to, merge}) =>
    (merge === 'continue' ? '^' : cell.textContent || '.') +
    '+'.repeat(to - from - 1);
  return state.doc.firstChild.firstChild.children.map(row =>
    slotsOf(row).map(describe).join(' '),
  );
}

test.each([
  ['Wide', 'addRow', ['Wide+ Tall', '.+ ^', 'Left Mid ^']],
  ['Tall', 'addRow', ['Wide+ Tall', 'Left Mid ^', '. . .']],
  ['Left', 'addColumn', ['Wide++ Tall', 'Left . Mid ^']],
  ['Tall', 'addColumn', ['Wide+ Tall .', 'Left Mid ^ .']],
  ['Wide', 'removeRow', ['Left Mid Tall']],
  ['Left', 'removeColumn', ['Wide Tall', 'Mid ^']],
  ['Wide', 'removeColumn', ['Tall', '^']],
])(
  'from the cell "%s", %s respects merged cells',
  async (cell, command, shape) => {
    const editing = await edit(MERGED);
    expect(
      await savedShape(editing.after(cell).run(command, {isAfter: true})),
    ).toEqual(shape);
  },
);

test.each(['Row', 'Column', 'Table'])(
  'a %s that holds a chip is not removed',
  async part => {
    const editing = await edit(
      tbl([
        tr([tc(p('Due') + p(field('DATE', 'today'))), 'B']),
        tr(['C', 'D']),
      ]) + p(),
    );
    expect(editing.after('Due').run(`remove${part}`).refusal).toBe(
      part.toLowerCase(),
    );
    expect(await editing.save()).toBe(editing.file.bytes);
  },
);

test('a new table takes the caret, and has a paragraph after it', async () => {
  const editing = await edit(p('Intro'));
  editing.after('Intro').run('insertTable', {rows: 1, columns: 2}).type('A');
  expect(editing.texts).toEqual(['Intro', 'A', '', '']);
});

test('Enter at the top of a table that starts the document opens a paragraph above it', async () => {
  const editing = await edit(MERGED);
  expect(await editing.before('Wide').enter().type('Title').savedBody()).toBe(
    p('Title') + MERGED,
  );
});

test('a table gets no more than the 63 columns that Word allows, and loses no text', () => {
  const cells = Array.from({length: 65}, (_, index) => [
    buildParagraph(buildText(`${index + 1};`)),
  ]);
  const row = buildTable([cells]).firstChild;
  expect([row.childCount, row.lastChild.textContent]).toEqual([
    63,
    '63;64;65;',
  ]);
});
