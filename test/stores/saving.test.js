import {docx, p} from '../support/docx';
import {settle} from '../support/store';
import {launch, textIn} from '../support/user';

async function edited(options) {
  const app = await launch();
  const file = await app.open('Old', 'Letter.docx', options);
  await app.type(' new');
  return {app, file, ...app.root};
}

test('a save writes the file and leaves nothing to recover', async () => {
  const {app, file, editor, saving} = await edited();
  expect(await saving.save()).toBe(true);
  await app.type('er');
  expect(await saving.save()).toBe(true);
  expect([await app.onDisk(file), editor.is_dirty]).toEqual([
    'Old newer',
    false,
  ]);
  const next = await app.relaunch();
  expect([next.root.recovery.offers, next.privateFiles()]).toEqual([[], []]);
});

test('text typed during a save stays unsaved, and can be restored', async () => {
  const {app, file, editor, saving} = await edited();
  app.faults.replace('documents.overwrite', async (real, ...args) => {
    await app.type(' later');
    real(...args);
  });
  await saving.save();
  await settle();
  expect([await app.onDisk(file), editor.is_dirty]).toEqual(['Old new', true]);
  const next = await app.relaunch();
  await next.restore();
  expect(next.onScreen()).toBe('Old new later');
  await next.root.page.call('runCommand', 'undo');
  expect([next.onScreen(), next.root.editor.is_dirty]).toEqual([
    'Old new',
    false,
  ]);
});

test.each([
  ['Cancel', 'Theirs', false],
  ['Save as', 'Theirs', true],
  ['Replace', 'Old new', true],
])(
  'after another app changed the file, %s leaves it as “%s”',
  async (choice, text, isSaved) => {
    const {app, file, saving} = await edited();
    app.user.has(file.name, await docx(p('Theirs')));
    app.user.names.push('Mine.docx');
    expect(await app.answering(choice, saving.save())).toBe(isSaved);
    expect(await app.onDisk(file)).toBe(text);
  },
);

test('a read-only file goes to Save as, and the Editor and Recents follow', async () => {
  const {app, file, editor, saving} = await edited({isReadOnly: true});
  app.user.names.push('Mine.docx');
  await saving.save();
  await app.type('er');
  await saving.save();
  expect(editor.document.name).toBe('Mine.docx');
  expect(app.recentNames()).toEqual(['Mine.docx', 'Letter.docx']);
  expect(await app.onDisk(editor.document)).toBe('Old newer');
  expect(await app.onDisk(file)).toBe('Old');
});

test('a saved share-in takes the place of its private copy, with an extension', async () => {
  const app = await launch();
  await app.user.sharesIn({
    ...app.user.has('DOC-7', await docx(p('Hi'))),
    isOnLoan: true,
  });
  await app.root.saving.save();
  await app.root.editor.close();
  expect([app.recentNames(), app.privateFiles()]).toEqual([['DOC-7.docx'], []]);
});

test('backing out of Save as leaves the document unsaved', async () => {
  const {app, banner, editor, saving} = await edited();
  app.user.names.push(null);
  expect(await saving.saveAs()).toBe(false);
  expect([editor.is_dirty, banner.current]).toEqual([true, null]);
});

test('Save as over a longer file leaves no old tail', async () => {
  const {app, editor, saving} = await edited();
  app.faults.replace('documents.saveAs', (real, ...args) => {
    const {uri, name} = real(...args);
    return app.user.has(
      name,
      Buffer.concat([app.user.reads(uri), Buffer.from('old tail')]),
    );
  });
  expect(await saving.saveAs()).toBe(true);
  expect(app.user.reads(editor.document.uri).includes('old tail')).toBe(false);
});

test('a format’s notice shows after the save', async () => {
  const {app, banner, saving} = await edited();
  app.session.file.noticeOnSave = doc => `Saved ${doc.textContent} as UTF-8`;
  await saving.save();
  expect(banner.current.message).toBe('Saved Old new as UTF-8');
  banner.dismiss();
});

test('Share sends what is on screen under its own name, and saves nothing', async () => {
  const {app, file, editor, sharing} = await edited();
  await sharing.shareDocument();
  const [{name, mimeType, bytes}] = app.user.shared;
  expect([name, await textIn(bytes)]).toEqual(['Letter.docx', 'Old new']);
  expect(mimeType).toMatch('wordprocessingml');
  expect([await app.onDisk(file), editor.is_dirty]).toEqual(['Old', true]);
  expect((await app.relaunch()).privateFiles().join()).not.toMatch('/cache');
});
