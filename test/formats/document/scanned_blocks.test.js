import {scannedBlocks} from '../../../src/formats/document/scanned_blocks';

const describeBlock = ({attrs, textContent}) =>
  [attrs.newList, /numId w:val="(\d+)"/.exec(attrs.props)?.[1], textContent]
    .filter(Boolean)
    .join(' ');

const build = (...texts) => scannedBlocks(texts).map(describeBlock);

test('printed bullets become a list', () => {
  expect(build('Buy:', '• Milk', '- Eggs')).toEqual([
    'Buy:',
    'bullet 1 Milk',
    'bullet 1 Eggs',
  ]);
});

test('numbers go on past a paragraph, and start anew at 1', () => {
  expect(build('1. A', 'Note', '2. B', '1. C', '2. D')).toEqual([
    'decimal 2 A',
    'Note',
    'decimal 2 B',
    'decimal 3 C',
    'decimal 3 D',
  ]);
});

test.each([
  ['clauses that do not start at 1', '7. Rent', '8. Notice'],
  ['a lone number', '1. May 2027'],
  ['a minus sign', '- 250.00'],
])('%s stay as printed', (_, ...texts) => {
  expect(build(...texts)).toEqual(texts);
});

test('a number after one that was missed stays as printed', () => {
  expect(build('1. A', '2. B', '4. D').at(-1)).toBe('4. D');
});
