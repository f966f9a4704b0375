import {labelledParagraphs} from '../../../src/editor/on_device/labelled_paragraphs';
import {p, r, tbl, tr} from '../../support/docx';
import {edit} from '../../support/editing';

async function read(body, parts) {
  const {state, file} = await edit(body, parts);
  return labelledParagraphs(state.doc, file);
}

test('hidden text is not read', async () => {
  const body = p(r('Pay £5.') + r(' Or £9.', '<w:vanish/>'));
  expect(await read(body)).toMatchObject([{text: 'Pay £5.'}]);
});

test('text that a style hides is not read', async () => {
  const styles =
    '<w:style w:type="character" w:styleId="Secret"><w:rPr><w:vanish/></w:rPr></w:style>';
  const body = p(r('Pay £5.') + r(' Or £9.', '<w:rStyle w:val="Secret"/>'));
  expect(await read(body, {styles})).toMatchObject([{text: 'Pay £5.'}]);
});

test('line breaks are kept', async () => {
  const body = p(`${r('Asha')}<w:r><w:br/></w:r>${r('Pune')}`);
  expect(await read(body)).toMatchObject([{text: 'Asha\nPune'}]);
});

test('a cell is labelled by its row and its column', async () => {
  const rows = [tr(['No.', 'Item', 'Amount']), tr(['1', 'Paper', '₹200'])];
  expect(await read(tbl(rows, {columns: 3}) + p())).toContainEqual(
    expect.objectContaining({text: '₹200', label: 'Paper, Amount'}),
  );
});

test('the first row of a form is no heading for the rest', async () => {
  const rows = [tr(['Name:', 'Asha']), tr(['Born:', '1 May 1990'])];
  expect(await read(tbl(rows) + p())).toContainEqual(
    expect.objectContaining({text: '1 May 1990', label: 'Born'}),
  );
});
