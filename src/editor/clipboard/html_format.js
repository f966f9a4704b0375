import {colord, extend} from 'colord';
import names from 'colord/plugins/names';

extend([names]);

const BY_TAG = {
  B: {bold: true},
  STRONG: {bold: true},
  TH: {bold: true},
  I: {italic: true},
  EM: {italic: true},
  U: {underline: true},
  S: {strike: true},
  DEL: {strike: true},
  STRIKE: {strike: true},
  SUP: {verticalAlign: 'superscript'},
  SUB: {verticalAlign: 'subscript'},
};

/** A page's near-black or near-white is its body text, and becomes this document's. */
function chosenColor(css) {
  const color = colord(css);
  const {r, g, b} = color.toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) > 40
    ? color.alpha(1).toHex().slice(1).toUpperCase()
    : null;
}

/** The basic formatting that an HTML element sets, in the terms that `runChanges` takes. */
export function formatOf(element) {
  const {fontWeight, fontStyle, textDecoration, verticalAlign, color} =
    element.style ?? {};
  return {
    ...BY_TAG[element.nodeName],
    // Google Docs wraps all that it copies in a <b> whose weight is normal.
    ...(fontWeight && {
      bold: fontWeight.startsWith('bold') || fontWeight >= 600 || null,
    }),
    ...(fontStyle && {italic: fontStyle !== 'normal' || null}),
    ...(textDecoration?.includes('underline') && {underline: true}),
    ...(textDecoration?.includes('line-through') && {strike: true}),
    ...(/^su(b|per)$/.test(verticalAlign) && {
      verticalAlign: `${verticalAlign}script`,
    }),
    ...(color && {color: chosenColor(color)}),
  };
}
