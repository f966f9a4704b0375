import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import sumBy from 'lodash-es/sumBy';
import {startApp} from '../e2e/support/start_app';
import {partsOf} from '../support/docx';
import {filesThatOpen, referenceText} from './support/corpus';

// A folder of LibreOffice's PDFs of the corpus. With it, every file is compared: see docs/pdf.md.
const {DECKLE_REFERENCE_PDFS} = process.env;
const HOUR = 60 * 60 * 1000;

/** How many pages LibreOffice makes of each file in the sample. */
const SAMPLE = {
  'agreements-common-paper-ai-addendum.docx': 3,
  'docx2python-240-DOP-1013A-Lay-Down-Tubulars.docx': 5,
  'oxsdk-May_12_04.docx': 10,
  'tna-ukia_20150171_en.docx': 15,
  'wordextractor-test07.docx': 3,
};

// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const WORD = /[\u3040-\u9fff]|(?:(?![\u3040-\u9fff])[\p{L}\p{N}])+/gu;

// Text that a tracked change has moved away, and runs that are hidden.
const UNPRINTED =
  /<w:moveFrom [^>]*[^/]>.*?<\/w:moveFrom>|<w:vanish\/>(?:(?!<\/w:pPr>).)*?<\/w:r>/gs;

function countWords(text) {
  const counts = new Map();
  for (const [word] of text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('\u00ad', '')
    .matchAll(WORD)) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

const textOf = pdf =>
  execFileSync('pdftotext', ['-raw', '-', '-'], {
    input: pdf,
    maxBuffer: Infinity,
  }).toString();

const pageCountOf = text => text.split('\f').length - 1;

/** LibreOffice's text also has tracked deletions and its own field results, which the file's has not. */
async function wordsOf({name, file}) {
  const xml = Object.values(await partsOf(fs.readFileSync(file))).join('');
  const pieces = xml
    .replace(UNPRINTED, '')
    .matchAll(/<w:t(?: [^>]*)?>([^<]*)|<\/w:p>|<w:(?:tab|br|noBreakHyphen)\b/g);
  const own = countWords(Array.from(pieces, ([, text = ' ']) => text).join(''));
  return Array.from(countWords(referenceText(name)), ([word, count]) => ({
    word,
    count: Math.min(count, own.get(word) ?? 0),
  }));
}

/** How a file's PDF, on A4, falls short of 99% of its words and of LibreOffice's page count. */
async function shortfallsOf(entry, referencePages) {
  const phone = await startApp();
  phone.page.setDefaultTimeout(HOUR / 20);
  await phone.open(fs.readFileSync(entry.file), entry.name);
  const text = textOf(
    (await phone.download(() => phone.choose('Export PDF'))).bytes,
  );
  await phone.page.context().close();

  const printed = countWords(text);
  const wanted = await wordsOf(entry);
  const lost = sumBy(wanted, ({word, count}) =>
    Math.max(count - (printed.get(word) ?? 0), 0),
  );
  const total = sumBy(wanted, 'count');
  const pages = pageCountOf(text);
  return [
    lost > total / 100 && `${lost} of ${total} words lost`,
    Math.abs(pages - referencePages) > Math.max(1, 0.15 * referencePages) &&
      `${pages} pages for ${referencePages}`,
  ].filter(Boolean);
}

const files = filesThatOpen('docx');

test.each(files.filter(({name}) => name in SAMPLE))(
  'the PDF of $name has its words and its length',
  async entry => {
    expect(await shortfallsOf(entry, SAMPLE[entry.name])).toEqual([]);
  },
);

if (DECKLE_REFERENCE_PDFS) {
  test(
    'so do the PDFs of nine in ten files',
    async () => {
      const report = [];
      for (const entry of files) {
        const reference = path.join(
          DECKLE_REFERENCE_PDFS,
          entry.name.replace(/docx$/, 'pdf'),
        );
        const shortfalls = await shortfallsOf(
          entry,
          pageCountOf(textOf(fs.readFileSync(reference))),
        );
        if (shortfalls.length > 0) {
          report.push(`${entry.name}: ${shortfalls.join(', ')}`);
        }
      }
      console.info(
        [
          `${files.length - report.length} of ${files.length} pass.`,
          ...report,
        ].join('\n'),
      );
      expect(report.length).toBeLessThanOrEqual(files.length / 10);
    },
    HOUR,
  );
}
