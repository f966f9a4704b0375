import fs from 'node:fs';
import path from 'node:path';
import {startApp} from '../e2e/support/start_app';
import {docx, p} from '../support/docx';

const CAUSES = {
  encrypted: /protected by a password/,
  damaged: /damaged/,
  'other-format': /not a Word document/,
};

const read = (...names) =>
  fs.readFileSync(path.join(process.env.DECKLE_CORPUS, ...names));

test('every .docx that should not open names its cause, and the app goes on', async () => {
  const refused = String(read('index.tsv'))
    .split('\n')
    .map(line => line.split('\t'))
    .map(columns => ({name: columns[0], cause: CAUSES[columns[8]]}))
    .filter(({name, cause}) => name.endsWith('.docx') && cause);
  expect(refused.length).toBeGreaterThan(0);
  const phone = await startApp();
  for (const {name, cause} of refused) {
    await phone.pick(read('docx', name), name);
    const banner = phone.page.getByRole('alert').filter({hasText: name});
    expect(await banner.innerText()).toMatch(cause);
  }
  await phone.open(await docx(p('Still works')));
  expect(await phone.paragraphs()).toEqual(['Still works']);
});
