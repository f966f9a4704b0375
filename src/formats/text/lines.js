import {encode} from './encoding';

const BOM = '\ufeff';
const LINE_ENDING = /\r\n|\n|\r/g;

export const idOfLine = index => `p${index + 1}`;

/** NaN for a paragraph that is new. */
export const lineOfId = id => Number(/^p(\d+)$/.exec(id)?.[1]) - 1;

/** A final newline ends the last line and starts no other, so no edit can lose it. */
export function splitLines(text) {
  const bom = text.startsWith(BOM) ? BOM : '';
  const lines = text.slice(bom.length).split(LINE_ENDING);
  const endings = text.match(LINE_ENDING) ?? [];
  const hasFinalNewline = lines.length > 1 && lines.at(-1) === '';
  return {
    bom,
    lines: hasFinalNewline ? lines.slice(0, -1) : lines,
    endings,
    hasFinalNewline,
  };
}

/** The bytes of each line, without its ending. */
export function bytesOfLines({bytes, bom, endings, encoding}) {
  const [cr, lf] = ['\r', '\n'].map(character => encode(character, encoding));
  const width = lf.length;
  const isAt = (unit, at) =>
    bytes[at] === unit[0] &&
    unit.every((byte, index) => bytes[at + index] === byte);
  let start = encode(bom, encoding).length;
  const ended = endings.map(ending => {
    const unit = ending === '\n' ? lf : cr;
    let end = start;
    while (end < bytes.length && !isAt(unit, end)) {
      end += width;
    }
    const line = bytes.subarray(start, end);
    start = end + ending.length * width;
    return line;
  });
  return [...ended, bytes.subarray(start)];
}
