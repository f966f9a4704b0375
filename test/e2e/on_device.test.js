import {bodyOf, docx, p} from '../support/docx';
import {startApp} from './support/start_app';

const lease = verb =>
  p('The tenancy commences on 1 April 2025.') +
  p('The monthly rent is Rs. 25,000.') +
  p(`The tenant will ${verb} two keys.`);

test('Brief, Ask and Fix work with no consent and no network', async () => {
  const phone = await startApp();
  await phone.page.context().setOffline(true);
  const requests = [];
  phone.page.on('request', request => requests.push(request.url()));
  await phone.open(await docx(lease('recieve')));
  await phone.tap('AI assistant');
  await phone.tap('Use on-device only');

  await phone.tap('Get brief');
  expect(await phone.sees('Rs. 25,000 —')).toContain('monthly rent');
  expect(await phone.sees('1 April 2025 —')).toContain('tenancy');
  await phone.sees(/^On device$/);

  await phone.tap('Ask', 'tab');
  await phone.control('Question', 'textbox').fill('When does it start?');
  await phone.tap('Send question');
  expect(await phone.sees('The closest passage')).toContain('1 April 2025');

  await phone.tap('Fix', 'tab');
  await phone.tap('Check text');
  await phone.tap(/recieve → receive/, 'checkbox');
  await phone.tap('Apply selected');
  await phone.document.getByText('receive').waitFor();
  expect(await bodyOf(await phone.save())).toBe(lease('receive'));
  expect(requests.filter(url => url.startsWith('http'))).toEqual([]);
});
