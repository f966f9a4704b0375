import {escapeText, tag, valueTag} from '../../src/formats/xml/write_xml';

export const xmlOf = content =>
  [content].flat(Infinity).filter(Boolean).join('');

/** A WordprocessingML element, whose name and attributes gain their prefix. */
export const w = (name, attrs = {}, ...content) =>
  tag(
    `w:${name}`,
    Object.fromEntries(
      Object.entries(attrs).map(([key, value]) => [`w:${key}`, value]),
    ),
    xmlOf(content),
  );

export const val = (name, value) => valueTag(`w:${name}`, value);

const run = (text, style) =>
  w(
    'r',
    {},
    style && w('rPr', {}, val('rStyle', style)),
    tag('w:t', {'xml:space': 'preserve'}, escapeText(text)),
  );

const asXml = content =>
  content
    .flat(Infinity)
    .map(piece => (piece.startsWith('<') ? piece : run(piece)));

export const strong = text => run(text, 'Strong');

export const quiet = text => run(text, 'Quiet');

export const BREAK = w('r', {}, w('br'));

export const TAB = w('r', {}, w('tab'));

/** A paragraph in a style, of text and runs. */
export const styled = (style, ...content) =>
  w('p', {}, style && w('pPr', {}, val('pStyle', style)), asXml(content));

export const p = (...content) => styled(null, ...content);

// A section's tag stands alone in the same kind of element as those that it encloses.
function sectionTag(text, enclosed) {
  if (enclosed.startsWith('<w:r>')) {
    return run(text);
  }
  return enclosed.startsWith('<w:tr>')
    ? w('tr', {}, w('tc', {}, p(text)))
    : p(text);
}

const section =
  sign =>
  (key, ...content) => {
    const enclosed = xmlOf(asXml(content));
    const [open, close] = [sign, '/'].map(mark =>
      sectionTag(`{{${mark}${key}}}`, enclosed),
    );
    return open + enclosed + close;
  };

/** Runs, blocks or rows that are there only if `key` has a value. */
export const given = section('#');

export const unless = section('^');

/** The same, once for each item of a list. */
export const each = section('#');

export const givenAny = (key, ...content) => given(`${key}.length`, ...content);

/** A paragraph that holds one optional value, after its label if it has one. */
export const optional = (style, key, ...label) =>
  given(key, styled(style, ...label, `{{${key}}}`));

/** A paragraph for each text of a list. */
export const items = (style, key) => each(key, styled(style, '{{.}}'));

/** A heading over a list's paragraphs, or nothing if the list is empty. */
export const headed = (title, style, key) =>
  givenAny(key, styled('Heading1', title), items(style, key));
