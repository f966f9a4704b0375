const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};
const entity = character =>
  ENTITIES[character] ?? `&#${character.charCodeAt(0)};`;

const NOT_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Drops what XML cannot hold: most control characters, and halves of surrogate pairs. */
export const xmlSafe = text => text.replace(NOT_XML, '');

export const escapeText = text => xmlSafe(text).replace(/[&<>\r]/g, entity);

const escapeAttribute = value =>
  xmlSafe(String(value)).replace(/[&<>"\t\n\r]/g, entity);

/** Attributes as they follow a tag's name. One with no value is left out. */
export function attributesXml(attrs) {
  let xml = '';
  for (const name in attrs) {
    if (attrs[name] !== undefined && attrs[name] !== null) {
      xml += ` ${name}="${escapeAttribute(attrs[name])}"`;
    }
  }
  return xml;
}

/** One element. `content` is XML, so text goes through `escapeText` first. */
export const tag = (name, attrs, content) =>
  `<${name}${attributesXml(attrs)}${content ? `>${content}</${name}>` : '/>'}`;

export const valueTag = (name, value) => tag(name, {'w:val': value});

export const contentXml = ({children, text}) =>
  children.length > 0
    ? children.map(elementXml).join('')
    : escapeText(text.trim());

export const elementXml = element =>
  tag(element.name, element.attrs, contentXml(element));
