const BY_FIRST_BYTE = {0xff: 'utf-16le', 0xfe: 'utf-16be'};
const SAYS_UTF_16 = /^\ufeff<\?xml[^>]*utf-16/i;

/** A part is UTF-8, or UTF-16 with a BOM. A BOM stays in the text, so that it is written back. */
export const decodeXml = bytes =>
  new TextDecoder(BY_FIRST_BYTE[bytes[0]], {
    fatal: true,
    ignoreBOM: true,
  }).decode(bytes);

function toUtf16(xml) {
  const units = Uint16Array.from({length: xml.length}, (_, index) =>
    xml.charCodeAt(index),
  );
  return new Uint8Array(units.buffer);
}

export const encodeXml = xml =>
  SAYS_UTF_16.test(xml) ? toUtf16(xml) : new TextEncoder().encode(xml);
