import {docx, p, r} from '../support/docx';
import {withAiServer} from './support/with_ai_server';

const server = withAiServer();

async function tapAll(phone, names) {
  for (const name of names) {
    await phone.tap(name);
  }
}

test('on a tour of the whole app, nothing leaves before an AI action is tapped', async () => {
  const sent = [];
  const phone = await server.startApp(page =>
    page.context().on('request', request => {
      const url = request.url();
      const isOwnFile =
        url.startsWith(process.env.DECKLE_PREVIEW_URL) &&
        request.method() === 'GET';
      if (url.startsWith('http') && !isOwnFile) {
        sent.push(url);
      }
    }),
  );
  await tapAll(phone, [
    'Templates',
    'GST invoice',
    'Back',
    'Back',
    'Scan',
    'Back',
  ]);
  await tapAll(phone, ['Describe', 'Back', 'Settings', 'Privacy']);
  await phone.sees('ML Kit sends Google');
  await tapAll(phone, ['Back', 'Back']);

  await phone.open(`# Notes\n\n![Chart](${server.url}/chart.png)`, 'Notes.md');
  await phone.tap('Preview');
  await phone.sees('Chart');
  await phone.tap('Back');

  const related = [['site', 'hyperlink', `${server.url}/site`]];
  await phone.open(
    await docx(p(`<w:hyperlink r:id="site">${r('Terms')}</w:hyperlink>`), {
      related,
    }),
  );
  await phone.typeAfter('Terms', ' apply');
  await phone.save();
  await phone.download(() => phone.choose('Share'));
  await tapAll(phone, ['AI assistant', 'Agree']);
  for (const tab of ['Ask', 'Rewrite', 'Fix', 'Brief']) {
    await phone.tap(tab, 'tab');
  }
  expect(sent).toEqual([]);

  await phone.tap('Get brief');
  await phone.sees('Cloud used');
  expect(sent).toEqual([`${server.url}/v1/chat/completions`]);
});
