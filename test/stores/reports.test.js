import {memoryDevice} from '../support/memory_device';
import {settle, startStore} from '../support/store';

const ANSWER = {id: 'request1'};

let sent;
const reporter = {send: async report => sent.push(report.toJSON())};

beforeEach(() => {
  sent = [];
});

test('a report waits while offline, and is then sent once', async () => {
  const {device, root} = await startStore({reporter});
  device.user.goesOnline(false);
  root.reports.file(ANSWER);
  root.reports.file(ANSWER, {reason: 'harmful', note: ' Rude '});
  await settle();
  expect(sent).toEqual([]);

  [true, false, true].forEach(isOnline => device.user.goesOnline(isOnline));
  await settle();
  await startStore({reporter, device: memoryDevice({disk: device.disk})});
  await settle();
  expect(sent).toMatchObject([
    {aiRequestId: 'request1', reason: 'harmful', note: 'Rude'},
  ]);
});

test('a report that could not be sent goes at the next launch', async () => {
  const down = {send: () => Promise.reject(new Error('503'))};
  const {device, root} = await startStore({reporter: down});
  root.reports.file(ANSWER);
  await settle();
  expect(root.reports.about(ANSWER).sent).toBe(false);
  await startStore({reporter, device: memoryDevice({disk: device.disk})});
  await settle();
  expect(sent).toHaveLength(1);
});

test('a reason that follows a sent report goes as a record of its own', async () => {
  const {reports} = (await startStore({reporter})).root;
  reports.file(ANSWER);
  await settle();
  reports.file(ANSWER, {reason: 'wrong'});
  await settle();
  expect(sent.map(({reason}) => reason)).toEqual(['other', 'wrong']);
  expect(sent[0].id).not.toBe(sent[1].id);
  expect(reports.records).toHaveLength(1);
});
