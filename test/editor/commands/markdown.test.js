import {
  MARKDOWN_COMMANDS,
  markdownStatus,
} from '../../../src/editor/commands/markdown';
import {editFile} from '../../support/editing';

/** Opens Markdown in which ‹ and › mark the selection. */
async function editMarkdown(marked) {
  const editing = await editFile(Buffer.from(marked), 'notes.md');
  const [from, to] = ['‹', '›'].map(mark => editing.positionOf(mark));
  return editing
    .dispatch(editing.state.tr.delete(to, to + 1).delete(from, from + 1))
    .selectRange(from, to - 1);
}

function markedText(editing) {
  const {tr, selection} = editing.state;
  tr.insertText('›', selection.to).insertText('‹', selection.from);
  return editing.dispatch(tr).texts.join('\n');
}

test.each([
  ['bold', 'a ‹word ›b', 'a **‹word** ›b'],
  ['bold', 'a ‹word› b', 'a **‹word›** b'],
  ['bold', 'a **‹word›** b', 'a ‹word› b'],
  ['bold', 'a ‹__word__› b', 'a ‹word› b'],
  ['bold', '**a** ‹b› **c**', '**a** **‹b›** **c**'],
  ['bold', '‹a **b** c›', '**‹a b c›**'],
  ['bold', 'a ‹›', 'a **‹›**'],
  ['bold', 'a **‹›**', 'a ‹›'],
  ['bold', '**word‹›**', '**word**‹›'],
  ['bold', '‹- a\n\n# b›', '‹- **a**\n\n# **b›**'],
  ['italic', '**‹a›**', '***‹a›***'],
  ['italic', '***‹a›***', '**‹a›**'],
  ['italic', 'one_‹two›_three', 'one_*‹two›*_three'],
  ['code', '‹a›', '`‹a›`'],
  ['link', 'see ‹this›', 'see [this](‹›)'],
  ['link', 'see ‹›', 'see [‹›]()'],
  ['quote', '‹a\nb›', '> ‹a\n> b›'],
  ['quote', '> - a‹›', '- a‹›'],
])('%s turns %j into %j', async (name, before, after) => {
  const editing = await editMarkdown(before);
  expect(markedText(editing.apply(MARKDOWN_COMMANDS[name]()))).toBe(after);
});

test.each([
  ['heading', {level: 2}, '‹›', '## ‹›'],
  ['heading', {level: 2}, '# Ti‹›tle', '## Ti‹›tle'],
  ['heading', {level: 2}, '## Title‹›', 'Title‹›'],
  ['list', {kind: 'bullet'}, '‹a\nb\n›c', '- ‹a\n- b\n›c'],
  ['list', {kind: 'bullet'}, '* ‹a\n* b›', '‹a\nb›'],
  ['list', {kind: 'decimal'}, '\t- ‹a\n\t- b›', '\t1. ‹a\n\t2. b›'],
  [
    'insertTable',
    {rows: 2, columns: 2},
    'a‹›',
    'a\n\n| ‹Column 1› | Column 2 |\n| --- | --- |\n|     |     |\n',
  ],
])('%s %j turns %j into %j', async (name, options, before, after) => {
  const editing = await editMarkdown(before);
  expect(markedText(editing.apply(MARKDOWN_COMMANDS[name](options)))).toBe(
    after,
  );
});

test('a command on every line of a long file is one step, which Undo takes back', async () => {
  const editing = await editFile(Buffer.from('a\n'.repeat(500)), 'notes.md');
  const dispatch = jest.fn(editing.dispatch);
  MARKDOWN_COMMANDS.list({kind: 'bullet'})(editing.selectAll().state, dispatch);
  expect(dispatch.mock.calls[0][0].steps).toHaveLength(1);
  expect(editing.texts).toEqual(Array(500).fill('- a'));
  expect(editing.undoAll().texts).toEqual(Array(500).fill('a'));
});

test.each([
  ['## **a‹›b**', {heading: 2, bold: true, italic: false, list: null}],
  ['> 1. _a‹›b_', {quote: true, list: 'decimal', italic: true}],
  ['* a‹›b *c*', {list: 'bullet', italic: false, heading: 0}],
])('the buttons show what is on in %j', async (marked, status) => {
  expect(markdownStatus((await editMarkdown(marked)).state)).toMatchObject(
    status,
  );
});
