import {describeHunk} from '../../src/editor/review/describe_hunk';
import {hunksOf, revertHunk} from '../../src/editor/review/hunks';
import {field, p, r, tbl, tr} from '../support/docx';
import {edit} from '../support/editing';

const hunks = ({state, file}) => hunksOf(state.doc, file.doc);
const changes = editing =>
  hunks(editing).map(hunk => describeHunk(hunk, editing.file.styles));
const revert = (editing, index) =>
  editing.dispatch(revertHunk(editing.state.tr, hunks(editing)[index]));

test('a change is told word by word, formatting included', async () => {
  const editing = await edit(p('Pay the rent monthly'));
  editing
    .select('rent')
    .run('bold')
    .select('monthly')
    .type('weekly')
    .run('align', {alignment: 'center'});
  expect(changes(editing)).toEqual([
    {
      title: 'Text edited',
      notes: ['Bold', 'Centred'],
      parts: [
        {text: 'Pay the ', change: null},
        {text: 'rent', change: 'formatted'},
        {text: ' ', change: null},
        {text: 'monthly', change: 'removed'},
        {text: 'weekly', change: 'added'},
      ],
    },
  ]);
});

test('an added space is a change', async () => {
  const editing = await edit(p('One two'));
  expect(changes(editing.after('One').type(' '))[0].parts).toContainEqual({
    text: ' ',
    change: 'added',
  });
});

test('neighbouring paragraphs and cells revert one by one', async () => {
  const editing = await edit(p('One') + p('Two') + tbl([tr(['A', 'B'])]) + p());
  ['One', 'Two', 'A', 'B'].forEach(text => editing.after(text).type('!'));
  revert(editing, 2);
  expect(revert(editing, 1).texts).toEqual(['One!', 'Two', 'A', 'B!', '']);
});

test('a split and an added row each revert whole', async () => {
  const editing = await edit(
    p(r('Page ') + field('PAGE', '1')) +
      p('Same') +
      tbl([tr(['A', 'B'])]) +
      p(),
  );
  editing.after('Page').enter().after('A').run('addRow', {isAfter: true});
  expect(changes(editing).map(({title}) => title)).toEqual([
    'Paragraph added',
    'Row added',
  ]);
  revert(editing, 0);
  expect(await revert(editing, 0).save()).toBe(editing.file.bytes);
});
