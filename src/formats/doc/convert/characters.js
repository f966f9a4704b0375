import {escapeText, tag} from '../../xml/write_xml';

export const PICTURE = '\x01';
export const NOTE_NUMBER = '\x02';
export const SHAPE_ANCHOR = '\x08';

/** Control characters that a .docx writes as elements. */
export const CHARACTER_XML = {
  '\t': '<w:tab/>',
  '\n': '<w:br/>',
  '\v': '<w:br/>',
  '\f': '<w:br w:type="page"/>',
  '\x0e': '<w:br w:type="column"/>',
  '\x1e': '<w:noBreakHyphen/>',
  '\x1f': '<w:softHyphen/>',
};

export function textXml(text, name = 'w:t') {
  const xml = escapeText(text);
  return xml && tag(name, {'xml:space': 'preserve'}, xml);
}

/** A character of a font such as Wingdings, by its code in that font. */
export const symbolXml = (code, font) =>
  Number.isInteger(code) && code > 0 && code <= 0xffff
    ? tag('w:sym', {
        'w:font': font,
        'w:char': code.toString(16).padStart(4, '0').toUpperCase(),
      })
    : '';
