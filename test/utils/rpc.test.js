import {createRpc} from '../../src/utils/rpc';

function connect(calls) {
  const receivers = [];
  const end = (own, index) =>
    createRpc(own, {
      on: receive => (receivers[index] = receive),
      post: text => receivers[1 - index](text),
    });
  end(calls, 0);
  return end({}, 1);
}

test.each([
  ['short', 'a "line"\n'],
  ['long', 'a "line"\n'.repeat(5000)],
])('a %s string crosses the bridge and comes back whole', async (_, text) => {
  const rpc = connect({join: (first, second) => first + second});
  expect(await rpc.$call('join', '\n', text)).toBe(`\n${text}`);
});

test('an error keeps its code and message', async () => {
  const rpc = connect({
    fail: () =>
      Promise.reject(Object.assign(new Error('No room'), {code: 'full'})),
  });
  await expect(rpc.$call('fail')).rejects.toMatchObject({
    code: 'full',
    message: 'No room',
  });
});
