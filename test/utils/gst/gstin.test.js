import {readGstin} from '../../../src/utils/gst/gstin';

test('a GSTIN may be typed in lower case and with spaces', () => {
  expect(readGstin('22 aaaaa0000a 1zc')).toBe('22AAAAA0000A1ZC');
});

test.each([
  ['22AAAAA0000A1Z5', /check character/],
  ['22AAAAA0001A1ZC', /check character/],
  ['22AAAAA0000A1Z', /15/],
  ['55AAAAA0000A1ZC', /state/],
])('%s is refused with its cause', (typed, message) => {
  expect(() => readGstin(typed)).toThrow(message);
});
