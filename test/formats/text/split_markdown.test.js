import {splitMarkdown} from '../../../src/formats/text/split_markdown';

const textsOf = markdown =>
  splitMarkdown(markdown).pieces.map(({text}) => text);

test('each block is a piece, and a blank line inside one does not cut it', () => {
  expect(textsOf('# Title\ntext\n\n```\na\n\nb\n```\n- a\n\n- b')).toEqual([
    '# Title',
    'text',
    '```\na\n\nb\n```',
    '- a\n\n- b',
  ]);
});

test('a link may be defined in another piece', () => {
  const {pieces, references} = splitMarkdown('[a]\n\n[a]: https://example.com');
  expect(pieces).toHaveLength(1);
  expect(references.A.href).toBe('https://example.com');
});

test('a long numbered list counts on in its next piece', () => {
  expect(textsOf('1. item\n'.repeat(32))[1]).toBe('31. item\n1. item');
});

test('a long table has its heading in every piece', () => {
  expect(textsOf(`|a|\n|-|\n${'|b|\n'.repeat(29)}`)[1]).toBe('|a|\n|-|\n|b|');
});

test('long code is still code in its next piece', () => {
  expect(textsOf(`~~~\n${'# a\n'.repeat(30)}~~~`)[1]).toBe('~~~\n# a\n~~~');
});

test('front matter shows as code, not as a heading', () => {
  expect(textsOf('---\ntitle: Notes\n---\ntext')).toEqual([
    '```\ntitle: Notes\n```',
    'text',
  ]);
});
