import {valueTag} from '../xml/write_xml';

const onOff = on => (on ? undefined : '0');
const same = value => value;

// Word formats complex scripts, such as Hindi and Arabic, by the twin that ends in Cs.
const FORMATS = {
  bold: {names: ['w:b', 'w:bCs'], toValue: onOff},
  italic: {names: ['w:i', 'w:iCs'], toValue: onOff},
  strike: {names: ['w:strike'], toValue: onOff},
  underline: {names: ['w:u'], toValue: on => (on ? 'single' : 'none')},
  size: {names: ['w:sz', 'w:szCs'], toValue: points => Math.round(points * 2)},
  color: {names: ['w:color'], toValue: same},
  highlight: {names: ['w:highlight'], toValue: same},
  verticalAlign: {names: ['w:vertAlign'], toValue: same},
  style: {names: ['w:rStyle'], toValue: same},
};

/**
 * Turns a format such as `{bold: true, size: 12}` into changes for `changeProps`.
 * `false` switches a format off against its style, and `null` leaves it to the style.
 */
export const runChanges = format =>
  Object.fromEntries(
    Object.entries(format).flatMap(([key, value = null]) =>
      FORMATS[key].names.map(name => [
        name,
        value === null ? null : valueTag(name, FORMATS[key].toValue(value)),
      ]),
    ),
  );
