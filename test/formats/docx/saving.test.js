import {
  COMMON,
  STRICT,
  TRANSITIONAL,
} from '../../../src/formats/xml/namespaces';
import {
  bookmark,
  docx,
  field,
  p,
  partsOf,
  r,
  sdt,
  tbl,
  tc,
  tr,
} from '../../support/docx';
import {edit, editFile} from '../../support/editing';

const withMainPart = xml => docx('', {files: {'word/document.xml': xml}});
const mainPartOf = async editing =>
  (await partsOf(await editing.save()))['word/document.xml'];

test('only the edited paragraph is written anew', async () => {
  const odd =
    "\r\n  <w:p  w:rsidR='1'><w:r><w:t>&#65;</w:t></w:r></w:p><!-- note -->";
  const editing = await edit(odd + p('Two') + odd);
  expect(await editing.after('Two').type('!').savedBody()).toBe(
    odd + p('Two!') + odd,
  );
});

test.each([
  [
    'unknown properties',
    p(r('Text', '<w:b/><w14:glow w14:rad="1"/>'), '<w:keepNext/><w14:odd/>'),
  ],
  ['a bookmark', p(bookmark(r('Text')))],
  ['a field', p(r('Text') + field('PAGE', '4'))],
  [
    'a note reference',
    p(
      r('Text') +
        '<w:r><w:rPr><w:i/></w:rPr><w:footnoteReference w:id="2"/></w:r>',
    ),
  ],
  [
    'a link in a smart tag',
    p(
      `<w:smartTag w:element="x"><w:smartTagPr/><w:hyperlink w:anchor="a">${r('Text here')}</w:hyperlink></w:smartTag>`,
    ),
  ],
  ['an element that has no handler', p(r('Text') + '<w14:future w14:a="1"/>')],
  ['its table', tbl([tr([sdt(tc('Text')), 'Other'], '<w:cantSplit/>')])],
  ['its content control', sdt(p('Text'), '<w:alias w:val="Name"/>')],
])('an edited paragraph keeps %s', async (_, body) => {
  const editing = await edit(body);
  expect(await editing.after('Text').type('!').savedBody()).toBe(
    body.replace('Text', 'Text!'),
  );
});

test('typing in an address keeps its line breaks and a page break', async () => {
  const editing = await edit(
    p(
      '<w:r><w:br w:type="page"/><w:t>Flat 4</w:t><w:br/><w:t>Mill Road</w:t><w:br/><w:t>Pune</w:t></w:r>',
    ),
  );
  const body = await editing.after('Mill').type('er').savedBody();
  expect(body.match(/<w:br[^>]*>/g)).toEqual([
    '<w:br w:type="page"/>',
    '<w:br/>',
    '<w:br/>',
  ]);
});

test('a paragraph that was only formatted is saved along with one that was typed in', async () => {
  const editing = await edit(p('One') + p('Two'));
  editing.after('One').type('!').select('Two').run('italic');
  expect(await editing.savedBody()).toBe(
    p('One!') + p(r('Two', '<w:i/><w:iCs/>')),
  );
});

test('edit, save, undo and save gives every part back', async () => {
  const original = await docx(
    p(bookmark(r('One'))) + tbl([tr(['A', 'B'])]) + p('Two'),
  );
  const editing = await editFile(original);
  await editing.after('On').enter().selectAll().backspace().type('New').save();
  expect(await editing.undoAll().save()).toEqual(original);
});

test.each([
  ['markup', '<w:p> & </w:t>', '<w:p> & </w:t>'],
  ['emoji and Hindi', '👩‍👩‍👧 नमस्ते', '👩‍👩‍👧 नमस्ते'],
  ['spaces at either end', '  a  ', '  a  '],
  ['control characters', 'a\u0000\u0007\ud800\uffffb', 'ab'],
  ['tabs and vertical tabs', 'a\tb\vc', 'a\tb\nc'],
])('typed %s reopens as text', async (_, typed, expected) => {
  const editing = await edit(p());
  expect((await editFile(await editing.type(typed).save())).texts).toEqual([
    expected,
  ]);
});

test('a BOM stays', async () => {
  const xml = `\ufeff<w:document xmlns:w="${STRICT.w}"><w:body>${p('Text')}</w:body></w:document>`;
  const editing = await editFile(await withMainPart(xml));
  expect(await mainPartOf(editing.after('Text').type('!'))).toBe(
    xml.replace('Text', 'Text!'),
  );
});

test('elements are matched by namespace, whatever their prefix', async () => {
  const xml = `<x:document xmlns:x="${TRANSITIONAL.w}"><x:body><x:p><x:r><x:rPr><x:sz x:val="40"/></x:rPr><x:t>Text</x:t></x:r></x:p></x:body></x:document>`;
  const editing = await editFile(await withMainPart(xml));
  expect(await mainPartOf(editing.after('Text').type('!'))).toContain(
    `<w:p xmlns:w="${TRANSITIONAL.w}">${r('Text!', '<w:sz w:val="40"/>')}</w:p>`,
  );
});

test('a body with no paragraph takes one, before its section', async () => {
  const editing = await edit('<w:sectPr/>');
  expect(await editing.type('New').savedBody()).toBe(p('New') + '<w:sectPr/>');
});

test('a split keeps Word’s id on the first half and the section on the last', async () => {
  const editing = await edit(
    `<w:p w14:paraId="0A"><w:pPr><w:sectPr/></w:pPr>${r('OneTwo')}</w:p>`,
  );
  expect(await editing.after('One').enter().savedBody()).toBe(
    `<w:p w14:paraId="0A">${r('One')}</w:p>` + p('Two', '<w:sectPr/>'),
  );
});

test('content split from a paragraph keeps the prefixes that the paragraph declared', async () => {
  const declaration = `xmlns:w14="${COMMON.w14}"`;
  const paragraph = text =>
    `<w:p ${declaration}>${r(text, '<w14:ligatures w14:val="all"/>')}</w:p>`;
  const editing = await editFile(
    await withMainPart(
      `<w:document xmlns:w="${TRANSITIONAL.w}"><w:body>${paragraph('OneTwo')}</w:body></w:document>`,
    ),
  );
  expect(await editing.after('One').enter().savedBody()).toBe(
    paragraph('One') + paragraph('Two'),
  );
});
