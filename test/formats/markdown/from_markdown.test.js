import {documentFromMarkdown} from '../../../src/formats/markdown/from_markdown';
import {bodyOf, p, partsOf, r} from '../../support/docx';
import {edit, editFile} from '../../support/editing';

async function saved(markdown) {
  const doc = documentFromMarkdown(markdown);
  doc.check();
  return (await edit(p())).file.save(doc);
}

const valuesOf = (name, xml) =>
  Array.from(xml.matchAll(`<w:${name} w:val="(\\w+)"`), match => match[1]).join(
    ' ',
  );

test('headings take real styles', async () => {
  const parts = await partsOf(await saved('# One\n## Two\n##### Five'));
  expect(valuesOf('pStyle', parts['word/document.xml'])).toBe(
    'Heading1 Heading2 Heading3',
  );
  expect(parts['word/styles.xml']).toContain('heading 3');
});

test('lists nest, and each counts afresh unless it carries on', async () => {
  const bytes = await saved('1. a\n   - b\n\ntext\n\n2. c\n\ntext\n\n1. d\n2.');
  const body = await bodyOf(bytes);
  expect(valuesOf('numId', body)).toBe('1 2 1 3 3');
  expect(valuesOf('ilvl', body)).toBe('0 1 0 0 0');
  expect((await partsOf(bytes))['word/numbering.xml']).toContain('"bullet"');
});

test('a table is a table, with a bold header and its columns’ alignment', async () => {
  const body = await bodyOf(await saved('| Item | Cost |\n|-|-:|\n| a<br>b |'));
  expect(body.match(/<w:tc>/g)).toHaveLength(4);
  expect(body).toContain(r('Item', '<w:b/><w:bCs/>'));
  expect(body).toContain('<w:br/>');
  expect(valuesOf('jc', body)).toBe('right right');
});

test('the lines of an address stay lines', async () => {
  expect((await editFile(await saved('Flat 2\n*Pune*'))).texts).toEqual([
    'Flat 2\nPune',
  ]);
});

test('nothing in a draft loads or runs', async () => {
  const bytes = await saved(
    '<script>x</script> ![logo](https://example.com/a.png) [app](intent://x) [site](https://example.org)',
  );
  expect((await editFile(bytes)).texts).toEqual([
    '<script>x</script> logo app site',
  ]);
  const related = (await partsOf(bytes))['word/_rels/document.xml.rels'];
  expect(related.match(/Target="[^"]+"/g)).toEqual([
    'Target="https://example.org"',
  ]);
});
