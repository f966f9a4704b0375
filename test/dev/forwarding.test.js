import {forwarding} from '../../dev/vite/forwarding.mjs';

const plugin = forwarding({
  aiUrl: 'https://example.com/v1',
  aiKey: 'secret',
  reportUrl: 'https://example.org/reports?app=deckle',
});
const [ai, reports] = Object.values(plugin.config().server.proxy);

test('the key goes to the AI service alone', () => {
  expect(
    [ai, reports].map(({target, rewrite, headers}) => [
      target + rewrite(),
      headers,
    ]),
  ).toEqual([
    [
      'https://example.com/v1/chat/completions',
      {Authorization: 'Bearer secret'},
    ],
    ['https://example.org/reports?app=deckle', undefined],
  ]);
});

test('the page learns neither the key nor the addresses', () => {
  const end = jest.fn();
  const use = (_, serve) => serve({}, {setHeader: () => ({end})});
  plugin.configureServer({middlewares: {use}});
  expect(end).toHaveBeenCalledWith(expect.not.stringMatching(/secret|example/));
});

test('a call from another site is not forwarded', () => {
  const from = site => ai.bypass({headers: {'sec-fetch-site': site}});
  expect(['cross-site', 'same-site', 'same-origin'].map(from)).toEqual([
    false,
    false,
    undefined,
  ]);
});
