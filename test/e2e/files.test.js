import {bodyOf, docx, p} from '../support/docx';
import {shareIn} from './support/share_in';
import {startApp} from './support/start_app';

const recent = (phone, name) => phone.page.getByRole('button', {name});

const shows = (phone, text) =>
  phone.document.getByText(text, {exact: true}).waitFor();

async function typedInto(text) {
  const phone = await startApp();
  await phone.open(await docx(p(text)));
  await phone.typeAfter(text, ' new');
  return phone;
}

test('acceptance check 1: a file shared in opens in the Editor, and Recents has it after a restart', async () => {
  const phone = await startApp();
  await shareIn(
    phone.page.getByText('No documents yet'),
    'Offer.docx',
    await docx(p('Hello')),
  );
  await shows(phone, 'Hello');
  await phone.tap('Back');
  await recent(phone, 'Offer.docx').waitFor();
  await phone.page.reload();
  await recent(phone, 'Offer.docx').click();
  await shows(phone, 'Hello');
  expect(await phone.paragraphs()).toEqual(['Hello']);
});

test('typing, then a restart, then Restore brings back the text and its Undo', async () => {
  const phone = await typedInto('Old');
  // The promise is that at most the last second is lost.
  await phone.page.waitForTimeout(1000);
  await phone.page.reload();
  await phone.tap('Restore');
  await shows(phone, 'Old new');
  expect(await bodyOf(await phone.save())).toContain('Old new');
  while (await phone.control('Undo').isEnabled()) {
    await phone.control('Undo').click({force: true});
  }
  expect(await phone.paragraphs()).toEqual(['Old']);
});

test('Share sends unsaved text, and a share-in over it asks first', async () => {
  const phone = await typedInto('Old');
  const {name, bytes} = await phone.download(() => phone.choose('Share'));
  expect([name, await bodyOf(bytes)]).toEqual([
    'Sample.docx',
    expect.stringContaining('Old new'),
  ]);
  await shareIn(phone.document, 'DOC-0042', await docx(p('Second')));
  await phone.tap('Discard');
  await shows(phone, 'Second');
});

test('two files of one name keep their own saves, and either can be removed', async () => {
  const phone = await typedInto('First');
  await phone.save();
  await phone.tap('Back');
  await phone.open(await docx(p('Second')));
  await phone.tap('Back');
  const rows = recent(phone, 'Sample.docx');
  await rows.nth(1).waitFor();
  await rows.first().click({button: 'right'});
  await phone.tap('Remove', 'menuitem');
  await rows.nth(1).waitFor({state: 'detached'});
  await rows.click();
  await shows(phone, 'First new');
  await phone.tap('Back');

  const {x, y} = await rows.boundingBox();
  await phone.page.mouse.move(x + 250, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 100, y + 20, {steps: 8});
  await phone.page.mouse.up();
  await phone.tap('Remove');
  expect(await phone.sees('No documents')).toBe('No documents yet');
});

test('when the system ends the page, it comes back with the unsaved text', async () => {
  const phone = await typedInto('Old');
  await phone.page.waitForTimeout(100);
  await Promise.all([
    phone.page.waitForEvent('framedetached'),
    phone.page.evaluate(() => dispatchEvent(new Event('terminate-page'))),
  ]);
  await shows(phone, 'Old new');
  expect(await bodyOf(await phone.save())).toContain('Old new');
});
