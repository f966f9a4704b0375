import {anyOf, findAny, pattern} from './patterns';

const SCALE = anyOf(
  'hundred thousand lakhs? lacs? crores? millions? billions? trillions?',
);

export const NUMBER_WORD = anyOf(`
  one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
`);

const CODE = anyOf('INR USD GBP EUR AED AUD CAD CHF CNY JPY NZD SGD');
const SIGN = '(?:US|AU?|CA?|HK|NZ|S)?\\p{Sc}';
const UNIT = anyOf(`
  (?:indian_)?rupees? (?:u\\.?s\\.?_)?dollars? pounds?(?:_sterling)? euros? paise pence cents?
`);

// Grouped as 1,00,000.50, as 1.000,50 or as 1 000.
const DIGITS = String.raw`\d+(?:[,.]\d+|[\u00a0\u202f]\d{3}\b|\x20000\b){0,8}`;
const FIGURE = String.raw`${DIGITS}(?:\s?(?:${SCALE}|cr|bn|mn|[kmbl])\b){0,2}`;
const SPELLED = String.raw`
  (?:${NUMBER_WORD}|(?:half\s)?a\s${SCALE})\b
  (?:[\s,-]+(?:and\s)?(?:${NUMBER_WORD}|${SCALE})\b){0,24}`;
const SMALL_CHANGE = String.raw`
  \sand\s(?:${SPELLED}\s(?:paise|pence|cents)|paise\s${SPELLED})`;

const FORMS = [
  // ₹1,50,000, Rs. 500/-, £2–3m, USD 40
  pattern('giu')`
    (?:\B[-−])?(?:${SIGN}|\b(?:${CODE}|Rs|rupees)\.?)\s{0,3}[-−.]?${FIGURE}
    (?:[-–]${FIGURE})?(?:\s?/-)?`,
  // 500 rupees, 40 USD, 12,50 €
  pattern('giu')`
    \b${FIGURE}\s?(?:(?:${UNIT}|${CODE}|Rs)\b|\p{Sc}|/-)(?!\.?\s?\d)`,
  // Rupees Five Lakh and Fifty Paise Only
  pattern('giu')`
    \b(?:rupees|Rs\.?|${CODE})\s${SPELLED}(?:\spaise|${SMALL_CHANGE})?(?:\sonly)?`,
  // two hundred dollars
  pattern('giu')`\b${SPELLED}\s${UNIT}\b(?:${SMALL_CHANGE})?(?:\sonly)?`,
  // 12 lakh; but not 12 lakh people
  pattern('giu')`
    \b(?:${DIGITS}\s?|${NUMBER_WORD}(?:[\s-]${NUMBER_WORD})?\s)(?:lakhs?|lacs?|crores?|LPA)\b
    (?!\s(?:people|men|women|children|(?!plus|towards|across)[a-z]{3,}s)\b)`,
];

// One quick test spares most sentences all of the above.
const HINT = pattern('iu')`
  \p{Sc} | /- | (?:\b|\d)Rs | ${CODE} |
  ${anyOf('rupee dollar pound euro paise pence cent lakh lac crore LPA')}`;

/** Where a text names sums of money, as `{start, end}`. */
export const findAmounts = text =>
  HINT.test(text) ? findAny(text, FORMS) : [];
