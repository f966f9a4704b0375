import {design} from '../design';
import {
  each,
  given,
  givenAny,
  items,
  optional,
  quiet,
  strong,
  styled,
} from '../markup';
import {HAIRLINE, INK, QUIET} from '../styles';
import {cell, columns, END, sideBySide} from '../tables';

const accent = '134E5E';
const RIGHT = {align: 'right', after: 0, leading: 1.05};

const labelled = (style, entries) =>
  entries.map(([label, key]) => optional(style, key, quiet(`${label}: `)));

const SELLER = [
  styled('Party', '{{seller}}'),
  optional('Address', 'sellerAddress'),
  optional('Address', 'contact'),
  labelled('Address', [
    ['GSTIN', 'sellerGstin'],
    ['State', 'sellerState'],
  ]),
];

const BUYER = [
  styled('Label', 'Billed to'),
  styled('Address', strong('{{buyer}}')),
  optional('Address', 'buyerAddress'),
  labelled('Address', [['GSTIN', 'buyerGstin']]),
];

const HEADING = [
  styled('Title', 'Tax invoice'),
  styled('Figure', quiet('Invoice no: '), strong('{{number}}')),
  labelled('Figure', [
    ['Date', 'date'],
    ['Due', 'due'],
  ]),
];

const SUPPLY = [
  styled('LabelRight', 'Supply'),
  labelled('Figure', [
    ['Place of supply', 'placeOfSupply'],
    ['Reverse charge', 'reverseCharge'],
  ]),
];

function lines() {
  const {table, row} = columns(38, 13, 17, 10, 22);
  const heading = (text, index) =>
    cell(styled(index ? 'FigureHeading' : 'TableHeading', text), {
      fill: accent,
    });
  const sumRow = (labelStyle, amountStyle, fill) =>
    row([
      cell(styled(labelStyle, '{{label}}'), {span: 4, fill}),
      cell(styled(amountStyle, '{{amount}}'), {fill}),
    ]);
  const item = [
    styled('TableText', '{{description}}'),
    optional('Detail', 'hsn', 'HSN/SAC '),
  ];
  const figures = [
    ['{{quantity}}', given('unit', ' {{unit}}')],
    '{{rate}}',
    '{{gst}}',
    '{{amount}}',
  ];
  return table(
    'Items',
    row(['Description', 'Qty', 'Rate (₹)', 'GST', 'Amount (₹)'].map(heading), {
      isHeader: true,
    }),
    each(
      'lines',
      row(
        [item, ...figures.map(text => styled('Figure', text))].map(blocks =>
          cell(blocks, {underline: HAIRLINE}),
        ),
      ),
    ),
    each('steps', sumRow('SumLabel', 'Figure')),
    given('total', sumRow('Total', 'Total', 'E6F1F3')),
  );
}

const PAYMENT = [
  given('hasPayment', styled('Label', 'Pay to')),
  labelled('Address', [
    ['Bank', 'bank'],
    ['Account no', 'account'],
    ['IFSC', 'ifsc'],
    ['UPI', 'upi'],
  ]),
  END,
];

const SIGNATURE = [
  styled('SignedFor', 'For ', strong('{{seller}}')),
  styled('SignatureLine', 'Authorised signatory'),
];

export default design({
  accent,
  text: {size: 10.5, after: 4},
  styles: {
    Title: {size: 22, caps: true, tracking: 1, align: 'right', after: 4},
    Party: {size: 16, bold: true, color: INK, before: 4, after: 4, leading: 1},
    LabelRight: {basedOn: 'Label', align: 'right'},
    Detail: {size: 9},
    Figure: RIGHT,
    FigureHeading: {basedOn: 'TableHeading', align: 'right'},
    SumLabel: {...RIGHT, color: QUIET, keepNext: true},
    Total: {...RIGHT, size: 12, bold: true, color: accent},
    SignedFor: {...RIGHT, before: 14},
    SignatureLine: {
      align: 'right',
      bold: false,
      color: QUIET,
      left: 24,
      right: 0,
    },
    Items: {type: 'table', padding: [4, 6]},
  },
  body: [
    sideBySide([SELLER, HEADING], [BUYER, SUPPLY]),
    styled('Label', 'Goods and services'),
    lines(),
    styled('Label', 'Amount in words'),
    styled('Address', strong('{{totalInWords}}')),
    given(
      'isReverseCharge',
      styled(
        'AfterTable',
        'The recipient pays the tax under reverse charge. Payable to the supplier: ',
        strong('{{subtotal}}'),
        '.',
      ),
    ),
    givenAny('notes', styled('Label', 'Terms and notes')),
    items('Address', 'notes'),
    sideBySide([PAYMENT, SIGNATURE]),
    END,
  ],
});
