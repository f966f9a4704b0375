import fs from 'node:fs';
import {FileError} from '../../src/formats/file_error';
import {openFile} from '../../src/formats/open_file';
import {mutations} from '../support/mutations';

const letter = new Uint8Array(fs.readFileSync('test/fixtures/letter.doc'));

const outcomeOf = (bytes, name) =>
  openFile(bytes, name).then(
    ({doc}) => doc.check() ?? 'a document',
    error => (error instanceof FileError ? 'a named error' : error),
  );

test.each([
  ['letter.doc', async () => letter],
  ['letter.docx', async () => (await openFile(letter)).converted],
])(
  '%s, however damaged, gives a document or a named error',
  async (name, read) => {
    const original = await read();
    const outcomes = new Set();
    for (const mutate of mutations(1, 200)) {
      outcomes.add(await outcomeOf(await mutate(original), name));
    }
    expect(outcomes).toEqual(new Set(['a document', 'a named error']));
  },
);
