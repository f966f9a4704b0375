import {when} from 'mobx';
import {docx, p} from '../support/docx';
import {memoryDevice} from '../support/memory_device';
import {settle, startStore} from '../support/store';

/** An open document, whose layout gives one page, and whose `prints` wait to be ended by the test. */
async function start({absent = [], beforeExport} = {}) {
  const prints = [];
  const device = memoryDevice({
    printToPdf: (htmlPath, pdfPath) =>
      new Promise((finish, fail) => prints.push({finish, fail})).then(() =>
        device.files.copy(htmlPath, pdfPath),
      ),
  });
  const calls = {
    beginPdf() {},
    layOutPdf: () => ({progress: 1, pageCount: 1, absent}),
    takePdfBatch: () => ({
      pageCount: 1,
      transfer: session.transfers.hold(Buffer.from('pages')),
    }),
  };
  const {root, session} = await startStore({device, calls});
  await root.opening.openFile(
    device.user.has('Lease.docx', await docx(p('Rent'))),
  );
  await when(() => root.editor.is_open);
  beforeExport?.();
  const exporting = root.exporting.exportPdf();
  await settle();
  return {root, device, prints, exporting, shared: device.user.shared};
}

afterEach(() => jest.useRealTimers());

test('the PDF is shared under the name of the document, and its working files go', async () => {
  const {root, device, prints, exporting, shared} = await start();
  prints[0].finish();
  await exporting;
  expect(shared).toEqual([
    {
      name: 'Lease.pdf',
      mimeType: 'application/pdf',
      bytes: Buffer.from('pages'),
    },
  ]);
  expect(await device.files.list(root.exporting.folder)).toEqual([]);
  expect(root.exporting.is_exporting).toBe(false);
});

test('a second tap starts no second export', async () => {
  const {root, prints, exporting, shared} = await start();
  await root.exporting.exportPdf();
  prints[0].finish();
  await exporting;
  expect([prints.length, shared.length]).toEqual([1, 1]);
});

test('after Cancel, the next export waits for the print that is still running', async () => {
  const {root, prints, exporting, shared} = await start();
  root.exporting.stop();
  const next = root.exporting.exportPdf();
  await settle();
  expect(prints).toHaveLength(1);

  prints[0].finish();
  await exporting;
  await settle();
  expect(shared).toEqual([]);

  prints[1].finish();
  await next;
  expect(shared).toHaveLength(1);
});

test('closing the document ends its export without a word', async () => {
  const {root, prints, exporting, shared} = await start();
  await root.editor.close();
  prints[0].finish();
  await exporting;
  expect([shared, root.banner.current]).toEqual([[], null]);
});

test('a failed print says why', async () => {
  const {root, prints, exporting} = await start();
  prints[0].fail(new Error('No space left on device'));
  await exporting;
  expect(root.banner.current).toMatchObject({
    title: 'Couldn’t export the PDF',
    message: 'No space left on device',
  });
});

test('a print that never answers is given up after a minute', async () => {
  const {root, exporting} = await start({
    beforeExport: () =>
      jest.useFakeTimers({
        doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
      }),
  });
  jest.advanceTimersByTime(60000);
  await exporting;
  expect(root.banner.current.message).toMatch(/took too long/);
  expect(root.exporting.is_exporting).toBe(false);
});

test('what could not be drawn is named', async () => {
  const {root, prints, exporting} = await start({absent: ['Chart', 'Diagram']});
  prints[0].finish();
  await exporting;
  expect(root.banner.current.message).toContain('chart, diagram');
});
