import fs from 'node:fs';
import path from 'node:path';
import {drawSignature} from '../e2e/support/signing';
import {startApp} from '../e2e/support/start_app';
import {bodyOf} from '../support/docx';
import {compare, writeScratch} from './support/corpus';

const ZIGZAG = [40, 80, 120, 160].map(x => [x, 60 + (x % 80)]);

test.each([
  'mslearn-Resume-Alex-Wilber.docx',
  'agreements-common-paper-ai-addendum.docx',
  'oxsdk-May_12_04.docx',
])('signing %s adds a picture and harms nothing', async name => {
  const original = path.join(process.env.DECKLE_CORPUS, 'docx', name);
  const phone = await startApp();
  await phone.open(fs.readFileSync(original));
  await phone.choose('Sign');
  await drawSignature(phone, [ZIGZAG]);
  await phone.tap('Insert signature');
  const saved = writeScratch(name, await phone.save());

  expect(await bodyOf(fs.readFileSync(saved))).toContain('descr="Signature"');
  expect(await compare(original, saved, '--structure')).toBe('ok');
});
