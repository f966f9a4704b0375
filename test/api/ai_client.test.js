import {clientsFor} from '../../src/api';
import AiClient from '../../src/api/AiClient';
import {http} from '../../src/api/http';
import {completion, startAiServer} from '../support/ai_server';

const TEXT = '[p1] You must pay.';
const ANSWER = {answer: 'Yes {really}.', citations: []};
const JSON_TEXT = JSON.stringify(ANSWER);

let server;
let ai;

beforeAll(async () => {
  server = await startAiServer();
  ai = new AiClient({url: `${server.url}/v1`, model: 'small'});
});
beforeEach(() => server.reset());
afterAll(() => server.stop());

function askWith(reply, text = TEXT) {
  server.replies.push(reply);
  return ai.ask(text, 'Must I?');
}

test('a call is a chat completion with the request’s id, and no key or token limit', async () => {
  await ai.brief(TEXT, {requestId: 'r1'});
  const [{url, headers, body}] = server.requests;
  expect(url).toBe('/v1/chat/completions');
  expect(headers['x-request-id']).toBe('r1');
  expect(headers.authorization).toBeUndefined();
  expect(body).toEqual({
    model: 'small',
    stream: false,
    messages: [
      {role: 'system', content: expect.any(String)},
      {role: 'user', content: TEXT},
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {name: 'brief', strict: true, schema: expect.anything()},
    },
  });
});

const partsOf = schema => [
  schema,
  ...[schema.items ?? Object.values(schema.properties ?? {})]
    .flat()
    .flatMap(partsOf),
];

test.each([
  ['brief'],
  ['ask', 'Why?'],
  ['rewrite', 'formal'],
  ['fix'],
  ['describe'],
])(
  'the schema of %s is strict, and its prompt names every key',
  async (name, ...rest) => {
    await ai[name](TEXT, ...rest);
    const {messages, response_format: format} = server.requests[0].body;
    const parts = partsOf(format.json_schema.schema);
    expect([
      'type',
      'properties',
      'items',
      'required',
      'additionalProperties',
    ]).toEqual(expect.arrayContaining(parts.flatMap(Object.keys)));
    for (const part of parts.filter(({type}) => type === 'object')) {
      const keys = Object.keys(part.properties);
      expect(part).toMatchObject({required: keys, additionalProperties: false});
      keys.forEach(key => expect(messages[0].content).toContain(`"${key}"`));
    }
  },
);

test('a follow-up question comes after the conversation so far', async () => {
  await ai.ask(TEXT, 'When?', {history: [{question: 'Who?', answer: 'You.'}]});
  expect(server.requests[0].body.messages[1].content).toMatch(
    /must pay.*Who\?.*You\..*When\?$/s,
  );
});

test.each([
  ['in a code fence', `\`\`\`json\n${JSON_TEXT}\n\`\`\``],
  ['after a think block', `<think>{"answer": "No"}</think>\n${JSON_TEXT}`],
  ['after both', `Hm, {no}.</think>Here:\n\`\`\`\n${JSON_TEXT}\n\`\`\``],
])('JSON %s is read', async (_, content) => {
  expect(await askWith(completion(content))).toEqual(ANSWER);
});

test('an id that comes in brackets, or not at all, does not cost the answer', async () => {
  const citations = [
    {paragraphId: '[p1]', quote: 'a'},
    {paragraphId: null, quote: 'b'},
    {quote: 'c'},
  ];
  const answer = await askWith(completion({...ANSWER, citations}));
  expect(answer.citations.map(({paragraphId}) => paragraphId)).toEqual([
    'p1',
    '',
    '',
  ]);
});

const errorReply = (status, code, message) => ({
  status,
  body: {error: {message, type: 'error', code}},
});

test.each([
  [
    'a 200 that ran out of length',
    completion(ANSWER, {end: 'length'}),
    'cut-off',
  ],
  [
    'a 200 that was filtered',
    completion(ANSWER, {end: 'content_filter'}),
    'refused',
  ],
  ['a refusal', completion(null, {refusal: 'No.'}), 'refused'],
  ['null content', completion(null), 'unreadable'],
  ['cut-off JSON', completion(JSON_TEXT.slice(0, -2)), 'unreadable'],
  ['JSON of another shape', completion({answer: 7}), 'unreadable'],
  ['a blank answer', completion({...ANSWER, answer: ' '}), 'unreadable'],
  ['a Wi-Fi sign-in page', {body: '<html>'}, 'unreadable'],
  [
    'an error with a number for its code',
    errorReply(500, 500, 'Oops'),
    'failed',
  ],
  [
    'an error with a word for its code',
    errorReply(401, 'bad_key', 'No'),
    'denied',
  ],
  [
    'a 400 for a long prompt',
    errorReply(400, 400, 'exceeds the context size'),
    'too-long',
  ],
])('%s is a failure', async (_, reply, code) => {
  await expect(askWith(reply)).rejects.toMatchObject({code});
});

test.each([
  [429, () => '20', '20 seconds'],
  [503, () => new Date(Date.now() + 7200000).toUTCString(), '2 hours'],
  [429, () => 'soon', 'a moment'],
])('a %i says when to try again', async (status, retryAfter, wait) => {
  await expect(
    askWith({status, headers: {'Retry-After': retryAfter()}}),
  ).rejects.toThrow(`Try again in ${wait}.`);
});

test('an answer to a prompt whose start the server dropped is a failure', async () => {
  const long = `[p1] ${'word '.repeat(10000)}`;
  const counting = tokens =>
    completion(ANSWER, {usage: {prompt_tokens: tokens}});
  await expect(askWith(counting(4096), long)).rejects.toMatchObject({
    code: 'too-long',
  });
  expect(await askWith(counting(10200), long)).toEqual(ANSWER);
});

test('a call that runs out of time fails', async () => {
  expect(http.defaults.timeout).toBe(30000);
  const silent = await startAiServer();
  silent.replies.push('hang');
  const hasty = new AiClient({url: silent.url, timeout: 50});
  await expect(hasty.brief(TEXT)).rejects.toMatchObject({code: 'timeout'});
  silent.stop();
});

test('cancelling closes the connection', async () => {
  const controller = new AbortController();
  server.replies.push('hang');
  let call;
  const {closed} = await server.hears(() => {
    call = ai.brief(TEXT, {signal: controller.signal});
  });
  controller.abort();
  await expect(call).rejects.toThrow();
  await closed;
});

test('there is a client only for an endpoint that is set', () => {
  expect(clientsFor({})).toEqual({});
  expect(Object.keys(clientsFor({reportUrl: server.url}))).toEqual([
    'reporter',
  ]);
});
