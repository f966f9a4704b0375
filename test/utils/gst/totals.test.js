import Big from 'big.js';
import {readState} from '../../../src/utils/gst/states';
import {statesOf, totalsOf} from '../../../src/utils/gst/totals';

const CHHATTISGARH = '22AAAAA0000A1ZC';

function totals(rows, parties = {}) {
  const lines = rows
    .map(row => row.map(figure => Big(figure)))
    .map(([quantity, rate, percent]) => ({quantity, rate, percent}));
  const {taxes, total} = totalsOf(lines, statesOf(parties));
  return [
    ...taxes.map(
      ({name, percent, amount}) => `${name} ${percent}% ${amount.toFixed(2)}`,
    ),
    total.toFixed(2),
  ];
}

test('a sale within a state bears CGST and SGST, half each', () => {
  expect(totals([[2, 100, 18]], {sellerGstin: CHHATTISGARH})).toEqual([
    'CGST 9% 18.00',
    'SGST 9% 18.00',
    '236.00',
  ]);
});

test('a buyer registered in another state bears IGST', () => {
  const parties = {sellerState: readState('goa'), buyerGstin: CHHATTISGARH};
  expect(totals([[2, 100, 18]], parties)).toEqual(['IGST 18% 36.00', '236.00']);
});

test('the place of supply outweighs the buyer’s GSTIN', () => {
  const parties = {
    sellerState: readState('Tamil Nadu'),
    buyerGstin: CHHATTISGARH,
    placeOfSupply: readState('33'),
  };
  expect(totals([[1, 100, 5]], parties)).toContain('SGST 2.5% 2.50');
});

test('a union territory with no legislature levies UTGST', () => {
  expect(totals([[1, 100, 5]], {sellerState: readState('4')})).toContain(
    'UTGST 2.5% 2.50',
  );
});

test('half a paisa rounds up, where binary fractions would round down', () => {
  expect(totals([[1, '1.005', 0]]).at(-1)).toBe('1.01');
});

test('CGST and SGST are each rounded', () => {
  expect(totals([[1, '99.50', 18]])).toEqual([
    'CGST 9% 8.96',
    'SGST 9% 8.96',
    '117.42',
  ]);
});

test('tax is charged on the sum of the lines that share a percentage', () => {
  const parties = {sellerGstin: CHHATTISGARH, placeOfSupply: readState('J&K')};
  expect(
    totals(
      [
        [1, 100, 28],
        [1, '0.10', 5],
        [1, '0.10', 5],
      ],
      parties,
    ),
  ).toEqual(['IGST 5% 0.01', 'IGST 28% 28.00', '128.21']);
});
