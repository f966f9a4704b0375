import CFB from 'cfb';
import iconv from 'iconv-lite';

const PAGE = 512;
const TEXT_AT = 4 * PAGE;

const littleEndian =
  size =>
  (...values) =>
    values.flatMap(value => [
      ...Buffer.from(Int32Array.of(value).buffer, 0, size),
    ]);

export const words = littleEndian(2);
const longs = littleEndian(4);

/** One change to a property, as bytes. */
export const sprm = (code, ...operand) => [...words(code), ...operand.flat()];

/** The same, for a code whose operand states its own size. */
export const sizedSprm = (code, ...operand) =>
  sprm(code, operand.flat().length, ...operand);

export function compoundFile(streams) {
  const container = CFB.utils.cfb_new();
  for (const [name, bytes] of Object.entries(streams)) {
    CFB.utils.cfb_add(container, name, Buffer.from(bytes));
  }
  return new Uint8Array(CFB.write(container, {type: 'buffer'}));
}

/** A page of formatting, with an entry for each piece. */
function formattingPage(stored, entrySize, bytesOf) {
  const page = Buffer.alloc(PAGE);
  const edges = longs(TEXT_AT, ...stored.map(({end}) => end));
  page.set(edges);
  page[PAGE - 1] = stored.length;
  let at = PAGE - 2;
  stored.map(bytesOf).forEach((bytes, index) => {
    at -= 2 * Math.ceil(bytes.length / 2);
    page.set(bytes, at);
    page[edges.length + index * entrySize] = at / 2;
  });
  return page;
}

function paragraphEntry({paragraph = []}) {
  const bytes = [0, 0, ...paragraph.flat()];
  const size = Math.ceil(bytes.length / 2);
  return bytes.length % 2 ? [size, ...bytes] : [0, size, ...bytes];
}

const runEntry = ({run = []}) => [run.flat().length, ...run.flat()];

function pieceTable(pieces) {
  let length = 0;
  const table = [
    ...longs(0, ...pieces.map(({text}) => (length += text.length))),
    ...pieces.flatMap(({start, isNarrow, prm = 0}) => [
      ...words(0),
      ...longs(isNarrow ? 2 ** 30 + 2 * start : start),
      ...words(prm),
    ]),
  ];
  return {length, bytes: [2, ...longs(table.length), ...table]};
}

/**
 * A .doc whose text is stored in pieces, last first, as a fast save may leave them.
 * A piece is its text, or `{text, isNarrow, prm, run, paragraph}` with lists of sprms.
 */
export function doc(content, {version = 0xc1, flags = 0} = {}) {
  let end = TEXT_AT;
  const stored = content
    .map(piece => (piece.text ? piece : {text: piece}))
    .reverse()
    .map(piece => {
      const bytes = iconv.encode(
        piece.text,
        piece.isNarrow ? 'cp1252' : 'utf16le',
      );
      return {...piece, bytes, start: end, end: (end += bytes.length)};
    });
  const pieces = pieceTable(stored.toReversed());
  const fib = Buffer.alloc(2 * PAGE);
  const place = (index, ...range) => fib.set(longs(...range), 154 + 8 * index);
  fib.set(words(0xa5ec, version, 0, 0, 0, flags));
  fib.set(words(14), 32);
  fib.set([...words(22), ...longs(0, 0, 0, pieces.length)], 62);
  fib.set(words(93), 152);
  place(12, 0, 12);
  place(13, 12, 12);
  place(33, 24, pieces.bytes.length);
  return compoundFile({
    WordDocument: Buffer.concat([
      fib,
      formattingPage(stored, 1, runEntry),
      formattingPage(stored, 13, paragraphEntry),
      ...stored.map(({bytes}) => bytes),
    ]),
    '0Table': [...longs(TEXT_AT, end, 2, TEXT_AT, end, 3), ...pieces.bytes],
  });
}
