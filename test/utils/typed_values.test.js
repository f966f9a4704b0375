import {readDate, readList, readNumber} from '../../src/utils/typed_values';

test.each([
  ['1,00,000', '100000'],
  ['1,234,567.50', '1234567.5'],
  ['1 00 000', '100000'],
  ['₹ 99.50', '99.5'],
  ['Rs. 500/-', '500'],
  ['Rs.500', '500'],
  ['INR\u00a02,000', '2000'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['0', '0'],
  ['4.5 lakh', '450000'],
  ['12 Lakhs', '1200000'],
  ['१,२५०', '1250'],
])('the number %s reads as %s', (typed, value) => {
  expect(readNumber(typed).toFixed()).toBe(value);
});

test.each([
  ['-5', /negative/],
  ['₹ -5', /negative/],
  ['99,50', /commas/],
  ['0,500', /commas/],
  ['1.000,50', /Enter a number/],
  ['1e3', /Enter a number/],
  ['₹', /Enter a number/],
  ['.', /Enter a number/],
  ['ten', /Enter a number/],
])('the number %s is refused with its cause', (typed, message) => {
  expect(() => readNumber(typed)).toThrow(message);
});

test.each([
  '1/2/2027',
  '01-02-27',
  '1.2.2027',
  '1 2 2027',
  '2027-02-01',
  '1st Feb 2027',
  '1-Feb-2027',
  'February 1, 2027',
  'Monday, 1 February 2027',
])('%s is the first of February', typed => {
  expect(readDate(typed)).toEqual(new Date(2027, 1, 1));
});

test.each([
  '31/02/2027',
  '29 February 2027',
  '2027-02-30',
  'March 2027',
  '1/2/202',
  '1 to 5 March 2027',
  'soon',
])('%s is not taken for a day', typed => {
  expect(() => readDate(typed)).toThrow(/real date/);
});

test('a list loses typed bullets and empty lines, but not a leading figure', () => {
  expect(
    readList('• One\r\n•\n- Two\n3. Three\n4.5 stars\n-5 degrees'),
  ).toEqual(['One', 'Two', 'Three', '4.5 stars', '-5 degrees']);
});
