import times from 'lodash-es/times';
import {TextSelection} from 'prosemirror-state';
import {buildParagraph} from '../../formats/document/build';
import {inlinesOf} from '../../formats/text/inlines';
import {selectedText} from '../transforms/positions';
import {undoStep} from './edit_command';
import {editLines, selectedLines} from './markdown_lines';

const PREFIX = /^((?: {0,3}> ?)*)(\s*)(?:(#{1,6}) |([-*+]) |(\d+[.)]) )?/;

/** What the marks at the start of a line make of it, and where its `words` begin. */
export function prefixOf(text) {
  const [all, quote, indent, hashes = '', bullet, number] = PREFIX.exec(text);
  return {
    quote,
    heading: hashes.length,
    list: (bullet && 'bullet') ?? (number && 'decimal') ?? null,
    marker: quote.length + indent.length,
    words: all.length,
  };
}

/** Gives each line the marker, in place of any other, unless all of them have it. */
const toggleMarker = (hasIt, markerFor) =>
  undoStep(tr => {
    const isOn = selectedLines(tr).every(({text}) => hasIt(prefixOf(text)));
    return editLines(tr, ({text}, index) => {
      const {marker, words} = prefixOf(text);
      return [{from: marker, to: words, insert: isOn ? '' : markerFor(index)}];
    });
  });

export const toggleHeading = ({level}) =>
  toggleMarker(
    ({heading}) => heading === level,
    () => `${'#'.repeat(level)} `,
  );

export const toggleList = ({kind}) =>
  toggleMarker(
    ({list}) => list === kind,
    index => (kind === 'bullet' ? '- ' : `${index + 1}. `),
  );

export const toggleQuote = () =>
  undoStep(tr => {
    const isOn = selectedLines(tr).every(({text}) => prefixOf(text).quote);
    return editLines(tr, ({text}) => [
      {from: 0, to: prefixOf(text).quote.length, insert: isOn ? '' : '> '},
    ]);
  });

/** Puts a table below the caret's line, and selects its first heading. */
export const insertTable = ({rows, columns}) =>
  undoStep(tr => {
    const row = cellAt => `| ${times(columns, cellAt).join(' | ')} |`;
    const heading = column => `Column ${column + 1}`;
    const lines = [
      '',
      row(heading),
      row(() => '---'),
      ...times(rows - 1, () => row(() => '   ')),
      '',
    ].map(line => buildParagraph(inlinesOf(line)));
    const at = selectedText(tr).$to.after();
    const start = at + lines[0].nodeSize + 1 + '| '.length;
    tr.insert(at, lines);
    return tr
      .setSelection(
        TextSelection.create(tr.doc, start, start + heading(0).length),
      )
      .scrollIntoView();
  });
