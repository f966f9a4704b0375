import escapeRegExp from 'lodash-es/escapeRegExp';
import sortedIndexBy from 'lodash-es/sortedIndexBy';
import {paragraphsIn} from '../../formats/document/walk';
import {readable} from '../assistant/readable';
import {remembering} from '../view/remembering';

// A phone's keyboard and Word each choose their own quotation marks and spaces.
const ALIKE = [/['‘’]/g, /["“”]/g, /[ \u00a0]/g, /[\u2011-]/g];

/** The pattern for a query, which is plain text. */
export const patternFor = (query, matchCase) =>
  new RegExp(
    ALIKE.reduce(
      (source, alike) => source.replace(alike, alike.source),
      escapeRegExp(query),
    ),
    matchCase ? 'gu' : 'giu',
  );

function matchesInParagraph({node, pos}, pattern, file) {
  const {text, pieces, isEditable} = readable(node, file);
  const indexOfPiece = index => sortedIndexBy(pieces, {end: index + 1}, 'end');
  return Array.from(text.matchAll(pattern), ({index: start, 0: {length}}) => {
    const end = start + length;
    const touched = pieces.slice(
      indexOfPiece(start),
      indexOfPiece(end - 1) + 1,
    );
    const [first, last] = [touched[0], touched.at(-1)];
    return {
      from:
        pos + 1 + first.offset + (first.node.isText ? start - first.start : 0),
      to: pos + 1 + last.offset + (last.node.isText ? end - last.start : 1),
      isLocked: !isEditable || touched.some(piece => !piece.node.isText),
    };
  });
}

const matchesInGroup = remembering((group, pattern, file) =>
  paragraphsIn(group).flatMap(paragraph =>
    matchesInParagraph(paragraph, pattern, file),
  ),
);

/** The matches in one state of a document. Only groups that were edited are searched again. */
export class Matches {
  count = 0;
  groups = [];

  constructor(doc, pattern, file) {
    doc.forEach((group, offset) => {
      const found = matchesInGroup(group, pattern, file);
      this.groups.push({
        found,
        start: offset + 1,
        end: offset + group.nodeSize,
        before: this.count,
      });
      this.count += found.length;
    });
  }

  /** The matches that touch a range, as `{from, to, isLocked, index}`. */
  between(from, to) {
    return this.groups
      .filter(({start, end}) => start <= to && from <= end)
      .flatMap(group => group.found.map((_, index) => placed(group, index)))
      .filter(match => match.from <= to && from <= match.to);
  }

  at(index) {
    const group = this.groups.find(
      ({before, found}) => index < before + found.length,
    );
    return group && placed(group, index - group.before);
  }

  /** The index of the first match from a position on, going round to the start if need be. */
  indexFrom(pos) {
    const group = this.groups.find(
      ({start, found}) => start + found.at(-1)?.from >= pos,
    );
    return group
      ? group.before +
          group.found.findIndex(({from}) => group.start + from >= pos)
      : 0;
  }
}

function placed({found, start, before}, index) {
  const {from, to, isLocked} = found[index];
  return {from: start + from, to: start + to, isLocked, index: before + index};
}
