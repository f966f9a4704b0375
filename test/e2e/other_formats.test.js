import fs from 'node:fs';
import iconv from 'iconv-lite';
import {bodyOf} from '../support/docx';
import {startApp} from './support/start_app';

const CONVERT = 'Convert to editable .docx';

test('acceptance check 4: Convert saves an editable .docx, and the original is unchanged', async () => {
  const phone = await startApp();
  const written = [];
  phone.page.on('download', file => written.push(file.suggestedFilename()));
  await phone.open(fs.readFileSync('test/fixtures/letter.doc'), 'Letter.doc');
  await phone.sees('The copy leaves out headers and drawings.');
  await phone.typeAfter('Pay the rent', ' never');

  phone.willName('Letter.docx');
  await phone.tap(CONVERT);
  await phone.sees('Saved an editable copy');
  await phone.typeAfter('Pay the rent', ' today');

  expect(await bodyOf(await phone.save())).toContain('>Pay the rent today<');
  expect(written).toEqual(['Letter.docx', 'Letter.docx']);
  expect(await phone.control(CONVERT).count()).toBe(0);
});

test('a .doc that cannot be converted says why', async () => {
  const phone = await startApp();
  await phone.pick('{\\rtf1 Dear Sir}', 'Letter.doc');
  await phone.sees("This file couldn't be converted.");
  expect(await phone.sees('not a Word document')).toContain('RTF');
});

test('a Windows-1252 note keeps its encoding until typed text does not fit it', async () => {
  const phone = await startApp();
  await phone.open(iconv.encode('Café\r\nPrice\r\n', 'cp1252'), 'NOTES.TXT');
  expect(await phone.paragraphs()).toEqual(['Café', 'Price']);
  expect(await phone.control('Bold').count()).toBe(0);

  await phone.typeAfter('Price', '\n€5');
  expect(await phone.save()).toEqual(
    iconv.encode('Café\r\nPrice\r\n€5\r\n', 'cp1252'),
  );

  await phone.typeAfter('€5', ' or ₹450');
  expect(String(await phone.save())).toBe('Café\r\nPrice\r\n€5 or ₹450\r\n');
  await phone.sees('saved as UTF-8');
});

test('the toolbar writes Markdown, and the preview shows it without fetching anything', async () => {
  const rest =
    '\n\n[map](https://example.com/map) ![fort](https://example.com/a.png)\n';
  const phone = await startApp();
  const fetched = [];
  await phone.page.route('https://example.com/**', route => {
    fetched.push(route.request().url());
    return route.abort();
  });
  await phone.open(`Trip\nLeave early${rest}`, 'Trip.md');
  await phone.select('Trip');
  await phone.tap('Heading 1');
  await phone.select('early');
  await phone.tap('Bold');

  await phone.tap('Preview');
  await phone.control('Trip', 'heading').waitFor();
  await phone.sees('fort (picture not loaded)');
  await phone.tap('map', 'link');
  await phone.sees('https://example.com/map');
  await phone.tap('Cancel');
  expect(await phone.control('AI assistant').isEnabled()).toBe(true);
  await phone.tap('Edit');

  expect(String(await phone.save())).toBe(`# Trip\nLeave **early**${rest}`);
  expect(fetched).toEqual([]);
});
