import memoize from 'lodash-es/memoize';
import {disk} from './disk';
import {startTesseract} from './tesseract';

const LANGUAGES = {Latin: 'eng', Devanagari: 'hin+eng'};

// Tesseract finds letters even in wood grain and shadows, but is unsure of them.
const LEAST_CONFIDENCE = 40;

// Its English model has no bullet, and reads one as whatever is nearest.
const MISREAD_BULLET = /^[®©«»¢e] /;

const workerFor = memoize(script => startTesseract(LANGUAGES[script]));

const toLine = ({text, baseline, rowAttributes}) => ({
  text: text.replace(MISREAD_BULLET, '• '),
  left: baseline.x0,
  right: baseline.x1,
  top: baseline.y0 - rowAttributes.rowHeight,
  bottom: baseline.y0,
});

export async function recognizeLines(path, script) {
  const worker = await workerFor(script);
  const {data} = await worker.recognize(
    await disk.read(path),
    {rotateAuto: true},
    {blocks: true},
  );
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= LEAST_CONFIDENCE)
    .map(toLine);
}
