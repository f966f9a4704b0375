import {startAssistant} from '../support/assistant';
import {docx, p} from '../support/docx';
import {memoryDevice} from '../support/memory_device';
import {answer, settle, startStore} from '../support/store';

const clauses = count =>
  p(`You must pay.${' And more.'.repeat(9)}`).repeat(count);

test('a follow-up question takes the answered ones along', async () => {
  const {ai, run} = await startAssistant();
  await run('ask', 'Who pays?');
  ai.fail();
  await run('ask', 'Why?');
  ai.recover();
  await run('ask', 'When?');
  expect(ai.calls[2].history).toEqual([
    {question: 'Who pays?', answer: 'See the end.'},
  ]);
});

test('Retry asks a failed question again, and keeps what was typed since', async () => {
  const {ai, assistant, run} = await startAssistant();
  ai.fail();
  const failed = await run('ask', 'Who pays?');
  ai.recover();
  assistant.update({question: 'And'});
  await assistant.run(failed);
  await settle();
  expect(
    assistant.shown.map(({question, request}) => [question, request.status]),
  ).toEqual([['Who pays?', 'done']]);
  expect(assistant.question).toBe('And');
});

test('a question that the gate stops stays in its field', async () => {
  const {assistant, device, run} = await startAssistant();
  device.user.goesOnline(false);
  await run('ask', 'Who pays?');
  expect(assistant.question).toBe('Who pays?');
});

test('a long rewrite goes in batches, with progress, for one charge', async () => {
  const {ai, root, run} = await startAssistant({body: clauses(100)});
  const {request, suggestions, accepted} = await run('rewrite');
  expect(ai.calls.map(({requestId}) => requestId)).toEqual(
    Array(3).fill(request.id),
  );
  expect(request.progress).toEqual({done: 2, total: 3});
  expect([suggestions.length, accepted.length]).toEqual([100, 0]);
  expect(root.allowance.used).toBe(1);
});

test('a rewrite that is blank, no change or of a paragraph that was not sent is left out', async () => {
  const {ai, run} = await startAssistant({
    body: p('One') + p('Two') + p('  Three '),
  });
  const replacements = {
    p1: '',
    p2: 'Two',
    p3: '[p3] Costs $& more',
    p9: 'Nine',
  };
  ai.answers.rewrite = () => ({
    suggestions: Object.entries(replacements).map(
      ([paragraphId, replacement]) => ({paragraphId, replacement}),
    ),
  });
  const {suggestions} = await run('rewrite');
  expect(suggestions.map(({replacement}) => replacement)).toEqual([
    '  Costs $& more ',
  ]);
});

test('a suggestion whose text has changed is disabled until the change is undone', async () => {
  const {assistant, root, run, session} = await startAssistant();
  const exchange = await run('rewrite');
  exchange.acceptAll(true);
  session.view.dispatch(session.view.state.tr.insertText('Oh! ', 2));
  await assistant.open();
  expect(exchange.accepted.map(({paragraphId}) => paragraphId)).toEqual(['p2']);
  await root.page.call('runCommand', 'undo');
  await assistant.open();
  expect(exchange.usable).toHaveLength(2);
});

test('an empty document is not sent or charged for', async () => {
  const {ai, root, run} = await startAssistant({body: p(' ')});
  expect((await run('brief')).request.error).toMatch(/no text/);
  expect([ai.calls.length, root.allowance.used]).toEqual([0, 0]);
});

test('another document starts with an empty panel, and nothing still running', async () => {
  const {ai, assistant, begin, device, root} = await startAssistant();
  ai.delay();
  const {request} = await begin('brief');
  await root.opening.openFile(
    device.user.has('Other.docx', await docx(p('Other'))),
  );
  expect(request.status).toBe('cancelled');
  expect(assistant.exchanges).toEqual([]);
});

test('the stored requests stay few and small, and go with the recents', async () => {
  const {ai, device, root, run} = await startAssistant();
  ai.answers.ask = () => ({answer: 'Long. '.repeat(10000), citations: []});
  for (let count = 0; count < 9; count++) {
    await run('ask', 'Why?');
  }
  expect(device.disk.records.get('AiRequest').length).toBeLessThan(250000);
  ai.fail();
  for (let count = 0; count < 60; count++) {
    await run('brief');
  }
  expect(root.aiRequests.records).toHaveLength(50);
  answer(root, 'Clear');
  await root.settings.clearRecents();
  expect([
    root.aiRequests.records.length,
    root.recents.documents.length,
  ]).toEqual([0, 0]);
});

test('a request that the app’s end cut short is cancelled, and free', async () => {
  const {ai, begin, device} = await startAssistant();
  ai.delay();
  await begin('brief');
  const {root} = await startStore({device: memoryDevice({disk: device.disk})});
  expect([root.aiRequests.records[0].status, root.allowance.used]).toEqual([
    'cancelled',
    0,
  ]);
});

test('a draft opens unsaved under a safe name, with a badge that ends with it', async () => {
  const {ai, root} = await startAssistant();
  ai.answers.describe = () => ({title: '../Plan: A', markdown: '# Plan'});
  root.describing.setSentence('A plan');
  await root.describing.generate();
  expect(root.editor.document.name).toBe('_Plan_ A.docx');
  expect(root.editor.is_dirty).toBe(true);
  expect(root.banner.current.title).toBe('Cloud used');
  await root.editor.close();
  expect(root.banner.current).toBeNull();
});

test('only the first 60,000 characters are sent, and the answer says so', async () => {
  const {ai, run} = await startAssistant({body: clauses(700)});
  const exchange = await run('ask', 'Who pays?');
  expect(ai.calls[0].text.replace(/\n?\[\w+\] /g, '')).toHaveLength(60000);
  expect(exchange.answer.isPartial).toBe(true);
});

test('a citation leaves the Markdown preview, to show its line', async () => {
  const showParagraph = jest.fn();
  const {assistant, root, run} = await startAssistant({
    file: ['Notes.md', '# Notes\nNo pets.'],
    calls: {showParagraph},
  });
  await root.markdownPreview.show();
  assistant.showSource((await run('ask', 'Pets?')).citations[0]);
  await settle();
  expect(root.markdownPreview.is_shown).toBe(false);
  expect(showParagraph).toHaveBeenCalledWith('p2');
});
