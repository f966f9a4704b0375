import fs from 'node:fs';
import countBy from 'lodash-es/countBy';
import {openFile} from '../../src/formats/open_file';
import {
  corpusFiles,
  filesThatOpen,
  readInLibreOffice,
  referenceText,
  schemaFaults,
  writeScratch,
} from './support/corpus';

const open = ({file, name}) =>
  openFile(new Uint8Array(fs.readFileSync(file)), name);

// LibreOffice fills a FILENAME field afresh, with words that the .doc does not hold.
const wordsIn = (text, name) =>
  text.replaceAll(name, '').match(/[\p{L}\p{N}]+/gu) ?? [];

describe('converted to .docx', () => {
  const files = filesThatOpen('doc');
  let converted;
  let texts;

  beforeAll(async () => {
    converted = (await Promise.all(files.map(open))).map(
      file => file.converted,
    );
    texts = await readInLibreOffice(
      files.map(({name}, index) =>
        writeScratch(`${name}.docx`, converted[index]),
      ),
    );
  }, 300000);

  test('every part of every .doc is valid', async () => {
    expect(await schemaFaults(converted)).toBe('');
  });

  test.each(files.map(({name}, index) => [name, index]))(
    '%s has 98%% of its words in LibreOffice',
    (name, index) => {
      const expected = wordsIn(referenceText(name), name);
      const left = countBy(wordsIn(texts[index], name));
      const missing = expected.filter(word => !(left[word]-- > 0));
      expect(missing.slice(Math.floor(0.02 * expected.length))).toEqual([]);
    },
  );
});

test.each(corpusFiles('doc').filter(({outcome}) => outcome !== 'opens'))(
  '$name is known as $outcome',
  async entry => {
    const found = await open(entry).then(
      ({format}) => (format === 'docx' ? 'other-format' : 'opens'),
      ({code}) => code,
    );
    expect(found).toBe(entry.outcome);
  },
);
