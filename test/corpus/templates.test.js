import fs from 'node:fs';
import {TEMPLATES} from '../../src/stores/templates/catalogue';
import {filled} from '../support/template_samples';
import {schemaFaults} from './support/corpus';

test.each(TEMPLATES)(
  '$title is valid with short, usual and very long values',
  async template => {
    const files = await Promise.all(
      ['short', 'usual', 'long'].map(size => filled(template, size)),
    );
    expect(await schemaFaults(files)).toBe('');
  },
);

test('the blank document is valid', async () => {
  expect(
    await schemaFaults([fs.readFileSync('assets/templates/blank.docx')]),
  ).toBe('');
});
