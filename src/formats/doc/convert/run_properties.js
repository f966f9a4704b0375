import clamp from 'lodash-es/clamp';
import mapValues from 'lodash-es/mapValues';
import {bits, i16, u16} from '../read/bytes';
import {HIGHLIGHTS, paletteColor, readColor, readShading} from './decoration';
import {gather, oneOf, onOff, sets} from './properties';

const TOGGLES = {
  0x0835: 'b',
  0x0836: 'i',
  0x0837: 'strike',
  0x0838: 'outline',
  0x0839: 'shadow',
  0x083a: 'smallCaps',
  0x083b: 'caps',
  0x083c: 'vanish',
  0x085a: 'rtl',
  0x085c: 'bCs',
  0x085d: 'iCs',
  0x0882: 'cs',
};

const UNDERLINES = {
  0: 'none',
  2: 'words',
  3: 'double',
  4: 'dotted',
  6: 'thick',
  7: 'dash',
  9: 'dotDash',
  10: 'dotDotDash',
  11: 'wave',
};

/** With its high bit set, a toggle means "as the style has it" or "the opposite". */
const toggle = name =>
  sets(name, ([value], {isOnInStyle}) =>
    bits(value, 7) && isOnInStyle(name) ? 1 - bits(value, 0) : bits(value, 0),
  );

const font = script =>
  sets('rFonts', (operand, {fonts}) => fonts[u16(operand)], script);

const halfPoints = operand => clamp(u16(operand), 2, 3276);
const shading = operand => ({shd: readShading(operand)});

/** [MS-DOC] 2.6.1 */
const RULES = {
  ...mapValues(TOGGLES, toggle),
  0x2a0c: sets('highlight', oneOf(HIGHLIGHTS)),
  0x2a3e: sets('u', ([kind]) => UNDERLINES[kind] ?? 'single'),
  0x2a42: sets('color', ([index]) => paletteColor(index)),
  0x2a48: sets('vertAlign', oneOf(['baseline', 'superscript', 'subscript'])),
  0x2a53: sets('dstrike', onOff),
  0x4845: sets('position', operand => i16(operand)),
  0x4866: shading,
  0x4a43: sets('sz', halfPoints),
  0x4a4f: font('ascii'),
  0x4a50: font('eastAsia'),
  0x4a51: font('hAnsi'),
  0x4a5e: font('cs'),
  0x4a61: sets('szCs', halfPoints),
  0x6870: sets('color', readColor),
  0x8840: sets('spacing', operand => i16(operand)),
  0xca71: shading,
};

/** The properties of a w:rPr. */
export const runProperties = (sprms, fonts, isOnInStyle = () => false) =>
  gather(sprms, RULES, {fonts, isOnInStyle});
