import {decodeXml, encodeXml} from '../../../src/formats/xml/encoding';

const declared = name => `<?xml version="1.0" encoding="${name}"?><a>न😀</a>`;

test.each([
  ['UTF-8 with a BOM', `\ufeff${declared('UTF-8')}`, 'utf8'],
  ['UTF-16', `\ufeff${declared('UTF-16')}`, 'utf16le'],
  ['UTF-8 that calls itself UTF-16', declared('utf-16'), 'utf8'],
])('a part in %s is read, and written back as it was', (_, xml, encoding) => {
  const bytes = Buffer.from(xml, encoding);
  expect(decodeXml(bytes)).toBe(xml);
  expect(Buffer.from(encodeXml(xml))).toEqual(bytes);
});
