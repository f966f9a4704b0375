import fs from 'node:fs';
import {partsOf} from '../support/docx';
import {startApp} from './support/start_app';

async function startForm(title) {
  const phone = await startApp();
  await phone.tap('Templates');
  await phone.tap(title);
  return phone;
}

async function fill(phone, texts) {
  for (const [name, text] of Object.entries(texts)) {
    await phone.control(name, 'textbox').fill(text);
  }
}

const textIn = async (phone, group) =>
  (await phone.control(group, 'group').innerText()).replace(/\s+/g, ' ');

test('acceptance check 11: quantity 2 at 100 with 18% GST totals 236', async () => {
  const phone = await startForm('GST invoice');
  await fill(phone, {Quantity: '2', Rate: '100'});
  await phone.tap('5%', 'radio');
  expect(await textIn(phone, 'Totals')).toContain('Total ₹210.00');
  await phone.tap('18%', 'radio');
  const totals =
    'Taxable value ₹200.00 CGST 9% ₹18.00 SGST 9% ₹18.00 Total tax ₹36.00 Total ₹236.00';
  expect(await textIn(phone, 'Line 1')).toContain('Line total ₹200.00');
  expect(await textIn(phone, 'Totals')).toBe(totals);

  await phone.tap('Create');
  await phone.sees('Seller name is required.');
  const seller = phone.control('Seller name', 'textbox');
  await phone.keyboard.type('Shop');
  expect(await seller.inputValue()).toBe('Shop');
  expect((await seller.boundingBox()).y).toBeGreaterThan(0);

  await fill(phone, {'Buyer name': 'Cafe', Description: 'Chair <b> {{x}}'});
  await phone.tap('Create');
  await phone.opened();
  await phone.sees('Invoice INV-001 - Cafe');
  expect((await phone.paragraphs()).join(' ')).toContain(
    `Chair <b> {{x}} GST 18% 2 100.00 200.00 ${totals}`,
  );
});

test('a biodata outlasts going back and a restart, and is saved with its photo', async () => {
  const phone = await startForm('Marriage biodata');
  const givePhoto = bytes =>
    phone.giveFile(() => phone.tap('Add photo'), 'me.png', bytes, 'image/png');
  await fill(phone, {'Full name': 'Me', 'Date of birth': '4/8/98'});
  await phone.sees('Tuesday, 4 August 1998');
  await givePhoto('not a picture');
  await phone.sees('This picture can’t be read');
  await givePhoto(fs.readFileSync('scripts/templates/portrait.png'));
  await phone.control('Remove photo').waitFor();

  await phone.tap('Back');
  await phone.page.reload();
  await phone.tap('Templates');
  await phone.tap('Marriage biodata');
  await phone.control('Remove photo').waitFor();
  await phone.tap('Create');
  await phone.opened();
  const parts = await partsOf(await phone.saveAs('Me.docx'));
  expect(parts['word/document.xml']).toContain('4 August 1998');
  expect(Object.keys(parts)).toContain('word/media/image1.png');
});
