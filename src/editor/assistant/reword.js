import {Fragment} from 'prosemirror-model';
import {buildText} from '../../formats/document/build';
import {marksOfEdit, standingOut} from './looks';
import {occurrences, wordEdits} from './word_edits';

/** Where the words that stand out are in both texts, if there is no doubt of it. */
function anchorsOf(phrases, before, after) {
  const anchors = [];
  for (const phrase of phrases) {
    const places = [before, after].map(text => occurrences(text, phrase));
    const isNext = ([at, another], side) =>
      another === undefined && at >= (anchors.at(-1)?.[side].end ?? 0);
    if (places.every(isNext)) {
      anchors.push(
        places.map(([at]) => ({start: at, end: at + phrase.length})),
      );
    }
  }
  return anchors;
}

/** An edit goes around tabs and line breaks. One that would change a chip's text is dropped. */
function sparingAtoms(edit, {text, pieces}) {
  const atoms = pieces.filter(
    ({node, start, end}) => !node.isText && edit.from < end && edit.to > start,
  );
  if (atoms.some(({start, end}) => end - start > 1 || text[start].trim())) {
    return [];
  }
  return [edit.from, ...atoms.map(({end}) => end)]
    .map((from, index) => ({
      from,
      to: atoms[index]?.start ?? edit.to,
      text: index === 0 ? edit.text : '',
    }))
    .filter(part => part.to > part.from || part.text);
}

/** The edits that put `replacement` in a range of a `readable` paragraph. */
export function editsFor(paragraph, range, replacement) {
  const {text, pieces} = paragraph;
  const original = text.slice(range.from, range.to);
  const phrases = standingOut(pieces).map(({start, end}) =>
    text.slice(Math.max(start, range.from), Math.min(end, range.to)).trim(),
  );
  return wordEdits(
    original,
    replacement,
    anchorsOf(phrases, original, replacement),
  )
    .map(edit => ({
      ...edit,
      from: range.from + edit.from,
      to: range.from + edit.to,
    }))
    .flatMap(edit => sparingAtoms(edit, paragraph));
}

/** A paragraph's content after `edits`, which are in order. What does not show stays. */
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
    nodes.push(
      ...content.cut(last, from).content,
      ...buildText(edit.text, marksOfEdit(edit, pieces)),
    );
    content.nodesBetween(from, to, (node, offset) => {
      if (!shown.has(offset)) {
        nodes.push(node);
      }
    });
    last = to;
  }
  return Fragment.fromArray([...nodes, ...content.cut(last).content]);
}
