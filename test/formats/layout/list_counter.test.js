import {ListCounter} from '../../../src/formats/layout/list_counter';
import {formatNumber} from '../../../src/formats/layout/number_formats';
import {p, tbl, tc, tr} from '../../support/docx';
import {edit} from '../../support/editing';
import {
  abstractList,
  level,
  list,
  listed,
  NUMBERING,
  style,
  styled,
} from '../../support/samples';

const item = (numId, depth) => p('Item', listed(numId, depth));

async function labelsOf(body, parts) {
  const {file} = await edit(body, {numbering: NUMBERING, ...parts});
  return [...new ListCounter(file.styles).labelsIn(file.doc).values()].join(
    ' ',
  );
}

test('numbering carries on past a paragraph and into a table', async () => {
  expect(
    await labelsOf(
      item(1) + item(1) + p('Aside') + item(1) + tbl([tr([tc(item(1))])]),
    ),
  ).toBe('1. 2. 3. 4.');
});

test('a deeper level restarts under each item above it', async () => {
  expect(
    await labelsOf(item(1) + item(1, 1) + item(1, 1) + item(1) + item(1, 1)),
  ).toBe('1. 1(a) 1(b) 2. 2(a)');
});

test('lists that share a definition count together, unless one overrides its start', async () => {
  const restart =
    '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride>';
  const numbering = NUMBERING + list(3, 1) + list(4, 1, restart);
  expect(
    await labelsOf(item(1) + item(3) + item(4) + item(4), {numbering}),
  ).toBe('1. 2. 1. 2.');
});

test('a style finds the level that names it', async () => {
  const numbering =
    abstractList(
      1,
      level(0, 'upperRoman', '%1') +
        level(1, 'decimal', '%1.%2', styled('Clause')),
    ) + list(1, 1);
  const styles = style(
    'Clause',
    '<w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>',
  );
  expect(await labelsOf(p('Text', styled('Clause')), {numbering, styles})).toBe(
    'I.1',
  );
});

test.each([
  [1994, 'upperRoman', 'MCMXCIV'],
  [28, 'lowerLetter', 'bb'],
  [22, 'ordinal', '22nd'],
  [12, 'hindiNumbers', '१२'],
  [21, 'chineseCounting', '二十一'],
  [1e9, 'lowerLetter', '1000000000'],
])('%d in %s is %s', (number, format, expected) => {
  expect(formatNumber(number, format)).toBe(expected);
});
