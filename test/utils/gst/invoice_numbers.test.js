import {
  nextInvoiceNumber,
  readInvoiceNumber,
} from '../../../src/utils/gst/invoice_numbers';

const YEAR = new Date().getFullYear();

test.each([
  ['INV-009', 'INV-010'],
  ['99', '100'],
  ['A/26-27/0041', 'A/26-27/0042'],
  ['007/2026-27', '008/2026-27'],
  ['INV-12-26-27', 'INV-13-26-27'],
  [`7/${YEAR}`, `8/${YEAR}`],
  [`INV-${YEAR}`, `INV-${YEAR + 1}`],
  ['12B', '13B'],
  ['FIRST', 'FIRST-2'],
])('%s is followed by %s', (last, next) => {
  expect(nextInvoiceNumber([last])).toBe(next);
});

test('correcting an old invoice does not offer a used number next', () => {
  expect(nextInvoiceNumber(['1', '2', '3', '1'])).toBe('4');
});

test.each(['INV 1', 'INV#1', '12345678901234567'])(
  '%s is not an invoice number',
  typed => {
    expect(() => readInvoiceNumber(typed)).toThrow(/at most 16/);
  },
);
