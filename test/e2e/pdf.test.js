import {docx, p} from '../support/docx';
import {exportPdf, printed} from './support/pdf';
import {startApp} from './support/start_app';

test.each([
  ['A4', [595, 842]],
  ['Letter', [612, 792]],
])(
  'acceptance check 12: Export PDF shares a PDF in %s, unsaved edits included',
  async (pageSize, size) => {
    const phone = await startApp({colorScheme: 'dark'});
    await phone.tap('Settings');
    await phone.tap(pageSize, 'radio');
    await phone.tap('Back');
    await phone.open(await docx(p('The rent is') + p('मकान')), 'Lease.docx');
    await phone.typeAfter('The rent is', ' ₹ 9,500 <b>');

    const {name, pages} = await exportPdf(phone);

    expect(name).toBe('Lease.pdf');
    expect(pages.map(page => page.size)).toEqual([size]);
    expect(pages[0].text).toBe('The rent is ₹ 9,500 <b>\nमकान');
    expect(await phone.control('Unsaved changes', 'img').isVisible()).toBe(
      true,
    );
  },
);

test('Markdown prints rendered, and a long list keeps its count from page to page', async () => {
  const markdown = [
    '# Plan',
    '**Bold** [site](https://example.com/) [file](ftp://example.com/) <i>raw</i>',
    '- [x] Done',
    '1. Step\n'.repeat(70),
  ].join('\n\n');

  const {pages} = await printed(Buffer.from(markdown), 'Plan.md');

  expect(pages[0].text).toMatch(/^Plan\nBold site file <i>raw<\/i>\n☒ ?Done/);
  expect(pages[0].links).toEqual(['https://example.com/']);
  expect(pages).toHaveLength(2);
  expect(pages.flatMap(({text}) => text.match(/\d+/g)).map(Number)).toEqual(
    Array.from({length: 70}, (_, index) => index + 1),
  );
});

test('the preview prints for no other site', async () => {
  const response = await fetch(
    new URL('/print', process.env.DECKLE_PREVIEW_URL),
    {
      method: 'POST',
      headers: {Origin: 'https://example.com'},
      body: '<p>Hello</p>',
    },
  );
  expect(response.status).toBe(403);
});
