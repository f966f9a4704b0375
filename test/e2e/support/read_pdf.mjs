import {buffer} from 'node:stream/consumers';
import {getDocumentProxy} from 'unpdf';

// Turns the PDF on stdin into JSON. It runs apart from Jest, which cannot load PDF.js.
const pdf = await getDocumentProxy(
  new Uint8Array(await buffer(process.stdin)),
  {verbosity: 0},
);

async function readPage(_, index) {
  const page = await pdf.getPage(index + 1);
  const [, , width, height] = page.view;
  const {items} = await page.getTextContent();
  return {
    size: [width, height].map(Math.round),
    text: items.map(({str, hasEOL}) => str + (hasEOL ? '\n' : '')).join(''),
    pieces: items
      .filter(({str}) => str.trim())
      .map(({str, transform: [, , , , x, y], width: length}) => ({
        text: str,
        left: x,
        right: x + length,
        baseline: height - y,
      })),
    links: (await page.getAnnotations()).map(link => link.unsafeUrl),
  };
}

const pages = await Promise.all(Array.from({length: pdf.numPages}, readPage));
process.stdout.write(JSON.stringify(pages));
