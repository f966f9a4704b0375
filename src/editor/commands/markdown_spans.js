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

/** The opening and closing marks of each span of a kind in a line. */
const marksIn = (text, name) =>
  Array.from(SPANS[name].find(text), ({0: span, 1: mark, index}) => [
    {from: index, to: index + mark.length},
    {from: index + span.length - mark.length, to: index + span.length},
  ]);

/** Those of the span that a line's selection is in, if any. */
export const marksAround = ({text, from, to}, name) =>
  marksIn(text, name).find(([open, close]) =>
    from === to
      ? open.from < from && to < close.to
      : open.from <= from && to <= close.to,
  );

/** Marks work only when they touch the words, and only after a line's own prefix. */
function wordsOf({text, from, to}) {
  const start = Math.min(Math.max(from, prefixOf(text).words), to);
  const selected = text.slice(start, to).trimStart();
  const first = to - selected.length;
  return {text, from: first, to: first + selected.trimEnd().length};
}

/** Makes the words one span, taking in any of the same kind among them. */
const wrapping = ({text, from, to}, name) => [
  {from, insert: SPANS[name].mark},
  ...marksIn(text, name)
    .filter(([open, close]) => from <= open.from && close.to <= to)
    .flat(),
  {from: to, insert: SPANS[name].mark},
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
      return wrapping(lines[index], name);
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
