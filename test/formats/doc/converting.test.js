import fs from 'node:fs';
import {nodes} from '../../../src/formats/document/schema';
import {findAll} from '../../../src/formats/document/walk';
import {openFile} from '../../../src/formats/open_file';
import {doc, sizedSprm, sprm, words} from '../../support/doc';
import {bodyOf, partsOf, r} from '../../support/docx';
import {editFile} from '../../support/editing';

const textsOf = async content => (await editFile(doc(content))).texts;
const xmlOf = async content => bodyOf((await openFile(doc(content))).converted);
const field = (instruction, result) => `\x13${instruction}\x14${result}\x15`;

describe('text', () => {
  test('that lies in several pieces, 8-bit and Unicode, is read whole and in order', async () => {
    expect(
      await textsOf([
        {text: '“Café” costs €5', isNarrow: true},
        ' or ₹450 😀\rSecond ',
        {text: 'paragraph\r', isNarrow: true},
      ]),
    ).toEqual(['“Café” costs €5 or ₹450 😀', 'Second paragraph']);
  });

  test('keeps tabs, line breaks and what looks like XML', async () => {
    expect(await textsOf(['a\t<b>\v&amp;\r'])).toEqual(['a\t<b>\n&amp;']);
  });

  test('keeps formatting that a fast save left on its piece', async () => {
    expect(await xmlOf([{text: 'bold', prm: 0x01aa}, '\r'])).toContain(
      r('bold', '<w:b w:val="1"/>'),
    );
  });

  test('keeps italic, underline, size and colour, in the order of the schema', async () => {
    const run = [
      sprm(0x2a3e, 1),
      sprm(0x4a43, words(28)),
      sprm(0x6870, 255, 0, 16, 0),
      sprm(0x0836, 0x81),
    ];
    expect(await xmlOf([{text: 'a', run}, '\r'])).toContain(
      r(
        'a',
        '<w:i w:val="1"/><w:color w:val="FF0010"/><w:sz w:val="28"/><w:u w:val="single"/>',
      ),
    );
  });

  test('keeps alignment, indents and spacing', async () => {
    const paragraph = [
      sprm(0x2461, 1),
      sprm(0x845e, words(720)),
      sprm(0x8460, words(-360)),
      sprm(0xa414, words(120)),
    ];
    expect(await xmlOf([{text: 'a\r', paragraph}])).toContain(
      '<w:spacing w:after="120"/><w:ind w:left="720" w:hanging="360"/><w:jc w:val="center"/>',
    );
  });

  test('that was deleted under tracking stays a tracked deletion', async () => {
    expect(await xmlOf([{text: 'not', run: [sprm(0x0800, 1)]}, '\r'])).toMatch(
      /<w:del [^>]*><w:r><w:delText[^>]*>not</,
    );
  });
});

describe('a field', () => {
  test('leaves only its result, however it nests', async () => {
    const condition = `IF ${field('PAGE', '1')} = 1`;
    expect(
      await textsOf([`On ${field(condition, `day ${field('DATE', '5')}`)}.\r`]),
    ).toEqual(['On day 5.']);
  });

  test('that links to a bookmark becomes a link', async () => {
    expect(
      await xmlOf([`${field('HYPERLINK \\l "_Toc1" \\o "Tip"', 'Rent')}\r`]),
    ).toContain(`<w:hyperlink w:anchor="_Toc1">${r('Rent')}</w:hyperlink>`);
  });

  test('that is a check box shows as one', async () => {
    expect(await textsOf(['\x13 FORMCHECKBOX \x01\x15 Yes\r'])).toEqual([
      '☐ Yes',
    ]);
  });
});

describe('a table', () => {
  const inTable = sprm(0x2416, 1);
  const cells = (...texts) => ({
    text: `${texts.join('\x07')}\x07`,
    paragraph: [inTable],
  });
  const edges = (...at) =>
    sprm(0xd608, words(2 * at.length + 2), at.length - 1, words(...at));
  const rowEnd = (...sprms) => ({
    text: '\x07',
    paragraph: [inTable, sprm(0x2417, 1), ...sprms],
  });

  test('whose rows have different edges gets a grid that has them all', async () => {
    const xml = await xmlOf([
      cells('a', 'b'),
      rowEnd(edges(0, 1000, 3000)),
      cells('c', 'd'),
      rowEnd(edges(0, 2500, 3005)),
    ]);
    expect(xml.match(/(?<=gridCol w:w=")\d+/g)).toEqual([
      '1000',
      '1500',
      '500',
    ]);
    expect(xml.match(/gridSpan w:val="2"/g)).toHaveLength(2);
  });

  test('keeps the shading of a cell', async () => {
    const yellow = sizedSprm(
      0xd612,
      [0, 0, 0, 255],
      [255, 255, 0, 0],
      words(0),
    );
    expect(await xmlOf([cells('a'), rowEnd(edges(0, 1000), yellow)])).toContain(
      'w:fill="FFFF00"',
    );
  });

  test('keeps a table inside it', async () => {
    const inner = [inTable, sprm(0x6649, words(2, 0)), sprm(0x244b, 1)];
    const file = await openFile(
      doc([
        {text: 'inner\r', paragraph: inner},
        {text: '\r', paragraph: [...inner, sprm(0x244c, 1), edges(0, 500)]},
        cells(' outer'),
        rowEnd(edges(0, 1000)),
      ]),
    );
    const tables = findAll(file.doc, node => node.type === nodes.table);
    expect(tables.map(table => table.textContent)).toEqual([
      'inner outer',
      'inner',
    ]);
  });
});

describe('a letter that LibreOffice saved', () => {
  const original = new Uint8Array(fs.readFileSync('test/fixtures/letter.doc'));
  let editing, parts, body;

  beforeAll(async () => {
    editing = await editFile(original, 'letter.doc');
    parts = await partsOf(editing.file.converted);
    body = parts['word/document.xml'];
  });

  test('is read-only, and saves as the bytes that it came as', async () => {
    expect(editing.file).toMatchObject({format: 'doc', isReadOnly: true});
    expect(await editing.save()).toBe(original);
  });

  test('keeps its heading, with the words in it that are not bold', () => {
    const {styles} = editing.file;
    const {props} = editing.paragraphs[0].attrs;
    expect(styles.headingLevel(props)).toBe(1);
    expect(styles.runFormat(props, '')).toMatchObject({bold: true, size: 18});
    expect(body).toContain(r('of rent', '<w:b w:val="0"/>'));
  });

  test('keeps its list as real numbering', () => {
    expect(body.match(/<w:numId w:val="2"\/>/g)).toHaveLength(2);
    expect(parts['word/numbering.xml']).toMatch(
      /"lowerLetter"\/><w:suff[^>]*><w:lvlText w:val="%1\)"/,
    );
  });

  test('keeps its link', () => {
    expect(body).toMatch(
      /<w:hyperlink r:id="rId1">.*our site.*<\/w:hyperlink>/,
    );
    expect(editing.file.relationships.get('rId1').url).toBe(
      'https://example.com/pay?a=1&b=2',
    );
  });

  test('keeps its merged cells', () => {
    expect(body.match(/(gridSpan|vMerge) w:val="\w+"/g)).toEqual([
      'gridSpan w:val="2"',
      'vMerge w:val="restart"',
      'vMerge w:val="continue"',
    ]);
  });

  test('keeps its picture, with its size and its crop', () => {
    const [{attrs}] = findAll(
      editing.file.doc,
      node => node.type === nodes.picture,
    );
    expect([attrs.width, attrs.height].map(Math.round)).toEqual([72, 36]);
    expect(attrs.crop).toEqual([0, expect.closeTo(0.24), 0, 0]);
    expect(atob(parts[attrs.part])).toMatch(/^.PNG.*IEND....$/s);
  });

  test('keeps its footnote and its page size', () => {
    expect(body).toContain('<w:footnoteReference w:id="1"/>');
    expect(parts['word/footnotes.xml']).toMatch(/w:id="1".*Due monthly\./);
    expect(body).toContain('<w:pgSz w:w="11906" w:h="16838"/>');
  });

  test('keeps the words of its text box, in a colour that shows', () => {
    expect(editing.texts).toContain('Keep this notice');
    expect(body).not.toContain('FFFFFF');
  });

  test('names what the copy leaves out', () => {
    expect(editing.file.leftOut).toEqual(['headers', 'drawings']);
  });
});
