import Big from 'big.js';
import {formatRupees, rupeesInWords} from '../../src/utils/rupees';

test.each([
  ['0', '₹0.00'],
  ['999', '₹999.00'],
  ['1000', '₹1,000.00'],
  ['1234567.5', '₹12,34,567.50'],
  ['0.125', '₹0.125'],
])('%s is written as %s', (amount, written) => {
  expect(formatRupees(Big(amount))).toBe(written);
});

test.each([
  ['236', 'Two Hundred Thirty Six'],
  ['0.05', 'Zero and Five Paise'],
  ['1200000.5', 'Twelve Lakh and Fifty Paise'],
  ['10000000', 'One Crore'],
  ['1500000001', 'One Hundred Fifty Crore One'],
  ['100000000000000.99', 'One Crore Crore and Ninety Nine Paise'],
])('%s in words is %s', (amount, words) => {
  expect(rupeesInWords(Big(amount))).toBe(`Rupees ${words} Only`);
});
