import {ask} from '../../../src/editor/on_device/ask';
import {LEASE, paragraphs} from './paragraphs';

test.each([
  ['How much is the rent?', 'Rs. 25,000'],
  ['What is the rent?', 'Rs. 25,000'],
  ['When is the rent due?', '5th of every month'],
  ['When does the tenancy start?', '1 April 2025'],
  ['Who is the landlord?', 'Mrs. Asha Rao'],
  ['how much is the security deposit', '₹1,50,000'],
  ['How long is the notice period?', 'two months'],
  ['What is the notice period?', 'two months'],
  ['Can I have a pet?', 'Pets are not allowed'],
  ['Can I keep pets?', 'Pets are not allowed'],
  ['termination', 'may terminate'],
  ['How much does it cost?', 'Rs. 25,000'],
  ['What is this document about?', 'lets the flat'],
])('“%s” is answered by the passage with “%s”', (question, words) => {
  const {answer, citations} = ask(LEASE, question);
  const [{paragraphId, quote}] = citations;
  expect(quote).toContain(words);
  expect(answer).toContain(quote);
  expect(LEASE.find(({id}) => id === paragraphId).text).toContain(quote);
});

test.each([
  'Is there a swimming pool?',
  'When was the Eiffel Tower built?',
  'Which lake is the deepest in Africa?',
  'What is the rent in Paris?',
  'What is it?',
  '(.*)[',
  'constructor',
  '',
])('“%s” finds nothing, and the answer says so', question => {
  expect(ask(LEASE, question)).toEqual({
    answer: expect.stringContaining('No passage found'),
    citations: [],
  });
});

test('a passage that matches half of the question says so', () => {
  expect(ask(LEASE, 'Is there a pet shop?').answer).toBe(
    'No passage matches the whole question. The nearest:\n“Pets are not allowed in the flat.”',
  );
});

test('a line that announces a list is cited with the list', () => {
  const list = paragraphs(
    'Our competitors are:',
    'Acme sells tea.',
    'Zed sells cups.',
  );
  const {citations} = ask(list, 'Who are the competitors?');
  expect(citations.map(({quote}) => quote)).toEqual(list.map(({text}) => text));
});

test('a cell is found by its label', () => {
  const row = [
    {id: 'a', text: 'Total', label: ''},
    {id: 'b', text: '₹236.00', label: 'Total'},
  ];
  expect(ask(row, 'What is the total?').answer).toContain('“Total: ₹236.00”');
});

test('words of another script are matched as they are written', () => {
  const notice = paragraphs('बैठक सोमवार को है। किराया पाँच हज़ार है।');
  expect(ask(notice, 'किराया').citations).toEqual([
    {paragraphId: 'p0', quote: 'किराया पाँच हज़ार है।'},
  ]);
});

test.each([
  ['What does clause 4.2 say?', '4.2.'],
  ['Explain section 4 (b).', 'Section 4(b)'],
])('“%s” finds the paragraph numbered “%s”', (question, number) => {
  const contract = LEASE.with(10, {...LEASE[10], number});
  expect(ask(contract, question).answer).toContain('Pets are not allowed');
});
