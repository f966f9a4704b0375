import {codePoint} from 'dingbat-to-unicode';

const PRIVATE_USE = 0xf000;

// Phones' fonts lack the exact twins of these common bullets, arrows and boxes.
const LOOKALIKES = {
  0x6c: '●',
  0x6e: '■',
  0x6f: '☐',
  0x71: '❑',
  0x77: '◆',
  0x9f: '•',
  0xa8: '☐',
  0xd8: '➢',
  0xdf: '←',
  0xe0: '→',
  0xe8: '➔',
  0xfb: '✗',
  0xfd: '☒',
  0xfe: '☑',
};

export const isSymbolFont = font =>
  /^(Symbol|Webdings|Wingdings( \d)?)$/i.test(font);

/** The Unicode character for one in a font such as Wingdings, which no phone has. */
export function fromSymbolFont(font, character) {
  const code = character.codePointAt(0);
  const index = code >= PRIVATE_USE ? code - PRIVATE_USE : code;
  const lookalike = /^wingdings$/i.test(font) && LOOKALIKES[index];
  return lookalike || (codePoint(font ?? '', index)?.string ?? character);
}
