import sum from 'lodash-es/sum';
import {given, styled, val, w} from './markup';
import {TEXT_WIDTH} from './page';
import {bordersXml} from './style_xml';

/** `blocks` must always leave a paragraph, which Word needs in every cell. */
export const cell = (blocks, options) => ({blocks, ...options});

const percent = share => ({w: share * 50, type: 'pct'});

function cellXml({blocks, span = 1, underline, fill, align}, widths) {
  const properties = [
    w('tcW', percent(sum(widths.splice(0, span)))),
    span > 1 && val('gridSpan', span),
    underline && w('tcBorders', {}, bordersXml({bottom: underline})),
    fill && w('shd', {val: 'clear', color: 'auto', fill}),
    align && val('vAlign', align),
  ];
  return w('tc', {}, w('tcPr', {}, properties), blocks);
}

/** Gives `table` and `row` for columns of these widths, in percent of the text's. */
export const columns = (...widths) => ({
  table: (style, ...rows) =>
    w(
      'tbl',
      {},
      w(
        'tblPr',
        {},
        val('tblStyle', style),
        w('tblW', percent(100)),
        w('tblLayout', {type: 'fixed'}),
      ),
      w(
        'tblGrid',
        {},
        widths.map(share =>
          w('gridCol', {w: Math.round((TEXT_WIDTH * share) / 100)}),
        ),
      ),
      rows,
    ),

  /** Word cuts off a row that outgrows a page, unless it `canSplit`. */
  row(cells, {isHeader, canSplit} = {}) {
    const left = [...widths];
    return w(
      'tr',
      {},
      w('trPr', {}, !canSplit && w('cantSplit'), isHeader && w('tblHeader')),
      cells.map(each => cellXml(each, left)),
    );
  },
});

/** A table of `[label, key, text]` facts, which leaves out those that have no value. */
export function facts(style, entries, {fill} = {}) {
  const {table, row} = columns(35, 65);
  const rows = entries.map(([label, key, text = `{{${key}}}`]) =>
    given(
      key,
      row([
        cell(styled('TableLabel', label), {fill}),
        cell(styled('TableText', text)),
      ]),
    ),
  );
  return table(style, rows);
}

/** Rows of `[left, right]` blocks, such as two signatures. */
export function sideBySide(...pairs) {
  const {table, row} = columns(50, 50);
  return table(
    'Layout',
    pairs.map(([left, right]) => row([cell(left), cell(right)])),
  );
}

/** Word needs a paragraph after a document's last table. */
export const END = styled('TableText');
