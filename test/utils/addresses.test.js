import {urlFor} from '../../src/utils/addresses';

test.each([
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['http://example.com/a b', 'http://example.com/a%20b'],
  ['name@example.com', 'mailto:name@example.com'],
  ['+91 (20) 5550-1234', 'tel:+912055501234'],
  ['ftp://example.com', null],
  ['just words', null],
])('the typed address “%s” is %s', (typed, url) => {
  expect(urlFor(typed)).toBe(url);
});
