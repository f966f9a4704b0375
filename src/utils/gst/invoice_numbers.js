import {ensure} from '../input_error';

const FIRST_NUMBER = 'INV-001';

export function readInvoiceNumber(text) {
  ensure(
    /^[a-z\d/-]{1,16}$/i.test(text),
    'Use at most 16 characters: letters, digits, - and /.',
  );
  return text;
}

/** The year that follows the serial in `7/2026-27` or `7/2027`, or else ''. */
function yearAfterSerial(number) {
  const [, financialYear, from, to] =
    /\d.*?([/-](?:20)?(\d\d)-(?:20)?(\d\d))$/.exec(number) ?? [];
  if (to - from === 1) {
    return financialYear;
  }
  const [, suffix, year] = /\d.*([/-](\d{4}))$/.exec(number) ?? [];
  return Math.abs(year - new Date().getFullYear()) <= 1 ? suffix : '';
}

function following(number) {
  const year = yearAfterSerial(number);
  const series = number.slice(0, number.length - year.length);
  const next = series.replace(/\d+(?=\D*$)/, serial =>
    String(BigInt(serial) + BigInt(1)).padStart(serial.length, '0'),
  );
  return (next === series ? `${series}-2` : next) + year;
}

/** The first number after the latest of `used` that no invoice has. */
export function nextInvoiceNumber(used) {
  const taken = new Set(used);
  let number = used.at(-1) ?? FIRST_NUMBER;
  while (taken.has(number)) {
    number = following(number);
  }
  return number;
}
