import {undoStep} from './edit_command';
import {prefixOf} from './markdown_blocks';
import {editLines, placeCaret, selectedLines} from './markdown_lines';

const BOLD = /(\*\*|__)(|\S.*?)\1(?!\*)/g;
const ITALIC = /(\*|\b_)(|\S.*?)\1/g;
const CODE = /(`+)(.*?)\1/g;

const SPANS = {
  bold: {mark: '**', find: text => text.matchAll(BOLD)},
  // Bold's marks are masked first, since they are made of italic's.
  italic: {
    mark: '*',
    find: text => text.replace(BOLD, '..$2..').matchAll(ITALIC),
  },
  code: {mark: '`', find: text => text.matchAll(CODE)},
};

/** The opening and closing marks of the span that a line's selection is in, if any. */
export function marksAround({text, from, to}, name) {
  for (const {0: span, 1: mark, index: start} of SPANS[name].find(text)) {
    const end = start + span.length;
    if (start <= from && from < end && start < to && to <= end) {
      return [
        {from: start, to: start + mark.length},
        {from: end - mark.length, to: end},
      ];
    }
  }
  return null;
}

/** Marks work only when they touch the words, and only after a line's own prefix. */
function wordsOf({text, from, to}) {
  const start = Math.min(Math.max(from, prefixOf(text).words), to);
  const selected = text.slice(start, to).trimStart();
  const first = to - selected.length;
  return {text, from: first, to: first + selected.trimEnd().length};
}

const wrapping = ({from, to}, open, close = open) => [
  {from, insert: open},
  {from: to, insert: close},
];

/** At a caret, it opens a span to type in, and at the end of one it steps out. */
export const toggleSpan = name =>
  undoStep(tr => {
    const {mark} = SPANS[name];
    const {empty, from} = tr.selection;
    const lines = selectedLines(tr).map(wordsOf);
    const [open, close] = marksAround(lines[0], name) ?? [];
    if (empty && !open) {
      return placeCaret(tr.insertText(mark + mark), from + mark.length);
    }
    if (empty && open.to < close.from && close.from === lines[0].from) {
      return placeCaret(tr, from + close.to - close.from);
    }
    const isOn = lines.every(line => marksAround(line, name));
    return editLines(tr, (_, index) => {
      const marks = marksAround(lines[index], name);
      if (marks) {
        return isOn ? marks : [];
      }
      return wrapping(lines[index], mark);
    });
  });

/** Leaves the caret where there is something to type: the link's words, or its address. */
export const insertLink = () =>
  undoStep(tr => {
    const [line] = selectedLines(tr);
    const words = wordsOf(line);
    const [from, to] = [line.start + words.from, line.start + words.to];
    tr.insertText(']()', to).insertText('[', from);
    return placeCaret(tr, from === to ? from + '['.length : to + '[]('.length);
  });
