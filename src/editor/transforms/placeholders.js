import {blockBeside} from './positions';

export const isPlaceholder = node =>
  Boolean(node?.isTextblock) && node.attrs.placeholder !== null;

/** A position moved to an end of the placeholder that it is in, which may be several paragraphs. */
export function pastPlaceholder($pos, direction) {
  if (!isPlaceholder($pos.parent)) {
    return $pos.pos;
  }
  const {node, edge} = blockBeside($pos, direction);
  if (isPlaceholder(node) && node.attrs.wrapper === $pos.parent.attrs.wrapper) {
    return pastPlaceholder($pos.doc.resolve(edge + direction), direction);
  }
  return direction < 0 ? $pos.start() : $pos.end();
}
