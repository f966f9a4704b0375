import {bodyOf, docx} from '../support/docx';
import {numberedLines} from '../support/samples';
import {shareIn} from './support/share_in';
import {startApp} from './support/start_app';

test('the back gesture closes a sheet first, and asks about a keystroke just before it', async () => {
  const phone = await startApp();
  await phone.open('Rice', 'List.txt');
  await phone.choose('Word count');
  await phone.sees('1 word');
  await phone.page.goBack();
  await phone.control('Close').waitFor({state: 'detached'});

  await phone.typeAfter('Rice', '!');
  await phone.page.goBack();
  await phone.tap('Cancel');
  expect(await phone.paragraphs()).toEqual(['Rice!']);
});

test('a file that is shared in over another opens at its top', async () => {
  const phone = await startApp();
  const bytes = await docx(numberedLines(300));
  await phone.open(bytes);
  await phone.document.evaluate(() => scrollTo(0, 3000));
  await shareIn(phone.control('More'), 'Next.docx', bytes);
  await phone.sees('Next.docx');
  expect(await phone.document.evaluate(() => scrollY)).toBe(0);
});

test('a blank document takes typing at once, and keeps its extension when it is named', async () => {
  const phone = await startApp();
  await phone.tap('New blank');
  await phone.page.frameLocator('iframe').locator(':focus').waitFor();
  await phone.keyboard.type('Hi');
  phone.willName('Mine');
  const {name, bytes} = await phone.download(() => phone.choose('Save'));
  expect(name).toBe('Mine.docx');
  expect(await bodyOf(bytes)).toContain('>Hi<');
});
