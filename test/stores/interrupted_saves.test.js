import {docx, p} from '../support/docx';
import {memoryDevice} from '../support/memory_device';
import {settle} from '../support/store';
import {launch} from '../support/user';

async function edited() {
  const app = await launch();
  const file = await app.open('Old');
  await app.type(' new');
  app.user.names.push('Copy.docx');
  return {app, file};
}

/** The next write stops half way, and then `end()` happens. */
const tearNextWrite = ({faults, device}, end) =>
  faults.replace('documents.overwrite', (real, uri, path) => {
    real(uri, path);
    const target = device.disk.documents.get(uri);
    target.bytes = target.bytes.subarray(0, 500);
    return end();
  });

const diskFull = () => Promise.reject(new Error('No space left on device'));

async function expectNothingLost(app, file) {
  const next = await app.relaunch();
  const texts = await Promise.all(
    [...next.device.disk.documents.keys()].map(uri => next.onDisk({uri})),
  );
  expect(await next.onDisk(file)).toMatch(/^Old( new)?$/);
  expect(next.privateFiles().join()).not.toMatch('/saves/');
  if (!texts.includes('Old new') || next.root.recovery.offers.length > 0) {
    await next.restore();
    expect(await next.root.saving.save()).toBe(true);
    expect(await next.onDisk(next.root.editor.document)).toBe('Old new');
  }
}

describe.each(['save', 'saveAs'])('%s', action => {
  async function atEachCall(run) {
    const {app: sample} = await edited();
    const first = sample.faults.calls.length;
    await sample.root.saving[action]();
    await settle();
    expect(sample.faults.calls.slice(first)).toContain('documents.copyIn');
    for (let call = first; call < sample.faults.calls.length; call++) {
      const {app, file} = await edited();
      await run(app, call);
      await expectNothingLost(app, file);
    }
  }

  test('loses nothing when any one device call fails, and never fails silently', () =>
    atEachCall(async ({faults, root}, call) => {
      faults.fail(call);
      const isSaved = await root.saving[action]();
      await settle();
      expect(root.editor.is_dirty).toBe(!isSaved);
      expect(root.banner.current?.title === 'Couldn’t save').toBe(!isSaved);
    }));

  test('loses nothing when the app is killed at any device call', () =>
    atEachCall(({faults, root}, call) => {
      const killed = faults.kill(call);
      root.saving[action]();
      return killed;
    }));
});

async function killedMidWrite() {
  const {app, file} = await edited();
  await new Promise(resolve => {
    tearNextWrite(app, () => resolve(app.faults.kill()));
    app.root.saving.save();
  });
  return {app, file};
}

test('a file left half written is rolled back at the next start', async () => {
  const {app, file} = await killedMidWrite();
  await expect(app.onDisk(file)).rejects.toThrow('damaged');
  await expectNothingLost(app, file);
});

test('when the disk fills mid-write, the old file is put back and the user is told', async () => {
  const {app, file} = await edited();
  tearNextWrite(app, diskFull);
  expect(await app.root.saving.save()).toBe(false);
  expect(app.root.banner.current.message).toMatch('No space left');
  expect([await app.onDisk(file), app.onScreen()]).toEqual(['Old', 'Old new']);
});

async function leftTorn() {
  const {app, file} = await edited();
  tearNextWrite(app, () => {
    tearNextWrite(app, diskFull);
    return diskFull();
  });
  await app.root.saving.save();
  return {app, file};
}

test('when putting it back fails too, the next save still works', async () => {
  const {app, file} = await leftTorn();
  expect(await app.root.saving.save()).toBe(true);
  expect(await app.onDisk(file)).toBe('Old new');
});

test('the old bytes outlive a Discard while the file is half written', async () => {
  const {app, file} = await leftTorn();
  await app.answering('Discard', app.root.editor.confirmLeave());
  await app.root.editor.close();
  expect(await (await app.relaunch()).onDisk(file)).toBe('Old');
});

test('a write that claims success but reads back wrong is undone', async () => {
  const {app, file} = await edited();
  tearNextWrite(app, () => {});
  expect(await app.root.saving.save()).toBe(false);
  expect(await app.onDisk(file)).toBe('Old');
});

test('a repair asks before it undoes what another app wrote since', async () => {
  const {app, file} = await leftTorn();
  app.user.has(file.name, await docx(p('Theirs')));
  await app.answering('Keep it as it is', app.root.writing.repair(file.uri));
  expect(await app.onDisk(file)).toBe('Theirs');
  expect(app.root.writing.pending).toHaveLength(0);
});

test('a file that can’t be repaired offers its old version', async () => {
  const {app} = await killedMidWrite();
  const device = memoryDevice({disk: app.device.disk});
  device.faults.fail('documents.overwrite');
  const next = await launch(device);
  next.user.names.push('Rescued.docx');
  await next.root.banner.current.actions[0].onPress();
  expect(await next.onDisk({uri: 'content://Rescued.docx'})).toBe('Old');
});
