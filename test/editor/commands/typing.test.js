import {NodeSelection} from 'prosemirror-state';
import {p, r, sdt, tbl, tc, tr} from '../../support/docx';
import {edit} from '../../support/editing';
import {
  listed,
  numberedLines,
  NUMBERING,
  picture,
  WITH_IMAGE,
} from '../../support/samples';

test('hidden text outlives the deletion of what is around it', async () => {
  const hidden = r('unseen', '<w:vanish/>');
  const editing = await edit(p(r('ab') + hidden + r('cd')));
  expect(await editing.select('b', 'c').backspace().savedBody()).toBe(
    p(r('a') + hidden + r('d')),
  );
});

test('text typed after a link does not look like one', async () => {
  const link = `<w:hyperlink w:anchor="top">${r('Top', '<w:rStyle w:val="Hyperlink"/><w:b/>')}</w:hyperlink>`;
  const editing = await edit(p(link));
  expect(await editing.after('Top').type('!').savedBody()).toBe(
    p(link + r('!', '<w:b/>')),
  );
});

test('text typed over Select all looks like the first text', async () => {
  const editing = await edit(p(r('Old', '<w:i/>')) + p('Rest'));
  expect(await editing.selectAll().type('New').savedBody()).toBe(
    p(r('New', '<w:i/>')),
  );
});

test('text typed over a selection of many groups lands where the selection began', async () => {
  const editing = await edit(numberedLines(400));
  editing.before('Line 65.').backspace().select('70.', 'Line 399').type('X');
  expect(editing.texts.slice(-2)).toEqual(['Line X.', 'Line 400.']);
});

test('Backspace at the start of an item takes its number, and only then joins', async () => {
  const editing = await edit(p('One', listed(1)) + p('Two', listed(1)), {
    numbering: NUMBERING,
  });
  expect(await editing.before('Two').backspace().savedBody()).toBe(
    p('One', listed(1)) + p('Two'),
  );
  expect(editing.backspace().texts).toEqual(['OneTwo']);
});

test('Enter twice leaves a table that ends the document', async () => {
  const table = tbl([tr(['First', 'Last'])]);
  const editing = await edit(table);
  expect(
    await editing.after('Last').enter().enter().type('Below').savedBody(),
  ).toBe(table + p('Below'));
});

test('a control at the end of a cell keeps a paragraph', async () => {
  const table = content => tbl([tr([tc(content)])]) + p();
  const editing = await edit(table(p('Name') + sdt(p('Value'))));
  expect(await editing.select('Name', 'Value').delete().savedBody()).toBe(
    table(p() + sdt(p())),
  );
});

test('text typed while a picture is selected goes after it', async () => {
  const editing = await edit(p(picture()), WITH_IMAGE);
  const {doc, tr: selecting} = editing.state;
  editing.dispatch(selecting.setSelection(NodeSelection.create(doc, 2)));
  expect(
    editing.type('Fig.').paragraphs[0].children.map(node => node.type.name),
  ).toEqual(['picture', 'text']);
});
