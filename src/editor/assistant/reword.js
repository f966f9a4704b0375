import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import sumBy from 'lodash-es/sumBy';
import {Fragment, Mark} from 'prosemirror-model';
import {isChip} from '../../formats/document/chips';
import {runPropsOf, withRunProps} from '../../formats/document/runs';
import {marks, schema} from '../../formats/document/schema';
import {withoutRevisions} from '../../formats/docx/props';
import {occurrences, wordEdits} from './word_edits';

const overlap = ({start, end}, {from, to}) =>
  Math.min(end, to) - Math.max(start, from);

const isLink = node => Boolean(marks.link.isInSet(node.marks));

/** The run props that most of a paragraph's text has. */
function usualProps(pieces) {
  const plain = pieces.filter(({node}) => node.isText && !isLink(node));
  const looks = groupBy(plain, ({node}) => runPropsOf(node.marks));
  const lengthIn = props => sumBy(looks[props], ({node}) => node.nodeSize);
  return maxBy(Object.keys(looks), lengthIn) ?? '';
}

/** Chips, links and formatted words that the new text still has, and where it has them. */
function anchorsOf({text, pieces}, reworded) {
  const usual = usualProps(pieces);
  const anchors = [];
  for (const {node, start, end} of pieces) {
    const words = text.slice(start, end).trim();
    const standsOut =
      isChip(node) || isLink(node) || runPropsOf(node.marks) !== usual;
    const places = standsOut
      ? [text, reworded].map(side => occurrences(side, words))
      : [[]];
    const isInOrder = places[1]?.[0] >= (anchors.at(-1)?.[1].end ?? 0);
    if (isInOrder && places.every(found => found.length === 1)) {
      const [old, fresh] = places.map(([at]) => ({
        start: at,
        end: at + words.length,
      }));
      if (old.start >= start && old.end <= end) {
        anchors.push([old, fresh]);
      }
    }
  }
  return anchors;
}

/** The edits that put `replacement` in a range of a readable paragraph, but for its chips' text. */
export function editsFor({text, pieces}, range, replacement) {
  const shifted = ({start, end, node}) => ({
    node,
    start: Math.max(0, start - range.from),
    end: Math.max(0, end - range.from),
  });
  const part = {
    text: text.slice(range.from, range.to),
    pieces: pieces.map(shifted),
  };
  const isFixed = ({node, start, end}) =>
    !node.isText && text.slice(start, end).trim();
  const fixed = pieces.filter(isFixed);
  return wordEdits(part.text, replacement, anchorsOf(part, replacement))
    .map(edit => ({
      ...edit,
      from: range.from + edit.from,
      to: range.from + edit.to,
    }))
    .filter(
      ({from, to}) => !fixed.some(({start, end}) => from < end && to > start),
    );
}

/** New words look like those that they replace, or else like those around them. */
function marksFor(edit, pieces) {
  const texts = pieces.filter(({node}) => node.isText);
  const touched = texts.filter(piece => overlap(piece, edit) >= 0);
  const nearest = maxBy(touched, piece => overlap(piece, edit));
  const isAmongAlike =
    touched[0]?.start < edit.from &&
    touched.at(-1).end > edit.to &&
    Mark.sameSet(touched[0].node.marks, touched.at(-1).node.marks);
  const markSet =
    isAmongAlike || (nearest && overlap(nearest, edit) > 0)
      ? nearest.node.marks
      : withRunProps(Mark.none, usualProps(pieces));
  return withRunProps(markSet, withoutRevisions(runPropsOf(markSet)));
}

/** A paragraph's content after `edits`, in order. Only text that shows is ever removed. */
export function editedContent({content}, pieces, edits) {
  function offsetAt(index) {
    const piece = pieces.find(({end}) => end > index);
    return piece ? piece.offset + index - piece.start : content.size;
  }
  const shown = new Set(pieces.map(({offset}) => offset));
  const nodes = [];
  let last = 0;
  for (const edit of edits) {
    const [from, to] = [edit.from, edit.to].map(offsetAt);
    nodes.push(...content.cut(last, from).content);
    if (edit.text) {
      nodes.push(schema.text(edit.text, marksFor(edit, pieces)));
    }
    content.nodesBetween(from, to, (node, offset) => {
      if (!(node.isText && shown.has(offset))) {
        nodes.push(node);
      }
    });
    last = to;
  }
  return Fragment.fromArray([...nodes, ...content.cut(last).content]);
}
