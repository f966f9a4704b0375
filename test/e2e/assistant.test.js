import fs from 'node:fs';
import {completion} from '../support/ai_server';
import {bodyOf, docx, p, r} from '../support/docx';
import {withAiServer} from './support/with_ai_server';

const server = withAiServer();

async function openPanel(body, tab) {
  const phone = await server.startApp();
  await phone.open(await docx(body));
  await phone.tap('AI assistant');
  await phone.tap('Agree');
  await phone.tap(tab, 'tab');
  return phone;
}

const panelCloses = phone =>
  phone.control('Brief', 'tab').waitFor({state: 'detached'});

const suggestion = (phone, name) => phone.page.getByRole('checkbox', {name});

test('acceptance check 5: consent gate', async () => {
  const phone = await server.startApp();
  await phone.open(await docx(p('You must pay.')), 'Private.docx');
  await phone.tap('AI assistant');
  await phone.sees('cloud AI service');
  await phone.tap('Decline');
  await panelCloses(phone);
  await phone.tap('AI assistant');
  await phone.tap('Agree');
  await phone.sees('10 remaining');
  expect(server.requests).toEqual([]);

  await phone.tap('Get brief');
  await phone.sees('It is a lease.');
  const [{url, body}] = server.requests;
  expect([url, body.model]).toEqual(['/v1/chat/completions', 'small']);
  expect(JSON.stringify(body)).not.toContain('Private');
});

test('acceptance check 6: Ask citations', async () => {
  const body = p('A long clause. '.repeat(20)).repeat(19) + p('No pets.');
  const phone = await openPanel(body, 'Ask');
  const citations = [
    {paragraphId: 'p20', quote: 'No pets.'},
    {paragraphId: 'p99', quote: 'Made up'},
  ];
  server.replies.push(completion({answer: '<b>No.</b>', citations}));
  await phone.control('Question', 'textbox').fill('May I keep a cat?');
  await phone.tap('Send question');
  await phone.sees('Cloud used');
  expect(await phone.control('Made up').isDisabled()).toBe(true);
  await phone.tap('No pets.');
  await panelCloses(phone);

  const cited = await phone.document
    .locator('[aria-current]')
    .evaluate(element => {
      const {top, bottom} = element.getBoundingClientRect();
      const {backgroundColor} = getComputedStyle(element);
      return [
        element.textContent,
        top >= 0 && bottom <= innerHeight,
        backgroundColor,
      ];
    });
  expect(cited).toEqual(['No pets.', true, expect.not.stringMatching(/, 0\)/)]);
  await phone.tap('AI assistant');
  await phone.sees('<b>No.</b>');
});

test('acceptance check 7: selective Rewrite', async () => {
  const clause = (who, verb) => p(r(who, '<w:b/>') + r(` ${verb} sign.`));
  const body = ['You', 'We', 'They'].map(who => clause(who, 'must')).join('');
  const phone = await openPanel(body, 'Rewrite');
  await phone.tap('Suggest rewrites');
  await suggestion(phone, 'You shall').click();
  await suggestion(phone, 'They shall').click();
  await phone.tap('Apply selected');
  await panelCloses(phone);
  expect(await bodyOf(await phone.save())).toBe(
    clause('You', 'shall') + clause('We', 'must') + clause('They', 'shall'),
  );
  await phone.tap('Undo');
  expect(await bodyOf(await phone.save())).toBe(body);
});

test('acceptance check 8: Fix checklist', async () => {
  const phone = await openPanel(p('You recieve keys.'), 'Fix');
  await phone.tap('Check text');
  expect(await suggestion(phone, 'recieve').isChecked()).toBe(false);
  expect(await phone.control('Apply selected').isDisabled()).toBe(true);
  await phone.tap('Close');
  await panelCloses(phone);
  expect(await phone.paragraphs()).toEqual(['You recieve keys.']);
});

test('acceptance check 9: allowance and ad bonus', async () => {
  const phone = await openPanel(p('You must pay.'), 'Brief');
  for (let left = 9; left >= 0; left--) {
    await phone.tap('Get brief');
    await phone.sees(new RegExp(`^${left} remaining`));
  }
  await phone.tap('Get brief');
  await phone.sees('No requests left today');
  await phone.tap('Watch ad for +5');
  await phone.sees(/^5 remaining/);
  expect(server.requests).toHaveLength(10);
});

test('a request can be cancelled or retried, and only its answer is charged', async () => {
  const phone = await openPanel(p('You must pay.'), 'Brief');
  server.replies.push('hang', {status: 500});
  const {closed} = await server.hears(() => phone.tap('Get brief'));
  await phone.tap('Cancel');
  await closed;
  await phone.tap('Retry');
  await phone.sees('had a problem');
  await phone.tap('Retry');
  await phone.sees('Cloud used');
  expect(await phone.sees('remaining')).toBe('9 remaining today');
});

test('offline, an action needs internet and a report waits for it', async () => {
  const phone = await openPanel(p('You must pay.'), 'Brief');
  const brief = await server.hears(() => phone.tap('Get brief'));
  await phone.sees('Cloud used');
  await phone.page.context().setOffline(true);
  await phone.tap('Report');
  await phone.tap('Get brief');
  await phone.sees('Needs internet');
  const report = await server.hears(() =>
    phone.page.context().setOffline(false),
  );
  expect(server.requests).toHaveLength(2);
  expect(report.url).toBe('/reports');
  expect(report.body).toEqual({
    id: expect.any(String),
    aiRequestId: brief.headers['x-request-id'],
    reason: 'other',
    createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
    sent: true,
  });
});

test('Describe opens a draft with real headings, lists and tables, and no ad over it', async () => {
  const phone = await server.startApp();
  const ad = phone.page.getByLabel('Advertisement');
  await ad.waitFor();
  await phone.tap('Describe');
  await phone.control('Describe the document', 'textbox').fill('A bakery plan');
  await phone.tap('Generate');
  await phone.tap('Agree');
  await phone.sees('Cloud used');
  expect(await ad.count()).toBe(0);
  phone.willName('Plan.docx');
  expect(await bodyOf(await phone.save())).toMatch(
    /Heading1.*<w:numPr>.*<w:tbl>/,
  );
});

test('a .doc can be briefed, and Fix offers to convert it', async () => {
  const phone = await server.startApp();
  await phone.open(fs.readFileSync('test/fixtures/letter.doc'), 'Letter.doc');
  await phone.tap('AI assistant');
  await phone.tap('Agree');
  await phone.tap('Get brief');
  await phone.sees('Cloud used');
  await phone.tap('Fix', 'tab');
  phone.willName('Letter.docx');
  const {name} = await phone.download(() => phone.tap('Convert'));
  expect(name).toBe('Letter.docx');
});
