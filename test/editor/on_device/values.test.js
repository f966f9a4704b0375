import {findAmounts} from '../../../src/editor/on_device/text/amounts';
import {findDates} from '../../../src/editor/on_device/text/dates';

const found = (find, text) =>
  find(text).map(({start, end}) => text.slice(start, end));

test.each([
  '₹1,50,000.50',
  '₹ 2.5 crore',
  'Rs. 500/-',
  'Rs.12 lakhs',
  'INR 3 Cr',
  '12 lakh',
  'twenty-five crore',
  '500 rupees',
  '$1.2 million',
  'US$40',
  '40 USD',
  '£2–3m',
  '-£101.3m',
  '€899',
  '1.250,50 €',
  'Rupees One Lakh Twenty Thousand and Fifty Paise Only',
  'two hundred and five dollars',
  'half a million pounds',
])('“%s” is an amount', amount => {
  expect(found(findAmounts, `We agreed ${amount}, in all.`)).toEqual([amount]);
});

test.each([
  'About 12 lakh people came',
  'It has 500 million users',
  'A rise of 5 per cent',
  'It lasts 24 hrs 30 minutes',
])('“%s” holds no amount', text => {
  expect(findAmounts(text)).toEqual([]);
});

test.each([
  '5th March 2025',
  '5 march 2025',
  'Sept. 3, 2004',
  '31/03/2025',
  '03/31/25',
  '31.03.2025',
  '2025-03-31',
  '15-Jan-2024',
  'March 2025',
  '1st day of April, 2024',
  '21, 23 and 29 October 2024',
  'June 2019 – Present',
  'FY 2024-25',
  'Q3 2025',
  '1990s',
  '2015',
  'Friday',
  'within thirty (30) working days',
])('“%s” is a date', date => {
  expect(found(findDates, `We agreed ${date}, they say.`)).toEqual([date]);
});

test.each([
  'We sat in the sun, and now we march',
  'Up to 10 may attend',
  'Flat no. 2004, invoice INV-2024-15, at example.com/2012/10/17',
  'Add 3/4 of a cup',
  'See clause 12.10.20',
  'The Companies Act 2013 and the 2023 Regulations',
  'We sold 2000 units for 1999 rupees',
])('“%s” holds no date', text => {
  expect(findDates(text)).toEqual([]);
});
