import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {TEMPLATES} from '../../src/stores/templates/catalogue';
import {partsOf} from '../support/docx';
import {filled} from '../support/template_samples';

const SCHEMA = path.join(process.env.DECKLE_SCHEMAS, 'wml.xsd');

async function schemaFaults(files) {
  const parts = (await Promise.all(files.map(partsOf))).flatMap(Object.entries);
  const sources = parts
    .filter(([name]) => /^word\/\w+\.xml$/.test(name))
    .map(([, xml]) => xml);
  return [...new Set(sources)]
    .map(input =>
      spawnSync('xmllint', ['--nonet', '--noout', '--schema', SCHEMA, '-'], {
        input,
      }),
    )
    .filter(({status}) => status !== 0)
    .map(({stderr, error}) => String(error ?? stderr));
}

test.each(TEMPLATES)(
  '$title is valid with short, usual and very long values',
  async template => {
    const files = await Promise.all(
      ['short', 'usual', 'long'].map(size => filled(template, size)),
    );
    expect(await schemaFaults(files)).toEqual([]);
  },
);

test('the blank document is valid', async () => {
  expect(
    await schemaFaults([fs.readFileSync('assets/templates/blank.docx')]),
  ).toEqual([]);
});
