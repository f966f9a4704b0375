import fs from 'node:fs';
import times from 'lodash-es/times';
import {bookmark, docx, field, p, r, tbl, tc, tr} from '../support/docx';
import {PAGE_BREAK, section, sectionBreak} from '../support/sections';
import {printed} from './support/pdf';

const TAB = '<w:r><w:tab/></w:r>';
const [LEFT, RIGHT, BOTTOM] = [72, 523, 770];

const numbered = (name, count) => times(count, index => `${name}${index}`);
const found = (pages, name) =>
  pages.flatMap(({text}) => text.match(new RegExp(`${name}\\d+`, 'g')) ?? []);
const expectNear = (length, wanted) =>
  expect(Math.abs(length - wanted)).toBeLessThan(1.5);

test('text goes to its tab stops, and around a floating picture', async () => {
  const tabbed = (kind, text, leader = 'none') =>
    p(
      TAB + r(text, '<w:b/>'),
      `<w:tabs><w:tab w:val="${kind}" w:pos="4000" w:leader="${leader}"/></w:tabs>`,
    );
  const picture = `<w:r><w:drawing><wp:anchor distL="127000">
    <wp:positionH relativeFrom="margin"><wp:align>left</wp:align></wp:positionH>
    <wp:extent cx="1270000" cy="1270000"/><wp:wrapSquare/>
    <pic:pic><a:blip r:embed="photo"/></pic:pic></wp:anchor></w:drawing></w:r>`;
  const body = [
    tabbed('left', 'Left'),
    tabbed('right', 'Right', 'dot'),
    tabbed('center', 'Centre'),
    tabbed('decimal', '1000.5'),
    p(picture + r('Beside')),
    section(),
  ];

  const {
    bytes,
    pages: [page],
  } = await printed(
    docx(body.join(''), {
      related: [['photo', 'image', 'photo.png']],
      files: {
        'word/photo.png': fs.readFileSync('scripts/templates/portrait.png'),
      },
    }),
  );

  const stop = LEFT + 200;
  expectNear(page.find('Left').left, stop);
  expectNear(page.find('Right').right, stop);
  expectNear((page.find('Centre').left + page.find('Centre').right) / 2, stop);
  expectNear(page.find('1000.5').left, stop - 4 * 5);
  expect(page.text).toMatch(/\.{60} ?Right/);
  expectNear(page.find('Beside').left, LEFT + 110);
  expect(bytes.includes('/Subtype /Image')).toBe(true);
});

test('sections keep their orientation and running text, and page fields are filled in', async () => {
  const references =
    '<w:headerReference w:type="even" r:id="header"/><w:footerReference w:type="default" r:id="footer"/>';
  const body = [
    p(r('See page ') + field('PAGEREF mark1', '9') + PAGE_BREAK + r('Two')),
    sectionBreak(`${references}<w:titlePg/>`),
    p(bookmark(r('Three'))),
    section('', [16838, 11906]),
  ];

  const {pages} = await printed(
    docx(body.join(''), {
      settings: '<w:evenAndOddHeaders/>',
      header: p('Even header'),
      footer: p(
        field('PAGE', '7') + r(' of ') + field('NUMPAGES \\* roman', '7'),
      ),
    }),
  );

  expect(pages.map(({text, size}) => [text, size])).toEqual([
    ['See page 3', [595, 842]],
    ['Even header\nTwo', [595, 842]],
    ['Three\n3 of iii', [842, 595]],
  ]);
});

test('a paragraph, a cell and a merge that run over pages lose no word, and headings repeat', async () => {
  const rows = [
    tr(['Heading', 'Other'], '<w:tblHeader/>'),
    tr([
      tc(numbered('merge', 900).join(' '), '<w:vMerge w:val="restart"/>'),
      numbered('cell', 700).join(' '),
    ]),
    ...numbered('row', 90).map(text => tr([tc(p(), '<w:vMerge/>'), text])),
  ];
  const body =
    p(numbered('word', 1500).join(' ')) + tbl(rows, {width: 4000}) + section();

  const {pages} = await printed(docx(body));

  for (const [name, count] of Object.entries({
    word: 1500,
    merge: 900,
    cell: 700,
    row: 90,
  })) {
    expect(found(pages, name)).toEqual(numbered(name, count));
  }
  for (const {text, pieces} of pages) {
    expect(text.includes('Heading')).toBe(/(cell|row)\d/.test(text));
    expect(Math.max(...pieces.map(({baseline}) => baseline))).toBeLessThan(
      BOTTOM,
    );
    expect(Math.max(...pieces.map(({right}) => right))).toBeLessThan(RIGHT + 1);
  }
});

test('autofit columns widen to their longest word, and lines take whole rows of a grid', async () => {
  const table = (word, props) => tbl([tr([word, 'a b'])], {width: 1000, props});
  const large = text => p(r(text, '<w:sz w:val="32"/>'));
  const body = [
    table('Responsibilities'),
    table('Accountabilities', '<w:tblLayout w:type="fixed"/>'),
    table('w'.repeat(200)),
    tbl([tr(['Outer', tc(tbl([tr(['Inner', 'Last'])], {width: 9000}) + p())])]),
    large('Upper'),
    large('Lower'),
    section('<w:docGrid w:type="lines" w:linePitch="300"/>'),
  ];

  const {
    pages: [page],
  } = await printed(docx(body.join('')));

  expect(page.text).toContain('Responsibilities');
  expect(page.text).toMatch(/Acc\w+\n\w+ties/);
  expect(Math.max(...page.pieces.map(({right}) => right))).toBeLessThan(
    LEFT + 200,
  );
  expectNear(page.find('Lower').baseline - page.find('Upper').baseline, 30);
});

test('a footnote starts under its mark and runs on if it must, and endnotes come last', async () => {
  const mark = (kind, id) => `<w:r><w:${kind}Reference w:id="${id}"/></w:r>`;
  const note = (kind, id, text) =>
    `<w:${kind} w:id="${id}">${p(`<w:r><w:${kind}Ref/></w:r>${r(` ${text}`)}`)}</w:${kind}>`;
  const body = [
    p(r('First ') + mark('footnote', 5) + mark('endnote', 5) + PAGE_BREAK),
    p(r('Second ') + mark('footnote', 6)),
    ...numbered('line', 20).map(text => p(text)),
    section(),
  ];

  const {pages} = await printed(
    docx(body.join(''), {
      footnotes:
        note('footnote', 5, 'Short note') +
        note('footnote', 6, numbered('long', 1000).join(' ')),
      endnotes: note('endnote', 5, 'Last note'),
    }),
  );

  expect(pages[0].text).toBe('First 1i\n1 Short note');
  expect(pages[0].find('Short note').baseline).toBeGreaterThan(BOTTOM - 12);
  expect(pages[1].text).toMatch(/^Second 2\n[^]*2 long0 /);
  expect(found(pages, 'long')).toEqual(numbered('long', 1000));
  expect(found(pages, 'line')).toEqual(numbered('line', 20));
  expect(pages.at(-1).text).toContain('line19\ni Last note');
});

test('columns are levelled before a continuous break, and a heading stays with its text', async () => {
  const body = [
    ...numbered('line', 20).map(text => p(text)),
    sectionBreak('<w:cols w:num="2" w:space="620"/>'),
    ...times(49, () => p('Filler')),
    p('Heading', '<w:keepNext/>'),
    p('Its text'),
    section('<w:type w:val="continuous"/>'),
  ];

  const {
    pages: [first, second],
  } = await printed(docx(body.join('')));

  expectNear(first.find('line9').left, LEFT);
  expectNear(first.find('line10').left, LEFT + 241);
  expectNear(first.find('line10').baseline, first.find('line0').baseline);
  expect(first.find('Filler').baseline).toBeGreaterThan(
    first.find('line9').baseline,
  );
  expect(second.text).toBe('Heading\nIts text');
});
