import {each, given, optional, styled} from '../markup';
import {HAIRLINE} from '../styles';
import {cell, columns} from '../tables';

// A fifth column would not fit a phone, so the HSN and percentage go under the item.
const {table, row} = columns(48, 12, 19, 21);

const HEADINGS = [
  styled('TableHeading', 'Item'),
  ...['Qty', 'Rate', 'Amount'].map(text => styled('FigureHeading', text)),
];

const LINE = [
  [
    styled('TableText', '{{description}}'),
    styled('Detail', given('hsn', 'HSN/SAC {{hsn}} · '), 'GST {{gst}}'),
  ],
  [styled('Figure', '{{quantity}}'), optional('Unit', 'unit')],
  styled('Figure', '{{rate}}'),
  styled('Figure', '{{amount}}'),
];

const sumRow = (labelStyle, amountStyle, fill) =>
  row([
    cell(styled(labelStyle, '{{label}}'), {span: 2, fill}),
    cell(styled(amountStyle, '{{amount}}'), {span: 2, fill}),
  ]);

/** The invoice's lines, and the sums beneath them. */
export const invoiceItems = ({accent, tint}) =>
  table(
    'Items',
    row(
      HEADINGS.map(heading => cell(heading, {fill: accent})),
      {isHeader: true},
    ),
    each('lines', row(LINE.map(blocks => cell(blocks, {underline: HAIRLINE})))),
    each('steps', sumRow('SumLabel', 'Figure')),
    given('total', sumRow('Total', 'Total', tint)),
  );
