import {readInvoiceNumber} from '../../../utils/gst/invoice_numbers';
import {formatAmount} from '../../../utils/rupees';
import {
  address,
  choice,
  date,
  dateOfWriting,
  group,
  HALF,
  name,
  notBefore,
  number,
  paragraphs,
  REQUIRED,
  section,
  text,
} from '../fields';
import {gstin, ifsc, readPercent, state} from '../gst_fields';
import {deriveInvoice, invoiceFigures, lineFigure} from '../invoice_figures';
import {CONTACT} from '../letter_fields';

const OTHER = 'Other';
const PERCENTS = ['0%', '5%', '12%', '18%', '28%', '40%', OTHER];

const LINE = [
  text('description', 'Description', REQUIRED),
  number('quantity', 'Quantity', {...REQUIRED, ...HALF}),
  number('rate', 'Rate', {
    ...REQUIRED,
    ...HALF,
    placeholder: '₹',
    print: formatAmount,
  }),
  text('unit', 'Unit', {
    ...HALF,
    keyboard: 'plain',
    placeholder: 'e.g. pcs, kg',
  }),
  text('hsn', 'HSN or SAC', {...HALF, keyboard: 'digits'}),
  choice('gst', 'GST', PERCENTS, {
    offer: () => '18%',
    carriesOver: true,
    read: chosen => (chosen === OTHER ? undefined : readPercent(chosen)),
  }),
  number('otherGst', 'GST percentage', {
    ...REQUIRED,
    carriesOver: true,
    when: line => !line.gst,
    read: readPercent,
  }),
];

const rememberedAs = (party, fields) =>
  fields.map(field => ({...field, party}));

export default {
  id: 'gst_invoice',
  category: 'Business',
  title: 'GST invoice',
  memory: 'invoices',
  fields: [
    ...section(
      'Seller',
      rememberedAs('seller', [
        name('seller', 'Seller name', REQUIRED),
        address('sellerAddress', 'Seller address'),
        gstin('sellerGstin', 'Seller GSTIN', {
          hint: 'Your buyer needs it to claim the tax back.',
        }),
        state('sellerState', 'Seller state', {
          when: values => !values.sellerGstin,
          neededFor: values =>
            (values.buyerGstin || values.placeOfSupply) &&
            'Enter your state or GSTIN. It decides which tax applies.',
        }),
        ...CONTACT,
      ]),
    ),
    ...section(
      'Buyer',
      rememberedAs('buyer', [
        name('buyer', 'Buyer name', REQUIRED),
        address('buyerAddress', 'Buyer address'),
        gstin('buyerGstin', 'Buyer GSTIN', {
          hint: 'If the buyer is registered.',
        }),
        state('placeOfSupply', 'Place of supply', {
          hint: 'If empty, the state of the buyer’s GSTIN, or else yours.',
        }),
      ]),
    ),
    ...section('Items', [
      group('lines', 'Line', LINE, {atLeastOne: true, figure: lineFigure}),
    ]),
    ...section('Invoice', [
      text('number', 'Invoice number', {
        ...REQUIRED,
        keyboard: 'code',
        read: readInvoiceNumber,
      }),
      dateOfWriting('Invoice date'),
      date('due', 'Due date', {check: notBefore('date', 'the invoice date')}),
      choice('reverseCharge', 'Reverse charge', ['No', 'Yes']),
    ]),
    ...section('Payment', [
      ...rememberedAs('seller', [
        name('bank', 'Bank and branch'),
        text('account', 'Account number', {keyboard: 'digits'}),
        ifsc('ifsc', 'IFSC'),
        text('upi', 'UPI ID', {keyboard: 'email'}),
      ]),
      paragraphs('notes', 'Terms and notes'),
    ]),
  ],
  figures: invoiceFigures,
  fileName: values => [`Invoice ${values.number}`, values.buyer],
  derive: deriveInvoice,
};
