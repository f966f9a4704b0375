import {joinPages} from '../../../src/utils/scan/join_pages';

const UNFINISHED =
  'The tenant shall pay the rent by the fifth of each month to';

test.each([
  ['a sentence', 'Pay the rent', 'by Friday.', 'Pay the rent by Friday.'],
  ['a sentence, before a name', UNFINISHED, 'Mr Rao.', `${UNFINISHED} Mr Rao.`],
  ['a word', 'For main-', 'tenance.', 'For maintenance.'],
  [
    'a sentence, with page numbers',
    'Pay the rent\n\nPage 1 of 2',
    '- 2 -\n\nby Friday.',
    'Pay the rent by Friday.',
  ],
])('pages that break in %s are joined', (_, first, second, joined) => {
  expect(joinPages([first, second])).toBe(joined);
});

test.each([
  ['a full stop', 'Pay the rent.', 'Water is free.'],
  ['a sign-off', 'Yours sincerely', 'Annexure A'],
  ['a list item', UNFINISHED, 'a) the owner'],
  ['a number', 'The total is:\n236', '12\nBoxes were sent.'],
])('pages that break at %s stay apart, and whole', (_, first, second) => {
  expect(joinPages([first, second])).toBe(`${first}\n\n${second}`);
});

test('a page that the user emptied leaves no gap', () => {
  expect(joinPages(['One.', ' \n', 'Two.'])).toBe('One.\n\nTwo.');
});
