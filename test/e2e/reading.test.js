import {bodyOf, docx, p, r} from '../support/docx';
import {numberedLines, styled} from '../support/samples';
import {startApp} from './support/start_app';

const waitUntilOnScreen = (phone, text) =>
  phone.page.frames()[1].waitForFunction(wanted => {
    const {top = -1} =
      [...document.querySelectorAll('p')]
        .find(line => line.textContent === wanted)
        ?.getBoundingClientRect() ?? {};
    return top >= 0 && top < innerHeight;
  }, text);

test('Find steps through matches, and Replace all is one undo step', async () => {
  const body =
    p('The lessee') +
    numberedLines(400) +
    p(r('A ') + r('Les', '<w:b/>') + r('see'));
  const phone = await startApp();
  await phone.open(await docx(body));
  await phone.choose('Find and replace');
  await phone.control('Find', 'textbox').fill('lessee');
  await phone.sees('1 of 2');
  await phone.tap('Next match');
  await waitUntilOnScreen(phone, 'A Lessee');
  await phone.control('Replace with', 'textbox').fill('tenant');
  await phone.tap('Replace all');
  await phone.sees('No matches');
  expect(await bodyOf(await phone.save())).toBe(
    p('The tenant') + numberedLines(400) + p(r('A ') + r('tenant', '<w:b/>')),
  );
  await phone.tap('Undo');
  await phone.sees('of 2');
  expect(await bodyOf(await phone.save())).toBe(body);
});

test('the outline jumps to a heading, and the document reopens there at the same zoom', async () => {
  const phone = await startApp();
  await phone.open(
    await docx(
      numberedLines(500) +
        p('Schedule', styled('Heading1')) +
        numberedLines(100),
    ),
    'Lease.docx',
  );
  await phone.choose('Word count');
  await phone.sees('1,201 words');
  await phone.tap('Close');
  await phone.choose('Zoom');
  await phone.tap('150%', 'radio');
  await phone.tap('Close');
  await phone.choose('Outline');
  await phone.tap('Schedule');
  await waitUntilOnScreen(phone, 'Schedule');
  await phone.tap('Back');
  await phone.page.getByRole('button', {name: /^Lease/}).click();
  await phone.opened();
  await waitUntilOnScreen(phone, 'Schedule');
  expect(
    await phone.document.evaluate(root =>
      getComputedStyle(root).getPropertyValue('--zoom'),
    ),
  ).toBe('1.5');
});

test('notes, comments with their replies, and headers can be read', async () => {
  const comment = (id, author, text) =>
    `<w:comment w:id="${id}" w:author="${author}"><w:p w14:paraId="0${id}">${r(text)}</w:p></w:comment>`;
  const phone = await startApp();
  await phone.open(
    await docx(
      p(
        r('Rent') +
          '<w:r><w:footnoteReference w:id="2"/></w:r>' +
          r(' is due') +
          '<w:r><w:commentReference w:id="1"/></w:r>',
      ) +
        '<w:sectPr><w:headerReference w:type="default" r:id="header"/></w:sectPr>',
      {
        header: p('Confidential'),
        footnotes: `<w:footnote w:id="2">${p('Paid monthly')}</w:footnote>`,
        comments:
          comment(1, 'Landlord', 'When?') +
          comment(2, 'Tenant', 'On the first') +
          comment(3, 'Agent', 'Unrelated'),
        commentsExtended:
          '<w15:commentEx w15:paraId="02" w15:paraIdParent="01"/>',
      },
    ),
  );
  await phone.document.locator('[data-kind=footnote]').tap();
  await phone.sees('Paid monthly');
  await phone.tap('Close');
  await phone.document.locator('[data-kind=comment]').tap();
  await phone.sees('When?');
  expect(await phone.page.getByRole('dialog').innerText()).toBe(
    'Comment\nLandlord\nWhen?\nTenant\nOn the first',
  );
  await phone.tap('Close');
  await phone.choose('Headers and footers');
  await phone.sees('Confidential');
});

test('Review changes lists each edit, and reverts one alone', async () => {
  const phone = await startApp();
  await phone.open(await docx(p('One') + p('Two')));
  await phone.typeAfter('One', ' more');
  await phone.typeAfter('Two', ' less');
  await phone.choose('Review changes');
  await phone.sees('2 changes');
  await phone.control('Revert').first().click();
  await phone.sees('1 change');
  await phone.tap('Show');
  expect(await bodyOf(await phone.save())).toBe(p('One') + p('Two less'));
});
