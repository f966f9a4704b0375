import fs from 'node:fs';
import {startApp} from '../e2e/support/start_app';
import {docx, p} from '../support/docx';
import {corpusFiles} from './support/corpus';

const CAUSES = {
  encrypted: /protected by a password/,
  damaged: /damaged/,
  'other-format': /not a Word document/,
};

test('every .docx that should not open names its cause, and the app goes on', async () => {
  const refused = corpusFiles('docx').filter(({outcome}) => CAUSES[outcome]);
  expect(refused.length).toBeGreaterThan(0);
  const phone = await startApp();
  for (const {name, file, outcome} of refused) {
    await phone.pick(fs.readFileSync(file), name);
    const banner = phone.page.getByRole('alert').filter({hasText: name});
    expect(await banner.innerText()).toMatch(CAUSES[outcome]);
  }
  await phone.open(await docx(p('Still works')));
  expect(await phone.paragraphs()).toEqual(['Still works']);
});
