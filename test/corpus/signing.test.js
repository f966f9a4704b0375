import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {drawSignature} from '../e2e/support/signing';
import {startApp} from '../e2e/support/start_app';
import {bodyOf} from '../support/docx';

const {DECKLE_COMPARE, DECKLE_CORPUS} = process.env;
const ZIGZAG = [40, 80, 120, 160].map(x => [x, 60 + (x % 80)]);

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-'));
afterAll(() => fs.rmSync(folder, {recursive: true}));

test.each([
  'mslearn-Resume-Alex-Wilber.docx',
  'agreements-common-paper-ai-addendum.docx',
  'oxsdk-May_12_04.docx',
])('signing %s adds a picture and harms nothing', async name => {
  const original = path.join(DECKLE_CORPUS, 'docx', name);
  const saved = path.join(folder, name);
  const phone = await startApp();
  await phone.open(fs.readFileSync(original));
  await phone.choose('Sign');
  await drawSignature(phone, [ZIGZAG]);
  await phone.tap('Insert signature');
  fs.writeFileSync(saved, await phone.save());

  expect(await bodyOf(fs.readFileSync(saved))).toContain('descr="Signature"');
  expect(
    spawnSync('python3', [DECKLE_COMPARE, '--structure', original, saved], {
      encoding: 'utf8',
    }),
  ).toMatchObject({status: 0, stdout: 'ok\n'});
});
