const BINARY = {
  zip: 'PK\x03\x04',
  compound: '\xd0\xcf\x11\xe0',
  word2: '\xdb\xa5\x2d\x00',
  word1: '\x9b\xa5\x21\x00',
  wordForDos: '\x31\xbe\x00\x00',
  wordForMac: '\xfe\x37\x00',
  pdf: '%PDF-',
  wordPerfect: '\xffWPC',
  jpeg: '\xff\xd8\xff',
  png: '\x89PNG',
};

const MARKUP = {
  rtf: /^\{\\rtf/,
  mhtml: /^MIME-Version:/i,
  html: /^<(.*<)?(!doctype html|html|head|body|meta|table|div)\b/is,
  xml: /^<\?xml/,
};

const headOf = bytes => String.fromCharCode(...bytes.subarray(0, 512));

/** The binary format that a file's first bytes announce, if any. */
export function binaryKindOf(bytes) {
  const head = headOf(bytes);
  return Object.keys(BINARY).find(kind => head.startsWith(BINARY[kind]));
}

/** The same for formats that are written as text. */
export function markupKindOf(bytes) {
  const printable = headOf(bytes)
    .replace(/[^ -~]/g, '')
    .trimStart();
  return Object.keys(MARKUP).find(kind => MARKUP[kind].test(printable));
}
