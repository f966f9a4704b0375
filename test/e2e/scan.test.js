import fs from 'node:fs';
import {bodyOf, docx, p} from '../support/docx';
import {startApp} from './support/start_app';

const NOTICE = [
  'Notice to residents',
  'Riverside Apartments',
  '14 Station Road',
  'Pune 411001',
  'The water supply will be turned off on Monday for the yearly maintenance of the tanks on the roof. The work starts at nine in the morning and should be over by four in the afternoon.',
  'Before that day, please:',
  'Store enough water for cooking and drinking.',
  'Close every tap before you leave home, so that nothing overflows when the supply returns.',
  'Thank you for your patience.',
];

const photograph = (phone, name) =>
  phone.giveFile(
    () => phone.tap('Capture'),
    name,
    fs.readFileSync(`test/e2e/photos/${name}`),
    'image/jpeg',
  );

async function dragCorner({control, page}, name, across, down) {
  const {x, y, width} = await control(name).boundingBox();
  await page.mouse.move(x + width / 2, y + width / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + width / 2 + down);
  await page.mouse.up();
}

const textsOf = body =>
  Array.from(body.matchAll(/<w:t\b[^>]*>([^<]*)/g), ([, text]) => text);

test('acceptance check 10: offline, a cropped page becomes a new document', async () => {
  const phone = await startApp();
  const requests = [];
  await phone.page.context().setOffline(true);
  await phone.tap('Scan');
  phone.page.context().on('request', request => requests.push(request.url()));

  // The photo also shows a receipt that lies below the page.
  await photograph(phone, 'notice.jpg');
  await dragCorner(phone, 'Bottom right corner', -30, -90);
  await phone.tap('Done');
  await phone.tap('Create document');
  await phone.opened();
  phone.willName('Notice.docx');

  expect(textsOf(await bodyOf(await phone.save()))).toEqual(NOTICE);
  expect(requests.filter(url => url.startsWith('http'))).toEqual([]);
  await phone.tap('Back');
  await phone.control('Open file').waitFor();
});

test('a Hindi page goes into the open document as one undo step', async () => {
  const phone = await startApp();
  await phone.open(await docx(p('Before') + p('After')));
  await phone.select('Before', 'end');
  await phone.choose('Scan');
  await phone.tap('Hindi and English', 'radio');
  await photograph(phone, 'hindi.jpg');
  await dragCorner(phone, 'Top left corner', 35, 35);
  await phone.tap('Done');
  await phone.tap('Insert into document');

  expect(textsOf(await bodyOf(await phone.save()))).toEqual([
    'Before',
    'आवश्यक सूचना',
    'सोमवार को सुबह नौ बजे से शाम चार बजे तक पानी नहीं आएगा क्योंकि छत की टंकी साफ की जाएगी।',
    'Riverside Apartments',
    'After',
  ]);
  await phone.tap('Undo');
  expect(await bodyOf(await phone.save())).toBe(p('Before') + p('After'));
});

test('an empty page says so, and leaving asks about the text of the next', async () => {
  const phone = await startApp();
  await phone.tap('Scan');
  await photograph(phone, 'blank.jpg');
  await phone.tap('Done');
  expect(await phone.sees('No text')).toBe('No text found; try better light.');

  await photograph(phone, 'notice.jpg');
  await phone.tap('Done');
  const text = phone.control('Text of page 1', 'textbox');
  await text.waitFor();
  await phone.tap('Back');
  await phone.tap('Cancel');
  expect(await text.inputValue()).toContain('receipt');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.control('Open file').waitFor();
});

test('a denied camera is explained, and works once it is allowed in settings', async () => {
  const phone = await startApp();
  await phone.page.goto(`${phone.page.url()}?camera=denied`);
  await phone.tap('Scan');
  await phone.sees('Camera access is off');
  expect(await phone.control('Capture').isEnabled()).toBe(false);

  phone.page.once('dialog', settings => settings.accept());
  await phone.tap('Open settings');
  await phone.sees('Page 1');
  expect(await phone.control('Capture').isEnabled()).toBe(true);
});
