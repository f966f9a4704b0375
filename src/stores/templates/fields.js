import {format} from 'date-fns/format';
import {ensure} from '../../utils/input_error';
import {formatNumber, formatRupees, rupeesInWords} from '../../utils/rupees';
import {
  readDate,
  readLines,
  readList,
  readNumber,
} from '../../utils/typed_values';

export const REQUIRED = {required: true};

/** Shares its row with a neighbour where there is room. */
export const HALF = {half: true};

export const formatDate = day => format(day, 'd MMMM yyyy');

export const counted = (count, unit) =>
  `${count} ${unit}${count === 1 ? '' : 's'}`;

/** Gives a function that declares fields of one kind. docs/templates.md lists their options. */
export const kindOfField = defaults => (key, label, options) => ({
  key,
  label,
  type: 'text',
  required: false,
  read: typed => typed,
  print: value => value,
  ...defaults,
  ...options,
});

export const text = kindOfField();

export const name = kindOfField({keyboard: 'words'});

export const phone = kindOfField({keyboard: 'phone'});

export const email = kindOfField({
  keyboard: 'email',
  read(typed) {
    ensure(
      /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(typed),
      'Enter an address such as name@example.com.',
    );
    return typed;
  },
});

export const paragraphs = kindOfField({type: 'multiline', read: readLines});

export const list = kindOfField({
  type: 'multiline',
  hint: 'One on each line.',
  read: readList,
});

export const address = kindOfField({
  type: 'multiline',
  keyboard: 'words',
  read: readLines,
  print: lines => lines.join('\n'),
});

/** Prints an address within a sentence or a letterhead. */
export const inOneLine = lines =>
  lines.map(line => line.replace(/,$/, '')).join(', ');

export const date = kindOfField({
  type: 'date',
  placeholder: 'DD/MM/YYYY',
  read: readDate,
  print: formatDate,
  explain: day => format(day, 'EEEE, d MMMM yyyy'),
});

/** The date that a document bears, which is today unless it is changed. */
export const dateOfWriting = (label = 'Date') =>
  date('date', label, {required: true, offer: () => formatDate(new Date())});

/** A `check` that a date is no earlier than that of another field. */
export const notBefore = (key, what) => (day, values) =>
  day < values[key] && `This can’t be before ${what}.`;

export const number = kindOfField({
  type: 'number',
  keyboard: 'decimal',
  read: readNumber,
  print: formatNumber,
});

export const rupees = kindOfField({
  type: 'number',
  keyboard: 'decimal',
  placeholder: '₹',
  read: readNumber,
  print: amount => `${formatRupees(amount)} (${rupeesInWords(amount)})`,
  explain: rupeesInWords,
});

export const wholeNumber = (key, label, {most = 999, ...options}) =>
  number(key, label, {
    keyboard: 'digits',
    read(typed) {
      const value = readNumber(typed).toNumber();
      ensure(
        Number.isInteger(value) && value >= 1 && value <= most,
        `Enter a whole number from 1 to ${most}.`,
      );
      return value;
    },
    print: String,
    ...options,
  });

/** So many days or months. */
export const period = (key, label, unit, options) =>
  wholeNumber(key, `${label} (${unit}s)`, {
    print: count => counted(count, unit),
    ...options,
  });

export const choice = (key, label, choices, options) =>
  text(key, label, {
    type: 'choice',
    choices,
    offer: () => choices[0],
    ...options,
  });

export const photo = kindOfField({type: 'photo'});

/** Fields that repeat. `entry` is what one set of them is called. */
export const group = (key, entry, fields, options) =>
  text(key, entry, {type: 'group', fields, ...options});

export const section = (title, fields) =>
  fields.map(field => ({...field, section: title}));
