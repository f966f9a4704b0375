import {design} from '../design';
import {
  given,
  givenAny,
  items,
  optional,
  quiet,
  strong,
  styled,
} from '../markup';
import {INK, QUIET} from '../styles';
import {END, sideBySide} from '../tables';
import {invoiceItems} from './invoice_items';

const accent = '134E5E';
const RIGHT = {align: 'right', after: 0, leading: 1.05};

const labelled = (style, entries) =>
  entries.map(([label, key]) => optional(style, key, quiet(`${label}: `)));

const SELLER = [
  styled('Party', '{{seller}}'),
  optional('Address', 'sellerAddress'),
  optional('Address', 'phone'),
  optional('Address', 'email'),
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
    Title: {size: 18, caps: true, align: 'right', after: 4},
    Party: {size: 16, bold: true, color: INK, before: 2, after: 4, leading: 1},
    LabelRight: {basedOn: 'Label', align: 'right'},
    Detail: {size: 9},
    Unit: {basedOn: 'Detail', align: 'right'},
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
    invoiceItems({accent, tint: 'E6F1F3'}),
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
