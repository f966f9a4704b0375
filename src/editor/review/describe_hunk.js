import {Fragment} from 'prosemirror-model';
import {visibleText} from '../../formats/document/visible_text';
import {findAll} from '../../formats/document/walk';
import {wordEdits} from '../assistant/word_edits';
import {paragraphNotes, runNotes} from './format_notes';

const SIGNS = {picture: '[picture]', tab: '→', break: '↵'};
const LONGEST = {same: 120, changed: 4000};

/** One side of a hunk as text, with the node that each stretch of it comes from. */
function flatten(content) {
  const paragraphs = findAll(
    Fragment.fromArray(content),
    node => node.isTextblock,
  );
  const spans = [];
  let text = '';
  paragraphs.forEach((paragraph, index) => {
    text += index > 0 ? '¶\n' : '';
    spans.push({end: text.length});
    paragraph.forEach(node => {
      text += SIGNS[node.type.name] ?? visibleText(node);
      spans.push({end: text.length, node, paragraph});
    });
  });
  let passed = 0;
  // Places are asked for in order, so each span is passed once.
  const spanAt = place => {
    while (spans[passed].end <= place) {
      passed++;
    }
    return spans[passed];
  };
  return {paragraphs, text, spanAt};
}

function shorten({text, change}) {
  const longest = change ? LONGEST.changed : LONGEST.same;
  const [head, tail] = [text.slice(0, longest / 2), text.slice(-longest / 2)];
  return {
    change,
    text:
      text.length > longest
        ? `${head.replace(/\S*$/, '')}…${tail.replace(/^\S*/, '')}`
        : text,
  };
}

/** Both sides as one text, in parts that are 'added', 'removed', 'formatted' or the same. */
function compareWords(before, after, styles) {
  const parts = [];
  const notes = new Set();
  const add = (text, change) => {
    if (parts.length > 0 && parts.at(-1).change === change) {
      parts.at(-1).text += text;
    } else if (text) {
      parts.push({text, change});
    }
  };
  let [old, fresh] = [0, 0];
  const keepUntil = end => {
    while (old < end) {
      const [was, is] = [before.spanAt(old), after.spanAt(fresh)];
      const length = Math.min(end - old, was.end - old, is.end - fresh);
      const found =
        was.node && is.node
          ? runNotes(was.node, is.node, is.paragraph, styles)
          : [];
      found.forEach(note => notes.add(note));
      add(
        after.text.slice(fresh, fresh + length),
        found.length > 0 ? 'formatted' : null,
      );
      [old, fresh] = [old + length, fresh + length];
    }
  };
  for (const {from, to, text} of before.text === after.text
    ? []
    : wordEdits(before.text, after.text)) {
    keepUntil(from);
    add(before.text.slice(from, to), 'removed');
    add(text, 'added');
    [old, fresh] = [to, fresh + text.length];
  }
  keepUntil(before.text.length);
  return {parts: parts.map(shorten), notes};
}

const COUNTED = {
  table: 'Table',
  row: 'Row',
  cell: 'Column',
  paragraph: 'Paragraph',
  picture: 'Picture',
};

function titleOf({before, after}, parts) {
  const count = (content, name) =>
    findAll(Fragment.fromArray(content), node => node.type.name === name)
      .length;
  for (const [name, title] of Object.entries(COUNTED)) {
    const growth = count(after, name) - count(before, name);
    if (growth !== 0) {
      return `${title} ${growth > 0 ? 'added' : 'removed'}`;
    }
  }
  return parts.some(({change}) => change && change !== 'formatted')
    ? 'Text edited'
    : 'Formatting';
}

/** A hunk as the user reads it: `{title, parts, notes}`. */
export function describeHunk(hunk, styles) {
  const [before, after] = [hunk.before, hunk.after].map(flatten);
  const {parts, notes} = compareWords(before, after, styles);
  const originals = new Map(
    before.paragraphs.map(paragraph => [paragraph.attrs.id, paragraph]),
  );
  for (const paragraph of after.paragraphs) {
    paragraphNotes(
      originals.get(paragraph.attrs.id) ?? paragraph,
      paragraph,
      styles,
    ).forEach(note => notes.add(note));
  }
  return {title: titleOf(hunk, parts), parts, notes: [...notes]};
}
