import {memoryDevice} from '../support/memory_device';
import {answer, startStore} from '../support/store';

const start = () =>
  startStore({device: {...memoryDevice(), openUrl: jest.fn(async () => {})}});

test.each([
  ['Open', [['https://example.com/a']]],
  ['Cancel', []],
])('a link shows its address first, and %s decides', async (choice, opened) => {
  const {root, device} = await start();
  const [dialog] = await Promise.all([
    answer(root, choice),
    root.links.open('https://example.com/a'),
  ]);
  expect(dialog.message).toBe('https://example.com/a');
  expect(device.openUrl.mock.calls).toEqual(opened);
});

test.each(['file:///notes.txt', 'intent://scan', 'data:text/html,x'])(
  '%s is never opened',
  async url => {
    const {root, device} = await start();
    root.links.open(url);
    expect(root.banner.current.title).toBe('This link can’t be opened');
    expect([root.dialogs.current, device.openUrl.mock.calls]).toEqual([
      undefined,
      [],
    ]);
  },
);
