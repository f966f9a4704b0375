import {startAssistant} from '../support/assistant';
import {answer, settle} from '../support/store';

async function withoutConsent() {
  const app = await startAssistant();
  app.root.gate.revokeConsent();
  return app;
}

test('the panel opens only once the user agrees, and opening it sends nothing', async () => {
  const {ai, assistant, root} = await withoutConsent();
  answer(root, 'Decline');
  expect(await assistant.open()).toBe(false);
  answer(root, 'Agree');
  expect(await assistant.open()).toBe(true);
  expect(await assistant.open()).toBe(true);
  expect(root.settings.consentAt).toEqual(expect.any(Date));
  expect(ai.calls).toEqual([]);
});

test('Describe asks for consent first', async () => {
  const {ai, root} = await withoutConsent();
  root.describing.setSentence('A plan');
  const [dialog] = await Promise.all([
    answer(root, 'Decline'),
    root.describing.generate(),
  ]);
  expect(dialog.choices.map(({label}) => label)).toEqual(['Agree', 'Decline']);
  expect(ai.calls).toEqual([]);
});

test('consent comes before the connection, and that before the allowance', async () => {
  const {ai, assistant, device, root, run} = await startAssistant();
  for (let count = 0; count < 10; count++) {
    root.allowance.charge(new Date());
  }
  device.user.goesOnline(false);
  await run('brief');
  expect(assistant.obstacle).toBe('offline');
  device.user.goesOnline(true);
  expect(assistant.obstacle).toBe('used_up');
  device.user.goesOnline(false);
  root.gate.revokeConsent();
  expect(root.gate.obstacle).toBe('consent');
  expect(ai.calls).toEqual([]);
});

test('revoking consent cancels what is pending', async () => {
  const {ai, begin, root} = await startAssistant();
  const release = ai.delay();
  const {request} = await begin('brief');
  root.gate.revokeConsent();
  release();
  await settle();
  expect(ai.calls[0].signal.aborted).toBe(true);
  expect(request).toMatchObject({status: 'cancelled', responseJson: null});
});

test('with no endpoint the panel says so, and asks for no consent', async () => {
  const {assistant, root} = await startAssistant({ai: undefined});
  root.gate.revokeConsent();
  expect(await assistant.open()).toBe(true);
  expect(assistant.obstacle).toBe('not_set_up');
});

test('an on-device answer needs no consent, connection or allowance', async () => {
  const calls = {
    hasAssistant: () => true,
    askAssistant: () => ({answer: 'No passage matches.', citations: []}),
  };
  const {ai, assistant, device, root, run} = await startAssistant({calls});
  root.gate.revokeConsent();
  device.user.goesOnline(false);
  answer(root, 'Use on-device only');
  await assistant.open();
  const {request} = await run('ask', 'Pets?');
  expect(request).toMatchObject({status: 'done', usedCloud: false});
  expect(root.settings.aiConsent).toBe(false);
  expect(root.allowance.remaining).toBe(10);
  expect(ai.calls).toEqual([]);

  answer(root, 'Decline');
  await assistant.switchToCloud();
  expect(assistant.is_on_device).toBe(true);
});
