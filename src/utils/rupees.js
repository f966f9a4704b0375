import Big from 'big.js';
import {toWords} from 'to-words/en-IN';

const DIGITS_BELOW_CRORE = 7;

export const roundToPaise = amount => amount.round(2, Big.roundHalfUp);

export const sumOf = amounts =>
  amounts.reduce((sum, amount) => sum.plus(amount), Big(0));

/** Groups as 12,34,567.5. It pads to `decimals`, and never rounds. */
export function formatNumber(number, decimals = 0) {
  const [whole, fraction = ''] = number.toFixed().split('.');
  const grouped = whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  return [grouped, fraction.padEnd(decimals, '0')].filter(Boolean).join('.');
}

export const formatAmount = amount => formatNumber(amount, 2);

export const formatRupees = amount => `₹${formatAmount(amount)}`;

// Invoices say "One Hundred Crore", where the library goes on to arab and kharab.
function digitsInWords(digits) {
  const crores = digits.slice(0, -DIGITS_BELOW_CRORE);
  const rest = Number(digits.slice(-DIGITS_BELOW_CRORE));
  if (!crores) {
    return toWords(rest);
  }
  return `${digitsInWords(crores)} Crore${rest ? ` ${toWords(rest)}` : ''}`;
}

export function rupeesInWords(amount) {
  const [rupees, paise] = roundToPaise(amount).toFixed(2).split('.');
  const andPaise = Number(paise) ? ` and ${digitsInWords(paise)} Paise` : '';
  return `Rupees ${digitsInWords(rupees)}${andPaise} Only`;
}
