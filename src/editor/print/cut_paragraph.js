import {linesOf, offsetOf, takeFrom} from './lines';
import {reachesBelow} from './measure';
import {pieceAfter} from './pieces';

/** Plans a cut between two lines that leaves no line alone on either side. */
export function planParagraphCut(paragraph, limit, isForced) {
  const lines = linesOf(paragraph);
  const fewest = paragraph.hasAttribute('data-lone-lines') ? 1 : 2;
  const fitting = lines.filter(line => !reachesBelow(limit, line)).length;
  const kept = isForced
    ? Math.max(fitting, 1)
    : Math.min(fitting, lines.length - fewest);
  const line = lines[kept];
  if (!line || (kept < fewest && !isForced)) {
    return null;
  }
  const offset = offsetOf(line);
  return () => [
    pieceAfter(paragraph, [takeFrom(paragraph, line.leaf, offset)]),
  ];
}
