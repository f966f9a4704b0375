import {nameForFormat, safeFileName} from '../../src/utils/file_names';

test.each([
  ['Report (final).docx', 'Report (final).docx'],
  ['बायोडाटा 100%.docx', 'बायोडाटा 100%.docx'],
  ['../../records.docx', '_.._records.docx'],
  ['C:\\a\u0000b.txt', 'C_a_b.txt'],
  ['invoice\u202excod.exe', 'invoice_xcod.exe'],
  ['..', 'Document'],
  ['.docx', 'Document.docx'],
  [null, 'Document'],
])('%j becomes the file name %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('a long name is cut between characters, and keeps its extension', () => {
  expect(safeFileName(`${'😀'.repeat(300)}.docx`)).toBe(
    `${'😀'.repeat(50)}.docx`,
  );
});

test.each([
  ['Plan.DOCX', 'docx', 'Plan.DOCX'],
  ['Macros.docm', 'docx', 'Macros.docm'],
  ['Plan.doc', 'docx', 'Plan.docx'],
  ['Plan v1.2', 'docx', 'Plan v1.2.docx'],
  ['server.log', 'txt', 'server.log'],
  ['Notes v1.2', 'txt', 'Notes v1.2.txt'],
])('%s, which holds a %s, goes out as %s', (name, format, outward) => {
  expect(nameForFormat(name, format)).toBe(outward);
});
