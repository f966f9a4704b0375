import {docx, p} from '../support/docx';
import {answer, settle} from '../support/store';
import {launch} from '../support/user';

const MB = 1024 * 1024;

const lend = async (app, name, text) => ({
  ...app.user.has(name, await docx(p(text)), {isReadOnly: true}),
  isOnLoan: true,
});

test('a picked file opens in the Editor, and is not written', async () => {
  const app = await launch();
  app.user.picks.push(app.user.has('A.docx', await docx(p('Hello'))));
  expect(await app.root.opening.pickFile()).toBe(true);
  expect(app.navigator.screens).toEqual(['Home', 'Editor']);
  await app.root.editor.close();
  expect(app.faults.calls).not.toContain('documents.overwrite');
  expect(app.privateFiles()).toEqual([]);
});

test('a .docx shared in with no extension opens, and outlives its loan', async () => {
  const app = await launch();
  await app.user.sharesIn(await lend(app, 'DOC-0042', 'Hello'));
  app.device.disk.documents.clear();
  const next = await app.relaunch();
  const [{uri, displayName: name, format}] = next.root.recents.documents;
  await next.root.opening.openFile({uri, name});
  expect([name, format, next.onScreen()]).toEqual([
    'DOC-0042',
    'docx',
    'Hello',
  ]);
});

test('a share-in is copied before the user answers about unsaved work', async () => {
  const app = await launch();
  const first = await app.open('First');
  await app.type('!');
  const lent = await lend(app, 'B.docx', 'Second');
  const opening = app.user.sharesIn(lent);
  await settle();
  app.device.disk.documents.delete(lent.uri);
  await app.answering('Save', opening);
  expect([await app.onDisk(first), app.onScreen()]).toEqual([
    'First!',
    'Second',
  ]);
});

test('cancelling a share-in keeps the unsaved document', async () => {
  const app = await launch();
  await app.open('First');
  await app.type('!');
  const opening = app.user.sharesIn(await lend(app, 'B.docx', 'Second'));
  expect(await app.answering('Cancel', opening)).toBe(false);
  expect([app.onScreen(), app.root.editor.is_dirty]).toEqual(['First!', true]);
});

test('files shared in together are all listed, and each only once', async () => {
  const app = await launch();
  const [a, b] = [
    await lend(app, 'A.docx', 'a'),
    await lend(app, 'B.docx', 'b'),
  ];
  await Promise.all([a, b, a].map(file => app.user.sharesIn(file)));
  expect(app.recentNames()).toEqual(['A.docx', 'B.docx']);
  expect(app.onScreen()).toBe('a');
  await app.root.editor.close();
  expect(app.privateFiles()).toHaveLength(2);
});

test('a name from outside is in no private path', async () => {
  const app = await launch();
  await app.user.sharesIn(await lend(app, '../../outside.docx', 'Hello'));
  expect(app.onScreen()).toBe('Hello');
  expect(app.privateFiles().join()).not.toMatch(/outside|\.\./);
});

test('removing a recent deletes its private copy, and never the user’s file', async () => {
  const app = await launch();
  const own = await app.open('Mine');
  await app.user.sharesIn(await lend(app, 'A.docx', 'Hello'));
  await app.root.editor.close();
  await app.root.recents.clear();
  expect([app.recentNames(), app.privateFiles()]).toEqual([[], []]);
  expect(await app.onDisk(own)).toBe('Mine');
});

test('a recent that is gone says so, and can be removed', async () => {
  const app = await launch();
  const file = await app.open('Hello');
  app.device.disk.documents.clear();
  const {root, navigator, recentNames} = await app.relaunch();
  expect(await root.opening.openFile(file)).toBe(false);
  expect(root.banner.current.title).toBe('File no longer available');
  expect(navigator.screens).toEqual(['Home']);
  root.banner.current.actions[0].onPress();
  expect(recentNames()).toEqual([]);
});

test('a failed open costs neither the open document nor its recovery', async () => {
  const app = await launch();
  await app.open('First');
  await app.type('!');
  const broken = app.user.has('B.docx', (await docx(p('x'))).slice(0, 300));
  await app.answering('Discard', app.root.opening.openFile(broken));
  expect(app.root.banner.current.message).toMatch('damaged');
  expect([app.root.editor.document.name, app.onScreen()]).toEqual([
    'Letter.docx',
    'First!',
  ]);
  const next = await app.relaunch();
  await next.restore();
  expect(next.onScreen()).toBe('First!');
});

test('a new document that fails returns to the form, under the error’s title', async () => {
  const {root, navigator} = await launch();
  navigator.show('Form');
  const fill = () =>
    Promise.reject({title: 'Couldn’t fill it in', message: 'Why'});
  expect(await root.opening.openNew({fill})).toBe(false);
  expect(navigator.screens).toEqual(['Home', 'Form']);
  expect(root.banner.current.title).toBe('Couldn’t fill it in');
});

test('going back while a file opens ends that quietly, and the next one opens', async () => {
  const app = await launch();
  app.faults.replace(
    'documents.copyIn',
    () => new Promise(() => app.root.editor.close()),
  );
  await app.open('Slow');
  expect([app.root.editor.document, app.root.banner.current]).toEqual([
    null,
    null,
  ]);
  await app.open('Next', 'Next.docx');
  expect(app.onScreen()).toBe('Next');
});

test('leaving asks the page, not its last status, about unsaved work', async () => {
  const app = await launch();
  await app.open('Hello');
  await app.type('!');
  app.root.page.events.emit('status', {has_changes: false});
  app.root.editor.confirmLeave();
  expect((await answer(app.root, 'Cancel')).title).toBe('Unsaved changes');
});

test('a file over 50 MB opens with a warning', async () => {
  const app = await launch();
  app.faults.replace('files.size', () => 50 * MB + 1);
  await app.open('Hello');
  expect(app.onScreen()).toBe('Hello');
  expect(app.root.banner.current.message).toMatch(/50 MB.*may be slow/);
});

test('a file over 200 MB is refused before any of it is read', async () => {
  const app = await launch();
  const file = app.user.has('A.docx', '');
  app.device.disk.documents.get(file.uri).bytes = {length: 200 * MB + 1};
  expect(await app.root.opening.openFile(file)).toBe(false);
  expect(app.root.banner.current.message).toMatch('200 MB');
});
