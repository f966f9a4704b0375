import max from 'lodash-es/max';
import sum from 'lodash-es/sum';
import truncate from 'lodash-es/truncate';
import {runPropsOf} from '../../formats/document/runs';
import {nodes} from '../../formats/document/schema';
import {visibleText} from '../../formats/document/visible_text';
import {paragraphsIn} from '../../formats/document/walk';
import {slotsOf} from '../../formats/docx/table_grid';

const MOST_ROWS_DRAWN_WHOLE = 40;
const ROWS_SAMPLED = 24;

const LETTER_WIDTH = 0.52;
const PADDING = 8;
const PROSE = {letters: 60, needs: 12};
const LONGEST_WORD = 13;
const OBJECT_WIDTH = 45;

/** A long table is drawn row by row, as the document is group by group. */
export const isLongTable = node =>
  node.type === nodes.table && node.childCount > MOST_ROWS_DRAWN_WHOLE;

function needOf(cell, styles) {
  const needs = paragraphsIn(cell).map(({node}) => {
    const text = visibleText(node).trim();
    const longest = text
      .split(/[\s/-]/)
      .reduce((most, word) => Math.max(most, word.length), 0);
    const letters = Math.max(
      Math.min(longest, LONGEST_WORD),
      text.length > PROSE.letters ? PROSE.needs : 0,
    );
    const {size} = styles.runFormat(
      node.attrs.props,
      runPropsOf(node.children.find(child => child.isText)?.marks ?? []),
    );
    const hasObject = node.children.some(
      child => child.type === nodes.picture || child.attrs.frame,
    );
    return Math.max(
      letters * size * LETTER_WIDTH,
      hasObject ? OBJECT_WIDTH : 0,
    );
  });
  return max(needs) + PADDING;
}

/** The least width, in points, at which each of a table's columns can be read. */
export function columnNeeds(table, {widths, styles}) {
  const needs = widths.map(() => 0);
  for (const {cell, from, to} of table.children
    .slice(0, ROWS_SAMPLED)
    .flatMap(slotsOf)) {
    const share = Math.min(
      1.2,
      needOf(cell, styles) / (sum(widths.slice(from, to)) || 1),
    );
    for (let column = from; column < to; column++) {
      needs[column] = Math.max(needs[column], widths[column] * share);
    }
  }
  return needs;
}

/** The first row's text for each column, as `{from, to, text}`, to head cells once stacked. */
export const headingsOf = table =>
  table.firstChild.childCount > 1
    ? slotsOf(table.firstChild).map(slot => ({
        ...slot,
        text: truncate(visibleText(slot.cell).replace(/\s+/g, ' ').trim(), {
          length: 60,
          omission: '…',
        }),
      }))
    : [];
