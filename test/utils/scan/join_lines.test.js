import {joinLines} from '../../../src/utils/scan/join_lines';
import {linesOf} from '../../support/memory_scanner';

const read = (...rows) => joinLines(linesOf(rows.join('\n'))).split('\n');

const shifted = (lines, across) =>
  lines.map(line => ({
    ...line,
    left: line.left + across,
    right: line.right + across,
  }));

test('lines that run to the margin make one paragraph', () => {
  expect(
    read(
      'The rent is due by the fifth.',
      'Late payment is reported to',
      'Mr Rao.',
    ),
  ).toEqual([
    'The rent is due by the fifth. Late payment is reported to Mr Rao.',
  ]);
});

test('a gap between lines ends a paragraph, and shows as an empty line', () => {
  expect(
    read(
      'The rent is due by the fifth',
      'of each month, without fail.',
      '',
      'Water is included in it.',
    ),
  ).toEqual([
    'The rent is due by the fifth of each month, without fail.',
    '',
    'Water is included in it.',
  ]);
});

test('an indented line starts a paragraph', () => {
  expect(
    read(
      '   The rent is due on the first',
      'day of each month, without fail.',
      '   Water is included in it.',
    ),
  ).toEqual([
    'The rent is due on the first day of each month, without fail.',
    'Water is included in it.',
  ]);
});

test.each([
  [
    'an address',
    'Flat 12, Green Park Towers',
    '14 Station Road, Camp',
    'Pune',
    '',
    'I write to give notice that I will leave the flat in May.',
  ],
  [
    'a contract',
    '1.5 Rent is due on the fifth.',
    '1.6 Water is included in it.',
  ],
  ['a shopping list', 'brown bread', 'milk', 'eggs'],
  [
    'a list',
    '1. Pay the rent by the fifth',
    '2. Keep the stairs clear too',
    '(a) of bicycles and of prams',
    '• Lock the gate after eleven',
  ],
])('the lines of %s stay apart', (_, ...rows) => {
  expect(read(...rows)).toEqual(rows);
});

test('a list item keeps its hanging lines, but not the prose after it', () => {
  expect(
    read(
      '1. Close every tap before you',
      '   leave home in the morning.',
      'Thank you.',
    ),
  ).toEqual([
    '1. Close every tap before you leave home in the morning.',
    'Thank you.',
  ]);
});

test('a heading that fills its line stays apart from the smaller text under it', () => {
  const heading = {
    text: 'Terms of the lease',
    left: 0,
    right: 300,
    top: 0,
    bottom: 32,
  };
  const body = {
    text: 'Rent is due by the fifth day.',
    left: 0,
    right: 300,
    top: 42,
    bottom: 62,
  };
  expect(joinLines([heading, body])).toBe(`${heading.text}\n\n${body.text}`);
});

test('a bullet that was read apart from its item rejoins it', () => {
  expect(joinLines([...linesOf('•'), ...linesOf('    Milk')])).toBe('• Milk');
});

test('a column has its own margin, and a sentence goes on into the next column', () => {
  const lines = [
    ...linesOf(
      'A headline that runs across both of the columns\n\nThe new bridge at the\nMill Road crossing has',
    ),
    ...shifted(linesOf('\n\nopened at last, says\nCouncillor Rao.'), 260),
  ];
  expect(joinLines(lines).split('\n\n')[1]).toBe(
    'The new bridge at the Mill Road crossing has opened at last, says Councillor Rao.',
  );
});

test.each([
  ['main-', 'tenance,', 'maintenance,'],
  ['self-', 'employed', 'self-employed'],
  ['twenty-', 'five', 'twenty-five'],
  ['mother-in-', 'law', 'mother-in-law'],
  ['Anglo-', 'Indian', 'Anglo-Indian'],
  ['2026-', '27', '2026-27'],
  ['माता-', 'पिता', 'माता-पिता'],
  ['one thing -', 'rent', 'one thing - rent'],
])('“%s” at the end of a line and “%s” read “%s”', (end, start, joined) => {
  expect(read(`All of this is about ${end}`, start)).toEqual([
    `All of this is about ${joined}`,
  ]);
});

test('a word keeps its hyphen if the page spells it so elsewhere', () => {
  expect(read('Long-term guests pay the long-', 'term rate.')).toEqual([
    'Long-term guests pay the long-term rate.',
  ]);
});

test('an amount that ends in “/-” is no broken word', () => {
  expect(read('Rent: 9,000/-', 'Water: 300/-')).toHaveLength(2);
});

test('Hindi lines join, though they have no capitals to go by', () => {
  expect(read('सोमवार को सुबह नौ बजे से', 'पानी नहीं आएगा।', 'धन्यवाद')).toEqual([
    'सोमवार को सुबह नौ बजे से पानी नहीं आएगा।',
    'धन्यवाद',
  ]);
});

test('lines with no position are all kept', () => {
  const nowhere = {left: 0, right: 0, top: 0, bottom: 0};
  expect(joinLines(['One', 'Two'].map(text => ({text, ...nowhere})))).toBe(
    'One\n\nTwo',
  );
});

test('a page with nothing on it has no text', () => {
  expect(joinLines(linesOf(' \n'))).toBe('');
});
