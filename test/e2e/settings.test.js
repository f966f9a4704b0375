import {version} from '../../package.json';
import {docx, p} from '../support/docx';
import {startApp} from './support/start_app';

test('Settings revokes consent, lists reports, clears recents and keeps the page size', async () => {
  const phone = await startApp();
  await phone.open(await docx(p('You must pay Rs 500 by 5 May 2027.')));
  for (const name of [
    'AI assistant',
    'Agree',
    'Get brief',
    'Report',
    'Close',
    'Back',
    'Settings',
  ]) {
    await phone.tap(name);
  }
  await phone.sees('9 remaining today');
  await phone.sees(`Version ${version}`);
  await phone.tap('Letter', 'radio');
  for (const name of [
    'Revoke consent',
    'Clear recents',
    'Clear',
    'Report history',
  ]) {
    await phone.tap(name);
  }
  await phone.sees('· Sent');

  await phone.page.reload();
  await phone.sees('No documents yet');
  await phone.tap('Settings');
  await phone.sees('Not given');
  expect(await phone.control('Letter', 'radio').isChecked()).toBe(true);
  await phone.tap('Open-source licences');
  await phone.page.getByRole('button', {name: '· MIT'}).first().click();
  await phone.sees('Permission is hereby granted');
});
