import {openFile} from '../../src/formats/open_file';
import {compoundFile, doc} from '../support/doc';
import {docx, p} from '../support/docx';

const NOT_CONVERTED = "This file couldn't be converted.";

const bytesOf = text => Buffer.from(text, 'latin1');
const errorOf = (bytes, name) => openFile(bytes, name).catch(error => error);

test.each([
  ['a .docx', 'Letter.doc', 'docx', () => docx(p('a'))],
  ['a .docx', 'attachment', 'docx', () => docx(p('a'))],
  ['a .doc', 'Letter.docx', 'doc', () => doc(['a\r'])],
  ['text', 'NOTES.TXT', 'txt', () => bytesOf('a')],
  ['text', 'README.MD', 'md', () => bytesOf('a')],
  ['text', 'attachment', 'txt', () => bytesOf('PK will call')],
  ['HTML', 'readme.md', 'md', () => bytesOf('<div>a</div>')],
  ['nothing', 'new.txt', 'txt', () => bytesOf('')],
])('%s named %s opens as %s', async (_, name, format, make) => {
  expect((await openFile(await make(), name)).format).toBe(format);
});

test.each([
  ['password', doc(['a\r'], {flags: 0x100})],
  ['Word 95 or older', doc(['a\r'], {version: 0x68})],
  ['Word 95 or older', bytesOf('\xdb\xa5\x2d\x00')],
  ['damaged', doc(['a\r']).subarray(0, 2000)],
  ['empty', bytesOf('')],
  ['RTF', bytesOf('{\\rtf1 a}')],
  ['HTML', bytesOf('\xef\xbb\xbf\r\n<html><body>a')],
  ['HTML', Buffer.from('\ufeff<!DOCTYPE html>', 'utf16le')],
  ['XML', bytesOf('<?xml version="1.0"?><w:wordDocument/>')],
  ['PDF', bytesOf('%PDF-1.7')],
  ['WordPerfect', bytesOf('\xffWPC')],
  ['Excel', compoundFile({Workbook: [0]})],
  ['not a Word document', bytesOf('Just words')],
])(
  'a .doc that cannot be converted names the cause: %s',
  async (cause, bytes) => {
    const {title, message} = await errorOf(bytes, 'Letter.doc');
    expect(title).toBe(NOT_CONVERTED);
    expect(message).toContain(cause);
  },
);

test('a .docx with a password is not called a failed conversion', async () => {
  const error = await errorOf(compoundFile({EncryptedPackage: [0]}), 'a.docx');
  expect([error.code, error.title]).toEqual(['encrypted', undefined]);
});

test('bytes that are not text are refused, whatever their name', async () => {
  const bytes = Uint8Array.from({length: 256}, (_, index) => index);
  expect((await errorOf(bytes, 'notes.txt')).code).toBe('other-format');
});

describe('a .doc is damaged if it has a loop', () => {
  const withLink = (headerField, offset, target) => {
    const bytes = Buffer.from(doc(['a\r']));
    bytes.writeInt32LE(
      target,
      512 * (bytes.readInt32LE(headerField) + 1) + offset,
    );
    return new Uint8Array(bytes);
  };

  test('in a chain of sectors', async () => {
    expect((await errorOf(withLink(76, 4 * 5, 4))).code).toBe('damaged');
  });

  test('in its directory', async () => {
    expect((await errorOf(withLink(48, 2 * 128 + 68, 1))).code).toBe('damaged');
  });
});
