import {attributesXml} from '../xml/write_xml';

/** One HTML element. `content` is HTML, so text goes through `escapeText` first. */
export const html = (name, attributes, content = '') =>
  `<${name}${attributesXml(attributes)}>${content}</${name}>`;

export const voidHtml = (name, attributes) =>
  `<${name}${attributesXml(attributes)}>`;
