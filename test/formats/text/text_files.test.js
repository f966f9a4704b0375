import iconv from 'iconv-lite';
import {decode} from '../../../src/formats/text/encoding';
import {editFile} from '../../support/editing';

const editText = (text, encoding = 'utf8') =>
  editFile(new Uint8Array(iconv.encode(text, encoding)), 'notes.txt');

const saved = async editing => Buffer.from(await editing.save());
const noticeOf = ({file, state}) => file.noticeOnSave(state.doc);

describe.each([
  ['utf8', '', 'It’s the end of the thing'],
  ['utf8', '', 'BMW service: ₹4,500 😀'],
  ['utf8', '\ufeff', 'नमस्ते'],
  ['utf16le', '\ufeff', 'नमस्ते ਊ 不'],
  ['utf16be', '\ufeff', 'Café ਊ'],
  ['utf16le', '', 'Café crème'],
  ['utf32le', '\ufeff', 'Café'],
  ['cp1252', '', 'Café crème'],
  ['cp1252', '', 'Price: £5'],
  ['cp1252', '', 'Señor, it’s “naïve” – €5'],
  ['shift_jis', '', '会議のメモです。'],
  ['gbk', '', '明天上午十点在办公室开会。'],
])('%s with the BOM %j: %s', (encoding, bom, line) => {
  test.each(['\n', '\r\n', '\r'])(
    'is read and saved as it is, with %j',
    async ending => {
      const fileWith = second => bom + [line, second, ''].join(ending);
      const editing = await editText(fileWith('second'), encoding);
      expect(editing.texts).toEqual([line, 'second']);

      editing.after('second').enter().type(line);
      expect(await saved(editing)).toEqual(
        iconv.encode(fileWith(`second${ending}${line}`), encoding),
      );
      expect(noticeOf(editing)).toBeNull();
    },
  );
});

test.each(['', '\n', 'a', 'a\n\n', '\ufeff', 'a\r\nb\nc\r', ' a\t\fb \n'])(
  '%j is saved as it was read',
  async text => {
    expect(String(await saved(await editText(text)))).toBe(text);
  },
);

test('an edited line keeps its own ending, its tabs and its control characters', async () => {
  const editing = await editText('one\r\n\ftwo\t2\nthree');
  editing.after('two').type('\t!');
  expect(String(await saved(editing))).toBe('one\r\n\ftwo\t!\t2\nthree');
});

test('a line that was not edited keeps bytes that would be written another way', async () => {
  const rareSpellingOfRootSign = [0x87, 0x95];
  const fileWith = word =>
    Buffer.from([
      ...rareSpellingOfRootSign,
      ...iconv.encode(`の計算は明日の会議で説明します。\n${word}`, 'cp932'),
    ]);
  const editing = await editFile(fileWith('end'), 'notes.txt');
  expect(await saved(editing.after('end').type('s'))).toEqual(fileWith('ends'));
});

test('an accent at the far end of a long file is not missed', async () => {
  const editing = await editText(
    `${'plain words '.repeat(30000)}\ncafé\n`,
    'cp1252',
  );
  expect(editing.texts[1]).toBe('café');
});

test('text that the encoding cannot hold makes the whole file UTF-8, with a notice', async () => {
  const editing = await editText('Café\r\nPrice\r\n', 'cp1252');
  editing.after('Price').type(' ₹5');
  expect(String(await saved(editing))).toBe('Café\r\nPrice ₹5\r\n');
  expect(noticeOf(editing)).toMatch(/Windows-1252.*UTF-8/);
});

test('plain ASCII is UTF-8 already, and needs no notice', async () => {
  const editing = (await editText('Price')).after('Price').type(' ₹5');
  expect(String(await saved(editing))).toBe('Price ₹5');
  expect(noticeOf(editing)).toBeNull();
});

test.each([
  ['ru-RU', 'cp1251', 'Список покупок: хлеб и сыр'],
  ['pl', 'cp1250', 'Proszę przyjść jutro o ósmej'],
  ['el-GR', 'cp1253', 'Καλημέρα κόσμε'],
])('a device set to %s also reads %s', (language, encoding, text) => {
  expect(decode(iconv.encode(text, encoding), language).text).toBe(text);
});
