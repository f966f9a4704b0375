import {when} from 'mobx';
import {connectPage} from '../support/page';
import {settle} from '../support/store';
import {launch} from '../support/user';

async function edited() {
  const app = await launch();
  const file = await app.open('Old');
  await app.type(' new');
  return {app, file};
}

function asAnotherBuild({disk: {records}}) {
  const record = records.get('EditSession');
  records.set(
    'EditSession',
    record.replace(/"build":"\w+"/g, '"build":"earlier"'),
  );
}

async function restoredAfter(app, prepare) {
  await settle();
  const next = await app.relaunch(prepare);
  expect(await next.restore()).toBe(true);
  return next;
}

async function endPageProcess(app) {
  app.root.page.restart();
  app.session = connectPage(app.root.page);
  await settle();
  await when(() => !app.root.editor.is_reloading);
}

test('typing survives being killed again and again, and so does Undo', async () => {
  const {app} = await edited();
  const second = await restoredAfter(app);
  await second.type('er');
  const third = await restoredAfter(second);
  expect([third.onScreen(), third.root.editor.is_dirty]).toEqual([
    'Old newer',
    true,
  ]);
  await third.root.page.call('runCommand', 'undo');
  expect(third.onScreen()).toBe('Old new');
  await third.root.page.call('runCommand', 'undo');
  expect([third.onScreen(), third.root.editor.is_dirty]).toEqual([
    'Old',
    false,
  ]);
});

test('a keystroke appends its own line, and rewrites nothing', async () => {
  const {app} = await edited();
  app.faults.calls.length = 0;
  await app.type('!');
  expect(app.faults.calls).toEqual(['files.appendText']);
});

test('a page whose process was ended comes back with the text, even on a full disk', async () => {
  const {app, file} = await edited();
  const {appendText} = app.device.files;
  app.device.files.appendText = () => Promise.reject(new Error('Full'));
  await app.type('er');
  expect(app.root.banner.current.title).toBe('Your changes have no backup');
  await endPageProcess(app);
  expect(app.onScreen()).toBe('Old newer');
  app.device.files.appendText = appendText;
  await app.root.saving.save();
  expect(await app.onDisk(file)).toBe('Old newer');
});

test('a line that was cut short is written again', async () => {
  const {app} = await edited();
  app.faults.replace('files.appendText', (real, path, text) => {
    real(path, text.slice(0, 20));
    throw new Error('Full');
  });
  await app.type('e');
  await app.type('r');
  expect((await restoredAfter(app)).onScreen()).toBe('Old newer');
});

test('after an update, the draft from the background is restored and carries on', async () => {
  const {app, file} = await edited();
  await app.root.recovery.keepDraft();
  const updated = await restoredAfter(app, asAnotherBuild);
  const {banner, editor} = updated.root;
  expect([
    updated.onScreen(),
    editor.is_dirty,
    editor.status.can_undo,
    banner.current,
  ]).toEqual(['Old new', true, false, null]);
  await updated.type('er');
  const next = await restoredAfter(updated);
  await next.root.saving.save();
  expect(await next.onDisk(file)).toBe('Old newer');
});

test('after an update, a draft that lacks the last edits says so, and is never older than the file', async () => {
  const {app} = await edited();
  await app.root.saving.save();
  await app.type('er');
  const updated = await restoredAfter(app, asAnotherBuild);
  expect(updated.onScreen()).toBe('Old new');
  expect(updated.root.banner.current.title).toBe(
    'Your latest changes are missing',
  );
});

test.each([
  ['can’t be replayed', '{"number":1,"kind":"more","steps":[{}]}'],
  ['ends before the draft', ''],
])('a journal that %s gives way to the draft', async (_, journal) => {
  const {app} = await edited();
  await app.root.recovery.keepDraft();
  await app.device.files.writeText(
    app.root.editor.document.steps_path,
    journal,
  );
  expect((await restoredAfter(app)).onScreen()).toBe('Old new');
});

test('recovered work waits while other documents come and go', async () => {
  const {app, file} = await edited();
  const next = await app.relaunch();
  await next.open('Other', 'Other.docx');
  await next.root.opening.openFile(file);
  expect(next.onScreen()).toBe('Old');
  await next.root.banner.current.actions[0].onPress();
  expect(next.onScreen()).toBe('Old new');
});

test('an Editor that closes unasked keeps its work, and Discard deletes it', async () => {
  const {app} = await edited();
  const {editor, recovery} = app.root;
  await editor.close();
  await app.restore();
  expect(app.onScreen()).toBe('Old new');
  await app.answering('Discard', editor.confirmLeave());
  await editor.close();
  expect([recovery.offers, app.privateFiles()]).toEqual([[], []]);
});

test.each([
  ['a filled new document is', {fill: transfer => transfer}, 1],
  ['an untouched blank one is not', {}, 0],
])('%s offered after a restart', async (_, options, offers) => {
  const app = await launch();
  await app.root.opening.openNew(options);
  await settle();
  expect((await app.relaunch()).root.recovery.offers).toHaveLength(offers);
});
