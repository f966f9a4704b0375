import {bodyOf, docx, p} from '../support/docx';
import {startApp} from './support/start_app';

const TILES = ['New blank', 'Templates', 'Scan', 'Describe'];

const boxesOf = (phone, names) =>
  Promise.all(names.map(name => phone.control(name).boundingBox()));

async function startEditing() {
  const phone = await startApp();
  await phone.open(await docx(p('One')));
  await phone.typeAfter('One', ' more');
  return phone;
}

test('an unexpected error shows a way back, and the unsaved edits are restored', async () => {
  const phone = await startEditing();
  await phone.page.evaluate(() =>
    Object.assign(Number.prototype, {toLocaleString: null}),
  );
  await phone.choose('Word count');
  await phone.sees('Something went wrong');
  await phone.page.evaluate(() => delete Number.prototype.toLocaleString);

  await phone.tap('Back to Home');
  await phone.tap('Restore');
  await phone.choose('Word count');
  await phone.sees('2 words');
  await phone.tap('Close');
  expect(await bodyOf(await phone.save())).toBe(p('One more'));
});

test('the back gesture closes a sheet, and not the document under it', async () => {
  const phone = await startEditing();
  await phone.choose('Zoom');
  await phone.tap('Zoom in');
  await phone.page.goBack();
  await phone.page.getByRole('dialog').waitFor({state: 'detached'});
  expect(await phone.paragraphs()).toEqual(['One more']);
});

test('Home’s tiles are of one size on the narrowest phone', async () => {
  const phone = await startApp({viewport: {width: 320, height: 568}});
  const boxes = await boxesOf(phone, TILES);
  const sizes = boxes.map(box => [box.width, box.height].map(Math.round));
  expect(sizes).toEqual(TILES.map(() => sizes[0]));
});

test('on its side, a phone shows the shutter and all of a dialog’s choices', async () => {
  const viewport = {width: 740, height: 360};
  const phone = await startApp({viewport});
  await phone.page.goto(`${phone.page.url()}?unframed`);
  await phone.tap('Scan');
  const boxes = await boxesOf(phone, ['Capture']);
  for (const name of ['Back', 'New blank', 'AI assistant']) {
    await phone.tap(name);
  }
  boxes.push(...(await boxesOf(phone, ['Agree', 'Decline'])));
  expect(boxes.filter(({y, height}) => y + height > viewport.height)).toEqual(
    [],
  );
});
