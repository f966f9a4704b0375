import {failure, failureOf} from '../../src/api/failures';

test.each([
  ['timeout', 'timeout'],
  ['Unable to resolve host', 'unreachable'],
])('Android’s network error “%s” counts as %s', (responseText, kind) => {
  expect(failureOf({code: 'ERR_NETWORK', request: {responseText}})).toEqual(
    failure(kind),
  );
});
