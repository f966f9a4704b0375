import {paragraphsIn} from '../../src/formats/document/walk';
import {docx, p} from '../support/docx';
import {memoryDevice} from '../support/memory_device';
import {answer, settle, startStore} from '../support/store';

let root, device, session;

const scanPage = text => root.scan.capture(() => device.photograph(text));
const texts = () => root.scan.pages.map(page => page.text);
const paragraphs = () =>
  paragraphsIn(session.view.state.doc).map(({node}) => node.textContent);
const answering = async (question, label) =>
  (await Promise.all([question, answer(root, label)]))[0];

beforeEach(async () => {
  ({root, device, session} = await startStore());
  await scanPage('Pay the rent');
  root.scan.addPage();
  await scanPage('by Friday.\n\nThank you.');
});

test('the pages, as corrected, become one unsaved document', async () => {
  root.scan.pages[0].correct('Pay <all> the rent & bills');
  await root.scan.createDocument();
  expect(paragraphs()).toEqual([
    'Pay <all> the rent & bills by Friday.',
    'Thank you.',
  ]);
  expect([root.editor.is_dirty, texts()]).toEqual([true, []]);
});

test('the pages are kept if their document cannot be made', async () => {
  device.faults.fail('files.copyTemplate');
  await root.scan.createDocument();
  expect([root.banner.current.tone, texts().length]).toEqual(['error', 2]);
});

test.each([
  ['A.docx', () => docx(p()), ['Pay the rent by Friday.', 'Thank you.']],
  ['A.txt', () => '', ['Pay the rent by Friday.', '', 'Thank you.']],
])(
  'in %s, paragraphs are set apart as that format does it',
  async (name, bytes, inserted) => {
    await root.opening.openFile(device.user.has(name, await bytes()));
    await root.scan.insert();
    expect([paragraphs(), texts()]).toEqual([inserted, []]);
  },
);

test('the pages are kept if the document refuses their text', async () => {
  await root.opening.openNew();
  session.view.dispatch = () => {};
  await root.scan.insert();
  expect(root.banner.current.title).toBe('Couldn’t insert the text here');
  expect(texts()).toHaveLength(2);
});

test('a retaken page keeps its place, and its text until there is new text', async () => {
  await root.scan.retake(root.scan.pages[0]);
  await scanPage(' ');
  expect(texts()[0]).toBe('Pay the rent');
  await scanPage('Pay the bill');
  expect(texts()).toEqual(['Pay the bill', 'by Friday.\n\nThank you.']);
});

test('retaking a corrected page asks first', async () => {
  root.scan.pages[0].correct('Pay up');
  await answering(root.scan.retake(root.scan.pages[0]), 'Cancel');
  expect(root.scan.is_reviewing).toBe(true);
});

test('removing a page asks first', async () => {
  await answering(root.scan.remove(root.scan.pages[1]), 'Cancel');
  expect(texts()).toHaveLength(2);
  await answering(root.scan.remove(root.scan.pages[1]), 'Remove');
  expect(texts()).toEqual(['Pay the rent']);
});

test('leaving asks first', async () => {
  expect(await answering(root.scan.confirmLeave(), 'Cancel')).toBe(false);
  expect(texts()).toHaveLength(2);
  expect(await answering(root.scan.confirmLeave(), 'Discard')).toBe(true);
  expect(texts()).toEqual([]);
});

test('Back leads from the camera to the pages that there are', async () => {
  root.scan.addPage();
  expect(await root.scan.confirmLeave()).toBe(false);
  expect(root.scan.is_reviewing).toBe(true);
});

test('the text is there again after the app was ended', async () => {
  root.scan.pages[0].correct('Pay up');
  await settle();
  ({root} = await startStore({device: memoryDevice({disk: device.disk})}));
  expect(texts()).toEqual(['Pay up', 'by Friday.\n\nThank you.']);
});

test('a double tap on Create document makes one document', async () => {
  await Promise.all([root.scan.createDocument(), root.scan.createDocument()]);
  expect(root.recovery.sessions).toHaveLength(1);
});
