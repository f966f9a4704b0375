import fs from 'node:fs';
import {when} from 'mobx';
import {docx, p} from '../support/docx';
import {connectPage} from '../support/page';
import {answer, settle} from '../support/store';
import {launch} from '../support/user';

async function launchWithLetter() {
  const app = await launch();
  const file = await app.open('Dear Asha');
  return {...app, ...app.root, file};
}

/** Has the user leave at once, as the Editor screen does. */
async function leave({editor}) {
  expect(editor.may_lose_work).toBe(true);
  await editor.confirmLeave();
  await editor.close();
}

test('with a caret in the text, leaving asks the page about changes', async () => {
  const {editor} = await launchWithLetter();
  expect(editor.may_lose_work).toBe(false);
  editor.update({status: {has_caret: true, has_changes: false}});
  expect(editor.may_lose_work).toBe(true);
});

test('a save waits for an edit that is on its way', async () => {
  const {editor, file, onDisk, saving, type} = await launchWithLetter();
  editor.workOn(async () => {
    await new Promise(resolve => setTimeout(resolve, 50));
    await type(' Rao');
  });
  await saving.save();
  expect(await onDisk(file)).toBe('Dear Asha Rao');
});

test('leaving waits until a converted copy is written', async () => {
  const {device, root, user} = await launch();
  const bytes = fs.readFileSync('test/fixtures/letter.doc');
  await root.opening.openFile(user.has('Letter.doc', bytes));
  const saveAs = jest.spyOn(device.documents, 'saveAs');
  const converting = root.converting.convert();
  await leave(root);
  expect(saveAs).toHaveBeenCalled();
  await converting;
});

test('what was said of a document goes when it closes', async () => {
  const {banner, editor, explanations} = await launchWithLetter();
  explanations.explainLock({reason: 'field'});
  await editor.close();
  expect(banner.current).toBeNull();
});

test('a file that is shared in takes the place of the question that is up', async () => {
  const {dialogs, editor, onScreen, opening, type, user} =
    await launchWithLetter();
  await type('!');
  const leaving = editor.confirmLeave();
  await when(() => Boolean(dialogs.current));
  const arriving = opening.receive(
    user.has('Next.docx', await docx(p('Next'))),
  );
  expect(await leaving).toBe(false);
  await answer({dialogs}, 'Discard');
  await arriving;
  expect(dialogs.current).toBeUndefined();
  expect(onScreen()).toBe('Next');
});

test('a file that is shared in during a save on the way out opens', async () => {
  const {dialogs, editor, file, onDisk, opening, type, user} =
    await launchWithLetter();
  const next = user.has('Next.docx', await docx(p('Next')));
  await type('!');
  const leaving = editor.confirmLeave();
  await answer({dialogs}, 'Save');
  expect(await opening.receive(next)).toBe(true);
  expect(await leaving).toBe(false);
  expect(await onDisk(file)).toBe('Dear Asha!');
});

test('a file that is shared in does not take the place or zoom of the last', async () => {
  const {editor, open, places, session, zoom} = await launchWithLetter();
  const letter = {id: editor.current.id};
  session.emit('place', 5);
  zoom.set(150);
  await settle();
  await open('Next', 'Next.docx');
  expect(places.placeIn(editor.current)).toMatchObject({
    position: 0,
    zoom: 100,
  });
  expect(places.placeIn(letter)).toMatchObject({position: 5, zoom: 150});
});

test('a restarted page gets the search and the reading place back', async () => {
  const {editor, find, page, session} = await launchWithLetter();
  find.update({is_open: true, query: 'nobody'});
  session.emit('place', 5);
  await settle();
  const calls = {find: jest.fn(), showPlace: jest.fn()};
  page.restart();
  connectPage(page, calls);
  await when(() => editor.is_reloading);
  await when(() => !editor.is_reloading);
  await settle();
  expect(calls.find).toHaveBeenLastCalledWith('nobody', {matchCase: false});
  expect(calls.showPlace).toHaveBeenCalledWith({position: 5, zoom: 1});
});

test('the Markdown preview shows what is edited behind it', async () => {
  const {root, type, user} = await launch();
  await root.opening.openFile(user.has('Notes.md', Buffer.from('# Trip')));
  await root.markdownPreview.show();
  await type(' to Goa');
  await settle();
  expect(JSON.stringify(root.markdownPreview.content)).toContain('Trip to Goa');
});

test('Clear recents leaves no copy of a document, and no trace of its reading', async () => {
  const app = await launchWithLetter();
  app.zoom.set(150);
  await app.sharing.shareDocument();
  await app.editor.close();
  await app.answering('Clear', app.settings.clearRecents());
  expect(app.privateFiles()).toEqual([]);
  expect(app.places.places).toHaveLength(0);
});
