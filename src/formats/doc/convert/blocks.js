import clamp from 'lodash-es/clamp';
import {i32} from '../read/bytes';
import {isSet, operandOf} from '../read/sprms';
import {tableXml} from './table';

const IN_TABLE = 0x2416;
const ENDS_ROW = 0x2417;
const ENDS_INNER_CELL = 0x244b;
const ENDS_INNER_ROW = 0x244c;
const DEPTH = 0x6649;
const CELL_MARK = '\x07';
const DEEPEST = 16;

/** A .doc has no tables as such, only paragraphs that end cells and rows ([MS-DOC] 2.4.3). */
export function placeInTable(sprms, mark) {
  const stated = operandOf(sprms, DEPTH);
  const least = isSet(sprms, IN_TABLE) ? 1 : 0;
  const depth = clamp(stated ? i32(stated) : 0, least, DEEPEST);
  const isInner = depth > 1;
  return {
    depth,
    endsCell: isInner ? isSet(sprms, ENDS_INNER_CELL) : mark === CELL_MARK,
    endsRow: isSet(sprms, isInner ? ENDS_INNER_ROW : ENDS_ROW),
  };
}

/** Splits a list after each item that `isEnd` picks. */
function splitAfter(items, isEnd) {
  const lists = [[]];
  items.forEach((item, index) => {
    lists.at(-1).push(item);
    if (isEnd(item, items[index + 1])) {
      lists.push([]);
    }
  });
  return lists.filter(list => list.length > 0);
}

function rowOf(paragraphs, depth) {
  const last = paragraphs.at(-1);
  const inCells =
    last.depth === depth && last.endsRow && last.isEmpty
      ? paragraphs.slice(0, -1)
      : paragraphs;
  const cells = splitAfter(inCells, one => one.depth === depth && one.endsCell);
  return {
    sprms: last.sprms,
    contents: cells.map(cell => ({
      // Word requires a paragraph at the end of every cell.
      xml: blocksXml(cell, depth) + (cell.at(-1).depth > depth ? '<w:p/>' : ''),
      isEmpty: cell.every(paragraph => paragraph.isEmpty),
    })),
  };
}

function tableOf(paragraphs, depth) {
  const rows = splitAfter(paragraphs, one => one.depth === depth && one.endsRow)
    .map(row => rowOf(row, depth))
    .filter(row => row.contents.length > 0);
  return rows.length > 0 ? tableXml(rows) : '';
}

/** The XML of paragraphs, with those that lie deeper than `depth` gathered into tables. */
export function blocksXml(paragraphs, depth = 0) {
  const isDeeper = paragraph => paragraph?.depth > depth;
  return splitAfter(
    paragraphs,
    (paragraph, next) => !(isDeeper(paragraph) && isDeeper(next)),
  )
    .map(list => (isDeeper(list[0]) ? tableOf(list, depth + 1) : list[0].xml))
    .join('');
}
