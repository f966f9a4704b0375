import fc from 'fast-check';
import {NodeSelection, TextSelection} from 'prosemirror-state';
import {selectedBlocks} from '../../src/editor/clipboard/selected_blocks';
import {
  insertBlocks,
  insertLines,
} from '../../src/editor/commands/insert_blocks';
import {patternFor, Matches} from '../../src/editor/find/matches';
import {replaceMatches} from '../../src/editor/find/replace';
import {describeHunk} from '../../src/editor/review/describe_hunk';
import {hunksOf, revertHunk} from '../../src/editor/review/hunks';
import {duplicate} from '../../src/editor/transforms/duplicate';
import {isChip, isMarker, shownContent} from '../../src/formats/document/chips';
import {blocksOf} from '../../src/formats/document/groups';
import {runPropsOf} from '../../src/formats/document/runs';
import {marks, nodes} from '../../src/formats/document/schema';
import {PNG} from './samples';

/** The options to try each command with. One that is not here takes none. */
const OPTIONS = {
  format: [
    {key: 'color', value: 'FF0000'},
    {key: 'size', value: 15},
    {key: 'highlight', value: 'yellow'},
  ],
  heading: [{level: 1}, {level: 3}],
  align: [{alignment: 'end'}, {alignment: 'justify'}],
  list: [{kind: 'bullet'}, {kind: 'decimal'}],
  setLink: [{href: 'https://example.com/?a=1&b=2', text: 'Example'}],
  insertTable: [{rows: 2, columns: 2}],
  addRow: [{isAfter: true}, {isAfter: false}],
  addColumn: [{isAfter: true}, {isAfter: false}],
  insertPicture: [
    {dataUrl: `data:image/png;base64,${PNG}`, width: 40, height: 20},
  ],
  resizePicture: [{factor: 0.5}],
  insertParagraphs: [{paragraphs: ['Scanned', 'text']}],
};

function selectPicture(editing) {
  const {doc, tr} = editing.state;
  doc.descendants((node, pos) => {
    if (node.type === nodes.picture) {
      tr.setSelection(NodeSelection.create(doc, pos));
    }
  });
  editing.dispatch(tr);
}

const ACTIONS = {
  type: editing => editing.type(' a<&é😀'),
  enter: editing => editing.enter(),
  backspace: editing => editing.backspace(),
  delete: editing => editing.delete(),
  deleteAll: editing => editing.selectAll().backspace(),
  selectPicture,
  pasteLines: ({state, dispatch}) =>
    dispatch(insertLines(state.tr, 'one\ntwo\tthree')),
  copy(editing) {
    editing.copied = selectedBlocks(editing.state);
  },
  paste: ({state, dispatch, copied}) =>
    copied?.size && dispatch(insertBlocks(state.tr, duplicate(copied))),
  replaceAll({state, dispatch, file}) {
    const matches = new Matches(state.doc, patternFor('it'), file).between(
      0,
      Infinity,
    );
    dispatch(
      replaceMatches(
        state.tr,
        matches.filter(match => !match.isLocked),
        'IT!',
      ),
    );
  },
  revert({state, dispatch, file}) {
    const hunks = hunksOf(state.doc, file.doc);
    hunks.forEach(hunk => describeHunk(hunk, file.styles));
    return hunks.length > 0 && dispatch(revertHunk(state.tr, hunks[0]));
  },
};

/** Sequences of every command, each after moving the selection or not. */
export function randomEdits(commandNames) {
  const calls = commandNames.flatMap(name =>
    (OPTIONS[name] ?? [{}]).map(options => [name, options]),
  );
  const step = fc.record({
    place: fc.option(fc.noBias(fc.nat(1000)), {freq: 3}),
    length: fc.constantFrom(0, 0, 0, 2, 9, 40, 200),
    call: fc.oneof(
      fc.constantFrom(...calls),
      fc.constantFrom(...Object.keys(ACTIONS).map(name => [name])),
    ),
  });
  return fc.array(step, {minLength: 1, maxLength: 14, size: 'max'});
}

export function applyEdits(editing, steps) {
  for (const {place, length, call} of steps) {
    const {doc, tr} = editing.state;
    if (place !== null) {
      const from = Math.floor((doc.content.size * place) / 1000);
      const ends = [from, Math.min(from + length, doc.content.size)].map(pos =>
        doc.resolve(pos),
      );
      const selection = TextSelection.between(...ends);
      const splitsCharacter = [selection.$from, selection.$to].some($pos =>
        /^[\udc00-\udfff]/.test($pos.nodeAfter?.text),
      );
      editing.dispatch(splitsCharacter ? tr : tr.setSelection(selection));
    }
    (ACTIONS[call[0]] ?? (() => editing.run(...call)))(editing);
    editing.state.doc.check();
  }
}

// Text typed inside a field that spans paragraphs is part of that field once reopened.
function inlineFacts(node) {
  if (isChip(node) && node.attrs.kind === 'field') {
    return shownContent(node).content.flatMap(inner =>
      inlineFacts(inner.mark([...node.marks, ...inner.marks])),
    );
  }
  const look = `${runPropsOf(node.marks)} ${marks.link.isInSet(node.marks)?.attrs.href ?? ''}`;
  const {kind = '', width = 0} = node.attrs;
  const pieces = node.isText
    ? [...node.text]
    : [`${node.type.name} ${kind} ${Math.round(width * 10)}`];
  return isMarker(node) ? [] : pieces.map(piece => piece + look);
}

const blockFacts = node => ({
  type: node.type.name,
  props: node.attrs.props,
  grid: node.attrs.grid,
  content: node.isTextblock
    ? node.children.flatMap(inlineFacts).join('|')
    : node.children.map(blockFacts),
});

/** All that makes two documents the same, apart from where in a file they came from. */
export const factsOf = doc => blocksOf(doc).map(blockFacts);
