import {buildEndpoints} from '../../scripts/endpoints';
import {writeGenerated} from '../../scripts/generated';

jest.mock('../../scripts/generated');

function builtWith(env) {
  jest.replaceProperty(process, 'env', {
    DECKLE_AI_MODEL: '',
    DECKLE_REPORT_URL: '',
    ...env,
  });
  buildEndpoints();
  return writeGenerated.mock.lastCall[1];
}

test.each(['/v1', '/v1/ ', '/v1/chat/completions'])(
  'a phone build gets the base of "%s", and never the key',
  path => {
    expect(
      builtWith({
        DECKLE_AI_URL: `https://example.com${path}`,
        DECKLE_AI_KEY: 'key',
      }),
    ).toEqual({aiUrl: 'https://example.com/v1'});
  },
);

test('an address with no scheme stops the build, by name', () => {
  expect(() => builtWith({DECKLE_AI_URL: 'example.com:80'})).toThrow(
    'DECKLE_AI_URL',
  );
});
