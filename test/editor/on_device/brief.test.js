import {brief} from '../../../src/editor/on_device/brief';
import {LEASE, paragraphs} from './paragraphs';

const texts = items => items.map(({text}) => text);

test('a date or an amount comes with its sentence and its paragraph', () => {
  const {dates, amounts} = brief(LEASE);
  expect(dates[0]).toEqual({
    text: '1 April 2025 — The tenancy commences on 1 April 2025.',
    paragraphId: 'p3',
  });
  expect(amounts[0]).toEqual({
    text: 'Rs. 25,000 — The monthly rent is Rs. 25,000.',
    paragraphId: 'p4',
  });
});

test('an amount alone in a cell is named by the table', () => {
  const {amounts} = brief([{id: 'a', text: '₹236.00', label: 'Total'}]);
  expect(texts(amounts)).toEqual(['₹236.00 — Total']);
});

test('key points are five sentences, the opening one first, and no heading', () => {
  const points = texts(brief(LEASE).keyPoints);
  expect(points).toHaveLength(5);
  expect(points[0]).toBe(LEASE[1].text);
  expect(points.filter(point => !point.endsWith('.'))).toEqual([]);
});

test('action items are duties, requests, assignments and listed tasks', () => {
  const tasks = [
    'The tenant shall insure the flat.',
    'Please reply by Friday.',
    'Meera will send the draft.',
    'Ravi to book the hall.',
    'Submit the form online.',
  ];
  const others = [
    'The hall was full.',
    '“Flat” shall mean the second floor.',
    'Please find the bill attached.',
    'Must we go?',
  ];
  const listed = ['New signs for the lobby', 'Paint for the stairs'];
  const {actionItems} = brief(
    paragraphs(...tasks, 'Action items', ...listed, 'Notes', ...others).map(
      paragraph => ({
        ...paragraph,
        isListItem: listed.includes(paragraph.text),
      }),
    ),
  );
  expect(texts(actionItems)).toEqual([...tasks, ...listed]);
});

test('a dated task is kept ahead of many undated ones', () => {
  const duties = Array.from({length: 30}, (_, n) => `Team ${n} must attend.`);
  const dated = 'You must pay by 5 May 2025.';
  const {actionItems} = brief(paragraphs(...duties, dated));
  expect(actionItems).toHaveLength(12);
  expect(actionItems.at(-1).text).toBe(dated);
});

test('the end of a long document is read too', () => {
  const filler = Array(2000).fill('Nothing of note happens in this paragraph.');
  const {amounts} = brief(paragraphs(...filler, 'The fee is £40.'));
  expect(amounts).toMatchObject([{paragraphId: 'p2000'}]);
});

test('an empty document has an empty brief', () => {
  expect(brief(paragraphs('', ' '))).toEqual({
    keyPoints: [],
    actionItems: [],
    dates: [],
    amounts: [],
  });
});
