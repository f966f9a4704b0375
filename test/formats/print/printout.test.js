import {openFile} from '../../../src/formats/open_file';
import {printHtml} from '../../../src/formats/print/print_html';
import {printoutOf} from '../../../src/formats/print/printout';
import {docx, field, fieldMark, p, r, sdt, tbl, tr} from '../../support/docx';
import {section} from '../../support/sections';

async function firstSection(bytes, name) {
  const file = await openFile(await bytes, name);
  const [{setup, blocks}] = (await printoutOf(file, file.doc, 'A4')).sections;
  const pieces = [...blocks];
  return {
    setup,
    html: pieces.join(''),
    texts: pieces.map(piece => piece.replace(/<[^>]*>/g, '')),
  };
}

test('fields, controls and insertions print as their text', async () => {
  const body = p(
    field('DATE', 'Today, ') +
      sdt(r('chosen ')) +
      `<w:ins>${r('added')}</w:ins>`,
  );
  expect((await firstSection(docx(body))).texts).toEqual([
    'Today, chosen added',
  ]);
});

test('a button field prints as its label', async () => {
  const instruction =
    '<w:r><w:instrText> MACROBUTTON NoMacro [Your name] </w:instrText></w:r>';
  const body = p(fieldMark('begin') + instruction + fieldMark('end'));
  expect((await firstSection(docx(body))).texts).toEqual(['[Your name]']);
});

test('what is deleted or hidden does not print', async () => {
  const deleted = '<w:del><w:r><w:delText>old price</w:delText></w:r></w:del>';
  const body = [
    p(r('Kept') + deleted + r('secret', '<w:vanish/>')),
    p(deleted, '<w:rPr><w:del/></w:rPr>'),
    tbl([tr(['old', 'row'], '<w:del/>')]),
  ];
  expect((await firstSection(docx(body.join('')))).texts).toEqual(['Kept']);
});

test('only web, mail and phone links stay links', async () => {
  const link = id => `<w:hyperlink r:id="${id}">${r(id)}</w:hyperlink>`;
  const related = [
    ['web', 'hyperlink', 'https://example.com/'],
    ['disk', 'hyperlink', 'file:///notes.txt'],
  ];
  const {html} = await firstSection(
    docx(p(link('web') + link('disk')), {related}),
  );
  expect(html.match(/<a [^>]*>/g)).toEqual(['<a href="https://example.com/">']);
});

test('a chart keeps its room, under its name', async () => {
  const chart =
    '<w:r><w:drawing><wp:inline><wp:extent cx="2540000" cy="1270000"/><a:graphic><a:graphicData><c:chart/></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>';
  const {html} = await firstSection(docx(p(chart)));
  expect(html).toMatch(/--width:200;height:calc\(100\*.*class="absent">Chart</);
});

test('plain text stays text, a line to a paragraph', async () => {
  const {texts} = await firstSection(
    Buffer.from('<b>\n\n# & more'),
    'Notes.txt',
  );
  expect(texts).toEqual(['&lt;b&gt;', '', '# &amp; more']);
});

test('Markdown names a picture that it would have to fetch', async () => {
  const {html} = await firstSection(
    Buffer.from('![A map](https://example.com/map.png)'),
    'Trip.md',
  );
  expect(html).toContain('A map');
  expect(html).not.toContain('example.com');
});

test('a very long paragraph or table comes in short pieces', async () => {
  const body =
    p('word '.repeat(9000)) + tbl(Array(2000).fill(tr(['one', 'two'])));
  const {texts} = await firstSection(docx(body));
  expect(Math.max(...texts.map(text => text.length))).toBeLessThan(5000);
  expect(texts.join('')).toHaveLength(9000 * 5 + 2000 * 6);
});

test('a Letter page keeps its margins and the size of its text on A4', async () => {
  const {setup} = await firstSection(docx(p() + section('', [12240, 15840])));
  expect(setup).toMatchObject({
    scale: 1,
    stretch: 451 / 468,
    margins: {left: 72, right: 72},
  });
});

test('an A3 page is scaled down whole', async () => {
  const {setup} = await firstSection(docx(p() + section('', [23811, 16838])));
  expect(setup.paper).toEqual({width: 842, height: 595});
  expect(setup.scale).toBeCloseTo(0.707);
  expect(setup.stretch).toBeCloseTo(1);
});

test('the printed HTML bars scripts and the network, and its title stays text', () => {
  const html = printHtml({
    title: '</title><script>',
    size: {},
    styleSheet: '',
    pages: [],
  });
  expect(html).toMatch(/Content-Security-Policy" content="default-src 'none';/);
  expect(html).not.toMatch(/script-src|<script/);
});

test('a damaged header is named as the cause', async () => {
  const body =
    p() + section('<w:headerReference w:type="default" r:id="header"/>');
  await expect(firstSection(docx(body, {header: '<w:p>'}))).rejects.toThrow(
    /headers, footers or notes are damaged/,
  );
});

test('the text after a field that is begun twice still prints', async () => {
  const body = p(fieldMark('begin') + field('TITLE', 'Title')) + p('Body');
  expect((await firstSection(docx(body))).texts).toEqual(['Title', 'Body']);
});
