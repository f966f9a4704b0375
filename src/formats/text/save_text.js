import memoize from 'lodash-es/memoize';
import sumBy from 'lodash-es/sumBy';
import {visibleText} from '../document/visible_text';
import {paragraphsIn} from '../document/walk';
import {encode, fits} from './encoding';
import {bytesOfLines, lineOfId} from './lines';

/** Each line of `doc`, with the `index` that it had in the file. */
const linesOf = (source, doc) =>
  paragraphsIn(doc).map(({node}) => {
    const index = lineOfId(node.attrs.id);
    const text = visibleText(node);
    return {index, text, isEdited: text !== source.lines[index]};
  });

const encodingFor = ({encoding}, lines) =>
  lines.every(({text, isEdited}) => !isEdited || fits(text, encoding))
    ? encoding
    : 'UTF-8';

function joinBytes(pieces) {
  const bytes = new Uint8Array(sumBy(pieces, 'length'));
  let at = 0;
  for (const piece of pieces) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}

export const noticeOnSave = (source, doc) =>
  encodingFor(source, linesOf(source, doc)) === source.encoding
    ? null
    : `This file’s encoding, ${source.encoding}, can’t hold some of the characters that you typed, so it was saved as UTF-8.`;

/** The file's bytes for `doc`. A line that was not edited is copied, with its own ending. */
export function saveText(source, doc) {
  const {bom, endings, hasFinalNewline} = source;
  const lines = linesOf(source, doc);
  const encoding = encodingFor(source, lines);
  const original = encoding === source.encoding ? bytesOfLines(source) : null;
  const [usualEnding = '\n'] = endings;
  const encodeEnding = memoize(ending => encode(ending, encoding));
  const pieces = lines.flatMap(({index, text, isEdited}) => [
    original && !isEdited
      ? original[index]
      : encode(text.replaceAll('\n', usualEnding), encoding),
    encodeEnding(endings[index] ?? usualEnding),
  ]);
  return joinBytes([
    encode(bom, encoding),
    ...(hasFinalNewline ? pieces : pieces.slice(0, -1)),
  ]);
}
