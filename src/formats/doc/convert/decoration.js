import {bits, u16} from '../read/bytes';

/** Word 97's sixteen colours, by their Ico: each as a highlight's name and as RGB. */
const PALETTE = Object.entries({
  none: 'auto',
  black: '000000',
  blue: '0000FF',
  cyan: '00FFFF',
  green: '00FF00',
  magenta: 'FF00FF',
  red: 'FF0000',
  yellow: 'FFFF00',
  white: 'FFFFFF',
  darkBlue: '000080',
  darkCyan: '008080',
  darkGreen: '008000',
  darkMagenta: '800080',
  darkRed: '800000',
  darkYellow: '808000',
  darkGray: '808080',
  lightGray: 'C0C0C0',
});

export const HIGHLIGHTS = PALETTE.map(([name]) => name);

export const paletteColor = index => PALETTE[index]?.[1] ?? 'auto';

const hex = byte => byte.toString(16).padStart(2, '0').toUpperCase();

/** A COLORREF. */
export const readColor = ([red, green, blue, isAutomatic = 1]) =>
  isAutomatic ? 'auto' : [red, green, blue].map(hex).join('');

const LINES = {
  0: 'nil',
  3: 'double',
  6: 'dotted',
  7: 'dashed',
  8: 'dotDash',
  9: 'dotDotDash',
  10: 'triple',
  11: 'thinThickSmallGap',
  12: 'thickThinSmallGap',
  20: 'wave',
  22: 'dashSmallGap',
  26: 'outset',
  27: 'inset',
  255: 'nil',
};

function border(line = 0, sz, spacing, color) {
  const val = LINES[line] ?? 'single';
  return val === 'nil' ? {val} : {val, sz, space: bits(spacing, 0, 5), color};
}

/** A Brc, or Word 97's four-byte Brc80. */
export const readBorder = bytes =>
  bytes.length === 4
    ? border(bytes[1], bytes[0], bytes[3], paletteColor(bytes[2]))
    : border(bytes[5], bytes[4], bytes[6], readColor(bytes));

const TINTS = [5, 10, 20, 25, 30, 40, 50, 60, 70, 75, 80, 90];

const PATTERNS = {
  ...['clear', 'solid', ...TINTS.map(percent => `pct${percent}`)],
  0x23: 'pct5',
  0x24: 'pct10',
  0x25: 'pct12',
  0x26: 'pct15',
  0x27: 'pct15',
  0x2b: 'pct35',
  0x2c: 'pct37',
  0x2e: 'pct45',
};

const shading = (color, fill, pattern) => ({
  val: PATTERNS[pattern] ?? 'clear',
  color,
  fill,
});

/** A Shd, or Word 97's two-byte Shd80. */
export const readShading = bytes =>
  bytes.length === 2
    ? shading(
        paletteColor(bits(u16(bytes), 0, 5)),
        paletteColor(bits(u16(bytes), 5, 5)),
        bits(u16(bytes), 10, 6),
      )
    : shading(readColor(bytes), readColor(bytes.subarray(4)), u16(bytes, 8));
