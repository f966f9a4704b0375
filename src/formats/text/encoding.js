import iconv from 'iconv-lite';
import {chardet} from 'jschardet';

const UNICODE = `ascii utf-8 utf-8-sig utf-16 utf-16-le utf-16-be
  utf-32 utf-32-le utf-32-be`.split(/\s+/);
const EAST_ASIAN = ['cp932', 'cp949', 'gb18030', 'big5hkscs'];

// In a short note the one-byte code pages all look alike: "£5" is as good as "Ł5".
// So, as in Notepad, the device's language says which one is likely.
const CODE_PAGES = {
  cp874: /^th\b/,
  cp1250: /^(bs|cs|hr|hu|pl|ro|sk|sl|sq)\b/,
  cp1251: /^(be|bg|kk|mk|ru|sr|uk)\b/,
  cp1252: /^/,
  cp1253: /^el\b/,
  cp1254: /^(az|tr)\b/,
  cp1255: /^he\b/,
  cp1256: /^(ar|fa|ur)\b/,
  cp1257: /^(et|lt|lv)\b/,
};

// iconv-lite needs this to write UTF-16, and iOS has it only from 16.4.
// eslint-disable-next-line no-extend-native
String.prototype.toWellFormed ??= function () {
  return this.replace(/\p{Surrogate}/gu, '\ufffd');
};

/** The detector takes a note that starts with "BMW" for a bitmap. UTF-16 is cut in pairs. */
function afterFirstWord(bytes) {
  const [word] = /^([a-z]{2})*/i.exec(
    String.fromCharCode(...bytes.subarray(0, 32)),
  );
  return bytes.subarray(word.length);
}

/** The detector's names that say too little to write a file back. */
const writableName = (name, [firstByte]) =>
  name
    .replace(/^(ascii|utf-8.*)$/i, 'UTF-8')
    .replace(/^utf-(16|32)$/i, firstByte === 0xff ? '$&LE' : '$&BE');

/** `{text, encoding}`, or null for bytes that are not text. A BOM stays in the text. */
export function decode(
  bytes,
  language = new Intl.Collator().resolvedOptions().locale,
) {
  const codePages = Object.keys(CODE_PAGES).filter(name =>
    CODE_PAGES[name].test(language),
  );
  const {encoding} = chardet.detect(afterFirstWord(bytes), {
    includeEncodings: [...UNICODE, ...EAST_ASIAN, ...codePages],
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  if (!encoding) {
    return null;
  }
  const name = writableName(encoding, bytes);
  return {text: iconv.decode(bytes, name, {stripBOM: false}), encoding: name};
}

export const encode = (text, encoding) => iconv.encode(text, encoding);

export const fits = (text, encoding) =>
  /^utf/i.test(encoding) ||
  iconv.decode(encode(text, encoding), encoding) === text;
