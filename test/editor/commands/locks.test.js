import {bookmark, field, p, r, sdt, tbl, tc, tr} from '../../support/docx';
import {edit} from '../../support/editing';
import {numberedLines, tracked} from '../../support/samples';

const PAGE = field('PAGE', '4');

test('Select all and Delete leaves the chips and bookmarks', async () => {
  const editing = await edit(
    p(r('One') + PAGE) + p(bookmark(r('Two'))) + p(tracked('ins', 'new')),
  );
  expect(await editing.selectAll().delete().savedBody()).toBe(
    p(PAGE + bookmark('') + tracked('ins', 'new')),
  );
});

test('Backspace after a chip keeps it, says why and steps over it', async () => {
  const editing = await edit(p(r('Page ') + PAGE + r(' of 9')));
  editing.before(' of 9').backspace();
  expect(editing.refusal).toBe('field');
  expect(editing.type('#').texts).toEqual(['Page #4 of 9']);
});

test('an edit that the browser made over a chip is made again around it', async () => {
  const editing = await edit(p(r('ab') + PAGE + r('cd')));
  editing.select('b', 'c');
  editing.dispatch(
    editing.state.tr.insertText('X').setMeta('uiEvent', 'input'),
  );
  expect(editing.texts).toEqual(['aX4d']);
});

test('a bookmark does not stop Backspace from joining paragraphs', async () => {
  const editing = await edit(p(bookmark(r('One'))) + p(bookmark(r('Two'), 2)));
  expect(await editing.before('Two').backspace().savedBody()).toBe(
    p(bookmark(r('One')) + bookmark(r('Two'), 2)),
  );
});

test('Backspace and Delete join paragraphs across the edge of a group', async () => {
  const editing = await edit(numberedLines(140));
  editing.before('Line 65.').backspace().after('Line 128.').delete();
  expect(editing.texts).toEqual(
    expect.arrayContaining(['Line 64.Line 65.', 'Line 128.Line 129.']),
  );
});

test('a section break stops a join', async () => {
  const editing = await edit(p('One', '<w:sectPr/>') + p('Two'));
  expect(editing.before('Two').backspace().refusal).toBe('section');
});

test('a wrapper and a bookmark outlive the table that they were in', async () => {
  const editing = await edit(
    p('Before') + tbl([sdt(tr([tc(p(bookmark(r('Cell'))))]))]) + p('After'),
  );
  const body = await editing.select('Before', 'After').backspace().savedBody();
  expect(body).toBe(p(bookmark('')) + sdt(''));
});

test.each([
  ['locked', '<w:lock w:val="sdtContentLocked"/>'],
  ['bound', '<w:dataBinding w:xpath="/title"/>'],
])('a %s control refuses typing', async (reason, settings) => {
  const editing = await edit(sdt(p('Fixed'), settings));
  expect(editing.after('Fix').type('!')).toMatchObject({
    refusal: reason,
    texts: ['Fixed'],
  });
});

test('paragraphs added at either end of a control stay inside it', async () => {
  const editing = await edit(p('Before') + sdt(p('Inside')) + p('After'));
  editing.after('Inside').enter().before('Inside').enter();
  expect(await editing.savedBody()).toBe(
    p('Before') + sdt(p() + p('Inside') + p()) + p('After'),
  );
});
