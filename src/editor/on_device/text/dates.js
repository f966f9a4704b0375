import {en} from 'chrono-node';
import {findAmounts} from './amounts';
import {anyOf, findAny, mergeSpans, pattern} from './patterns';

export const MONTHS = `
  January February March April May June July August September October November December`;
export const WEEKDAYS =
  'Monday Tuesday Wednesday Thursday Friday Saturday Sunday';

const MONTH = anyOf(`${MONTHS} Jan Feb Mar Apr Jun Jul Aug Sept? Oct Nov Dec`);
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:1[89]|20)\d\d`;
const LEAD_IN = anyOf(`
  in by since from to until till through during before after between for around early late mid
  year spring summer autumn fall winter (?:end|start|beginning|half|quarter|as)_of
`);

// chrono also takes "sat", "now", "3/4" and "10 may", so a find must hold one of these.
const CERTAIN = [
  pattern('')`\d.{0,8}${MONTH} | ${MONTH}.{0,6}\d`,
  pattern('i')`${MONTH}.{0,8}${YEAR} | \d(?:st|nd|rd|th).{1,4}${MONTH}`,
  pattern('i')`\d\s(?!may|march)${anyOf(MONTHS)} | \d-${MONTH}-\d`,
  pattern('')`\d([/-])\d\d?\1\d\d | \d\.\d\d?\.${YEAR} | \d/${YEAR}`,
  pattern('i')`${anyOf(WEEKDAYS)} | tomorrow | next\s(?:week|month)`,
];

// What chrono does not read.
const OTHER_FORMS = [
  // the 1st day of April, 2024
  pattern('gi')`\b${DAY}\s+day\s+of\s+${MONTH}\b(?:,?\s+${YEAR})?`,
  // 21, 23 and 29 October
  pattern('g')`\b(?:${DAY},\s){0,6}${DAY}\s(?:and|&|or)\s${DAY}\s${MONTH}\b`,
  // 2019–2023, 2024/25, June 2019 to present
  pattern('gi')`
    \b(?:${MONTH}\s+|FY\s?)?${YEAR}
    (?:\s?(?:[-–—/]|to)\s?(?:${YEAR}|present)|[-–/]\d\d)\b(?![-/]\w)`,
  // Q3 2025, March ’04, 1990s
  pattern('g')`
    \b(?:Q[1-4]|FY|${MONTH})\s?(?:${YEAR}|['’]\d\d)\b | \b${YEAR}s\b`,
  // in March
  pattern('g')`
    (?<before>\b(?:${LEAD_IN}|In|By)[\s-])${anyOf(MONTHS)}\b(?!,?\s\d)`,
  // Since 2015, (2018), © 2001
  pattern('gi')`(?<before>\b${LEAD_IN}:?[\s-]+|[(©]\s?)${YEAR}\b(?![,./-]\d)`,
  // at 2009 prices; but not Word 2013, the 2023 Regulations or 2000 units
  pattern('g')`
    (?<before>^|\b[a-z]+\s+)${YEAR}(?!\w|[,./-]\d|\s[A-Z]|\s(?!prices)[a-z]{3,}s\b)`,
  // within thirty (30) working days
  pattern('gi')`
    \bwithin\s(?:a\speriod\sof\s|the\snext\s)?[\w-]+\s
    (?:\(\d+\)\s)?(?:(?:business|working|calendar)\s)?
    (?:hour|day|week|month|year)s?\b`,
  // the 5th of every month
  pattern('gi')`\b${DAY}\s(?:day\s)?of\s(?:each|every)\s(?:\w+\s){0,2}month`,
];

const HINT = pattern('')`\d | [Ww]ithin | WITHIN | ${MONTH}`;

// What comes before a number that only looks like a date: Flat no. 2004, INV-2024-15.
const REFERENCE = /(?:\b(?:[Nn]o|number)\.?:?\s*|#|[A-Z]{2}-|[A-Za-z]\/)$/;

const isReference = (text, {start, end}) =>
  !/[a-z]/i.test(text.slice(start, end)) &&
  REFERENCE.test(text.slice(0, start).slice(-12));

const isCertain = text => CERTAIN.some(form => form.test(text));

// Most sentences hold no date, and chrono is the slow way to learn that.
const chronoSpans = text =>
  (isCertain(text) ? en.GB.parse(text) : [])
    .filter(found => isCertain(found.text))
    .map(found => ({
      start: found.index + found.text.match(/^(?:on\b)?[\s,(]*/i)[0].length,
      end: found.index + found.text.replace(/[\s,]+$/, '').length,
    }));

/** Where a text names dates and deadlines, as `{start, end}`. */
export function findDates(text) {
  const spans = mergeSpans([
    ...chronoSpans(text),
    ...(HINT.test(text) ? findAny(text, OTHER_FORMS) : []),
  ]).filter(span => !isReference(text, span));
  // The 2000 of "for 2000 rupees" is no year.
  const sums = spans.length ? findAmounts(text) : [];
  return spans.filter(
    ({start, end}) => !sums.some(sum => sum.start <= start && end <= sum.end),
  );
}
