import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import sumBy from 'lodash-es/sumBy';
import {Mark} from 'prosemirror-model';
import {isChip} from '../../formats/document/chips';
import {runPropsOf, withRunProps} from '../../formats/document/runs';
import {marks} from '../../formats/document/schema';
import {withoutRevisions} from '../../formats/docx/props';

const isLink = node => Boolean(marks.link.isInSet(node.marks));

/** The run props that most of a paragraph's text has. */
function usualProps(pieces) {
  const plain = pieces.filter(({node}) => node.isText && !isLink(node));
  const looks = groupBy(plain, ({node}) => runPropsOf(node.marks));
  const lengthIn = props => sumBy(looks[props], ({node}) => node.nodeSize);
  return maxBy(Object.keys(looks), lengthIn) ?? '';
}

/** A paragraph's chips and links, and the words that are formatted unlike the rest. */
export function standingOut(pieces) {
  const usual = usualProps(pieces);
  return pieces.filter(
    ({node}) =>
      isChip(node) || isLink(node) || runPropsOf(node.marks) !== usual,
  );
}

/** The piece of text that an edit mostly replaces, or is inserted into the midst of. */
function modelFor({from, to}, texts) {
  if (to > from) {
    return maxBy(
      texts,
      ({start, end}) => Math.min(end, to) - Math.max(start, from),
    );
  }
  const [left, right] = [from - 1, from].map(at =>
    texts.find(({start, end}) => start <= at && at < end),
  );
  return left && right && Mark.sameSet(left.node.marks, right.node.marks)
    ? left
    : null;
}

/** New words look like those that they replace or stand among, or else like their paragraph. */
export function marksOfEdit(edit, pieces) {
  const texts = pieces.filter(({node}) => node.isText);
  const markSet = modelFor(edit, texts)?.node.marks;
  const props = markSet ? runPropsOf(markSet) : usualProps(pieces);
  return withRunProps(markSet ?? Mark.none, withoutRevisions(props));
}
