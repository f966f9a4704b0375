import {startAssistant} from '../support/assistant';
import {memoryDevice} from '../support/memory_device';
import {settle, startStore} from '../support/store';

const adsThatEnd = outcome => ({showRewarded: async () => outcome});

const setClock = moment =>
  jest.spyOn(Date, 'now').mockReturnValue(new Date(moment).getTime());

afterEach(() => jest.restoreAllMocks());

test('an answer costs one, which a restart does not give back', async () => {
  const {device, run} = await startAssistant();
  await run('brief');
  const {root} = await startStore({device: memoryDevice({disk: device.disk})});
  expect(root.allowance.remaining).toBe(9);
});

test('a request that fails, is refused or is cancelled costs nothing', async () => {
  const {ai, begin, root, run} = await startAssistant();
  ai.fail();
  await run('brief');
  ai.refuse();
  await run('brief');
  ai.recover();
  const release = ai.delay();
  (await begin('brief')).request.cancel();
  release();
  await settle();
  expect(root.aiRequests.records.map(({status}) => status)).toEqual([
    'cancelled',
    'failed',
    'failed',
  ]);
  expect(root.allowance.remaining).toBe(10);
});

test('two requests at once cannot both spend the last', async () => {
  const {ai, assistant, begin, root, run} = await startAssistant();
  for (let count = 0; count < 9; count++) {
    await run('brief');
  }
  const release = ai.delay();
  await begin('brief');
  await begin('fix');
  expect(assistant.obstacle).toBe('held');
  release();
  await settle();
  expect(ai.calls).toHaveLength(10);
  expect(root.allowance.used).toBe(10);
});

test('each ad adds 5, up to 3 a day, however fast the taps come', async () => {
  const {allowance} = (await startStore({ads: adsThatEnd('earned')})).root;
  await Promise.all([allowance.watchAd(), allowance.watchAd()]);
  expect(allowance.remaining).toBe(15);
  for (let count = 0; count < 3; count++) {
    await allowance.watchAd();
  }
  expect(allowance.remaining).toBe(25);
  expect(allowance.can_watch_ad).toBe(false);
});

test.each([
  ['is dismissed', adsThatEnd('dismissed')],
  ['fails to load', {showRewarded: () => Promise.reject(new Error('No fill'))}],
])('an ad that %s adds nothing, and can be tried again', async (_, ads) => {
  const {allowance} = (await startStore({ads})).root;
  await allowance.watchAd();
  expect(allowance).toMatchObject({bonus: 0, is_showing_ad: false});
});

test('with no AdProvider there is no offer', async () => {
  expect((await startStore()).root.allowance.can_watch_ad).toBe(false);
});

test('local midnight resets it, and a request across midnight belongs to the old day', async () => {
  setClock('2027-03-05T23:59:50');
  const {ai, begin, root, run} = await startAssistant({
    ads: adsThatEnd('earned'),
  });
  await root.allowance.watchAd();
  await run('brief');
  const release = ai.delay();
  await begin('brief');
  setClock('2027-03-06T00:00:05');
  release();
  await settle();
  expect(root.allowance).toMatchObject({date: '2027-03-06', used: 0, bonus: 0});
});
