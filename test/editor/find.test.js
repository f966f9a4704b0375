import {Matches, patternFor} from '../../src/editor/find/matches';
import {replaceMatches} from '../../src/editor/find/replace';
import {bookmark, field, p, r} from '../support/docx';
import {edit} from '../support/editing';
import {tracked} from '../support/samples';

const find = ({state, file}, query, matchCase) =>
  new Matches(state.doc, patternFor(query, matchCase), file).between(
    0,
    Infinity,
  );

test.each([
  ['ignores case', 'Rent RENT rent', 'rent', 3],
  ['is plain text', 'a.c abc (a-z) $1', 'a.c', 1],
  ['takes brackets and dashes', 'a.c abc (a-z) $1', '(a-z) $', 1],
  ['matches either apostrophe', "tenant’s tenant's", "tenant's", 2],
  ['reads Hindi', 'किराया और किराया', 'किराया', 2],
])('a query %s', async (_, text, query, count) => {
  expect(find(await edit(p(text)), query)).toHaveLength(count);
});

test('case counts when asked', async () => {
  expect(find(await edit(p('Rent RENT rent')), 'Rent', true)).toHaveLength(1);
});

test('a chip’s text is found but locked, and deleted text is not found', async () => {
  const editing = await edit(
    p(r('May ') + field('DATE', '1 May') + tracked('del', 'May')),
  );
  expect(find(editing, 'may').map(match => match.isLocked)).toEqual([
    false,
    true,
  ]);
});

test('a replacement spans runs, takes the look of the first letter and keeps a bookmark', async () => {
  const editing = await edit(
    p(r('The ') + r('le', '<w:b/>') + bookmark('') + r('ssee, the lessee')),
  );
  editing.dispatch(
    replaceMatches(editing.state.tr, find(editing, 'lessee'), '$&'),
  );
  expect(await editing.savedBody()).toBe(
    p(r('The ') + r('$&amp;', '<w:b/>') + bookmark('') + r(', the $&amp;')),
  );
});
