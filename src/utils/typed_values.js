import Big from 'big.js';
import {en} from 'chrono-node';
import {startOfDay} from 'date-fns/startOfDay';
import {ensure} from './input_error';

const RUPEE_SIGNS = /^(₹|rs\.?|inr)|(₹|rs\.?|inr|rupees|\/[-=])$/gi;
const DIGITS_AND_SCALE = /^([\d, ]*)(\.\d*)? ?(lakh|crore)?s?$/i;
const WHOLE_NUMBER = /^(\d*|[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3})$/;
const SCALES = {lakh: 1e5, crore: 1e7};

const withPlainDigits = text =>
  text
    .normalize('NFKC')
    .replace(/[०-९]/g, digit => digit.charCodeAt(0) - '०'.charCodeAt(0));

/** Reads `1,00,000`, `₹ 99.50`, `Rs. 500/-` or `4.5 lakh` as an exact decimal. */
export function readNumber(text) {
  const bare = withPlainDigits(text).replace(RUPEE_SIGNS, '').trim();
  ensure(!/^[-−–]/.test(bare), 'This can’t be negative. Enter 0 or more.');
  const [match, grouped, fraction = '', scale = ''] =
    DIGITS_AND_SCALE.exec(bare) ?? [];
  ensure(match && /\d/.test(match), 'Enter a number, such as 2 or 1,250.50.');
  ensure(
    WHOLE_NUMBER.test(grouped.trim()),
    'Check the commas. Decimals take a point, as in 1,250.50.',
  );
  return Big(`0${grouped.replace(/\D/g, '')}${fraction}`).times(
    SCALES[scale.toLowerCase()] ?? 1,
  );
}

/** Reads a day that is typed day first, as ISO or in words. */
export function readDate(text) {
  const typed = withPlainDigits(text).replace(
    /^(\d+)[ ./-]+(\d+)[ ./-]+(\d+)\.?$/,
    '$1/$2/$3',
  );
  const [found] = en.GB.parse(typed);
  ensure(
    found?.text === typed &&
      !found.end &&
      (found.start.isCertain('day') || found.start.isCertain('weekday')),
    'Enter a real date with the day first, such as 25/03/2027.',
  );
  return startOfDay(found.date());
}

export const readLines = text =>
  text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean);

/** An item from each line. The document has bullets of its own, so typed ones go. */
export const readList = text =>
  readLines(text.replace(/^ *(•|([-*–]|\d\d?[.)])(?= |$))/gm, ''));
