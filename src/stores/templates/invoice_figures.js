import Big from 'big.js';
import {formatState} from '../../utils/gst/states';
import {lineTotal, statesOf, totalsOf} from '../../utils/gst/totals';
import {formatAmount, formatRupees, rupeesInWords} from '../../utils/rupees';

const percentOf = line => line.gst ?? line.otherGst;

const totalsOfInvoice = values =>
  totalsOf(
    values.lines.map(line => ({...line, percent: percentOf(line)})),
    statesOf(values),
  );

// Where lines differ in their percentage, each tax says what it is charged on.
const taxLabel = ({name, percent, base}, subtotal) =>
  `${name} ${percent}%${base.eq(subtotal) ? '' : ` on ${formatRupees(base)}`}`;

const figure = (label, amount) => ({label, amount: formatRupees(amount)});

/** The same figures go on the form and in the document. */
const figuresOf = ({subtotal, taxes, tax, total}) => ({
  steps: [
    figure('Taxable value', subtotal),
    ...taxes.map(each => figure(taxLabel(each, subtotal), each.amount)),
    figure('Total tax', tax),
  ],
  total: figure('Total', total),
});

export const invoiceFigures = values => figuresOf(totalsOfInvoice(values));

export const lineFigure = line =>
  figure('Line total', lineTotal(line) ?? Big(0));

export function deriveInvoice(values, printed) {
  const totals = totalsOfInvoice(values);
  const {from, to} = statesOf(values);
  return {
    ...figuresOf(totals),
    lines: values.lines.map((line, index) => ({
      ...printed.lines[index],
      gst: `${percentOf(line)}%`,
      amount: formatAmount(lineTotal(line)),
    })),
    subtotal: formatRupees(totals.subtotal),
    totalInWords: rupeesInWords(totals.total),
    sellerState: from ? formatState(from) : '',
    placeOfSupply: to ? formatState(to) : '',
    isReverseCharge: values.reverseCharge === 'Yes',
    hasPayment: ['bank', 'account', 'ifsc', 'upi'].some(key => values[key]),
  };
}
