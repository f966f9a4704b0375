import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {partsOf} from '../../support/docx';

const {DECKLE_CORPUS, DECKLE_COMPARE, DECKLE_SCHEMAS} = process.env;

const run = promisify(execFile);

/** The corpus's files of a kind, 'docx' or 'doc', each with the outcome that is expected of it. */
export function corpusFiles(kind) {
  const [header, ...rows] = fs
    .readFileSync(path.join(DECKLE_CORPUS, 'index.tsv'), 'utf8')
    .trim()
    .split('\n')
    .map(row => row.split('\t'));
  return rows
    .map(row => ({
      name: row[0],
      outcome: row[header.indexOf('expect')],
      file: path.join(DECKLE_CORPUS, kind, row[0]),
    }))
    .filter(({name}) => name.endsWith(`.${kind}`));
}

export const filesThatOpen = kind =>
  corpusFiles(kind).filter(({outcome}) => outcome === 'opens');

/** Every nth file, for a check that is slow. THOROUGH takes them all. */
export const sampleOf = (files, nth) =>
  files.filter((_, index) => process.env.THOROUGH || index % nth === 0);

/** LibreOffice's text of a corpus file. */
export const referenceText = name =>
  fs.readFileSync(path.join(DECKLE_CORPUS, 'text', `${name}.txt`), 'utf8');

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-'));
afterAll(() => fs.rmSync(scratch, {recursive: true}));

export function writeScratch(name, bytes) {
  fs.writeFileSync(path.join(scratch, name), bytes);
  return path.join(scratch, name);
}

/** What the independent checker says of a saved file: 'ok', or its faults. */
export async function compare(original, saved, ...options) {
  const {stdout, stderr} = await run('python3', [
    DECKLE_COMPARE,
    original,
    saved,
    ...options,
  ]).catch(failure => failure);
  return (stdout + stderr).trim();
}

/** The text that LibreOffice reads from each file, or null where it cannot open one. */
export async function readInLibreOffice(files) {
  const profile = `-env:UserInstallation=${pathToFileURL(path.join(scratch, 'profile'))}`;
  await run('soffice', [
    profile,
    '--headless',
    '--convert-to',
    'txt:Text (encoded):UTF8',
    '--outdir',
    scratch,
    ...files,
  ]);
  return files
    .map(file => path.join(scratch, `${path.parse(file).name}.txt`))
    .map(text => (fs.existsSync(text) ? fs.readFileSync(text, 'utf8') : null));
}

/** What the ECMA-376 schemas find wrong with the parts of some .docx files, if anything. */
export async function schemaFaults(documents) {
  const parts = (await Promise.all(documents.map(partsOf)))
    .flatMap(Object.entries)
    .filter(([name]) => /^word\/\w+\.xml$/.test(name))
    .map(([, xml], index) => writeScratch(`part-${index}.xml`, xml));
  return run('xmllint', [
    '--nonet',
    '--noout',
    '--schema',
    path.join(DECKLE_SCHEMAS, 'wml.xsd'),
    ...parts,
  ]).then(
    () => '',
    ({stderr, message}) => stderr || message,
  );
}
