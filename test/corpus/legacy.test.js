import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import countBy from 'lodash-es/countBy';
import partition from 'lodash-es/partition';
import {openFile} from '../../src/formats/open_file';
import {partsOf} from '../support/docx';

const {DECKLE_CORPUS: CORPUS, DECKLE_SCHEMAS: SCHEMAS} = process.env;

const [header, ...rows] = fs
  .readFileSync(`${CORPUS}/index.tsv`, 'utf8')
  .split('\n')
  .map(line => line.split('\t'));
const [readable, others] = partition(
  rows
    .map(row => [row[0], row[header.indexOf('expect')]])
    .filter(([name]) => name.endsWith('.doc')),
  ([, outcome]) => outcome === 'opens',
);

const open = name =>
  openFile(new Uint8Array(fs.readFileSync(`${CORPUS}/doc/${name}`)), name);

// LibreOffice fills a FILENAME field afresh, with words that the .doc does not hold.
const wordsIn = (folder, name) =>
  fs
    .readFileSync(`${folder}/${name}.txt`, 'utf8')
    .replaceAll(name, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

describe('converted to .docx', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-'));
  const inFolder = extension =>
    fs.readdirSync(folder).filter(name => name.endsWith(extension));
  const run = (program, ...args) =>
    execFileSync(program, args, {cwd: folder, stdio: 'pipe'});

  beforeAll(async () => {
    for (const [name] of readable) {
      const {converted} = await open(name);
      fs.writeFileSync(`${folder}/${name}.docx`, converted);
      for (const [part, xml] of Object.entries(await partsOf(converted))) {
        if (/^word\/\w+\.xml$/.test(part)) {
          fs.writeFileSync(`${folder}/${name}.${path.basename(part)}`, xml);
        }
      }
    }
    run(
      'soffice',
      `-env:UserInstallation=file://${folder}/profile`,
      '--convert-to',
      'txt:Text (encoded):UTF8',
      ...inFolder('.docx'),
    );
  }, 300000);

  afterAll(() => fs.rmSync(folder, {recursive: true}));

  test('every part of every .doc is valid', () => {
    expect(() =>
      run(
        'xmllint',
        '--noout',
        '--schema',
        path.resolve(SCHEMAS, 'wml.xsd'),
        ...inFolder('.xml'),
      ),
    ).not.toThrow();
  });

  test.each(readable)('%s has 98%% of its words in LibreOffice', name => {
    const expected = wordsIn(`${CORPUS}/text`, name);
    const left = countBy(wordsIn(folder, name));
    const missing = expected.filter(word => !(left[word]-- > 0));
    expect(missing.slice(Math.floor(0.02 * expected.length))).toEqual([]);
  });
});

test.each(others)('%s is known as %s', async (name, outcome) => {
  const found = await open(name).then(
    ({format}) => (format === 'docx' ? 'other-format' : 'opens'),
    ({code}) => code,
  );
  expect(found).toBe(outcome);
});
