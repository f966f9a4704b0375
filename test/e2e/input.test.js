import {
  bodyOf,
  bookmark,
  docx,
  field,
  p,
  partsOf,
  r,
  sdt,
  tbl,
  tc,
  tr,
} from '../support/docx';
import {editFile} from '../support/editing';
import {numberedLines} from '../support/samples';
import {settled} from './support/geometry';
import {startApp} from './support/start_app';

const PAGE = field('PAGE', '4');

async function openBody(body) {
  const phone = await startApp();
  await phone.open(await docx(body));
  return phone;
}

/** Types a word as Gboard does: letter by letter in a composition, and then commits it. */
async function compose({page}, word, committed = word) {
  const keyboard = await page.context().newCDPSession(page);
  for (let length = 1; length <= word.length; length++) {
    await keyboard.send('Input.imeSetComposition', {
      text: word.slice(0, length),
      selectionStart: length,
      selectionEnd: length,
    });
  }
  await keyboard.send('Input.insertText', {text: committed});
}

const paste = (phone, data) =>
  phone.document.evaluate((root, entries) => {
    const clipboardData = new DataTransfer();
    Object.entries(entries).forEach(entry => clipboardData.setData(...entry));
    root.dispatchEvent(
      new ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  }, data);

test('composed words keep their formatting, and leave a chip beside them alone', async () => {
  const phone = await openBody(
    p('Say ') + p(PAGE + r(' end')) + p(r('Fix ') + bookmark('')),
  );
  await phone.select('Say ', 'end');
  await phone.tap('Bold');
  await phone.page.getByRole('button', {name: 'Bold', pressed: true}).waitFor();
  await compose(phone, 'नमस्ते');
  await phone.keyboard.insertText(' ');
  await phone.select(' end', 'start');
  await compose(phone, 'th');
  await phone.select('Fix ', 'end');
  await compose(phone, 'teh', 'the');
  expect(await bodyOf(await phone.save())).toBe(
    p(r('Say ') + r('नमस्ते ', '<w:b/><w:bCs/>')) +
      p(PAGE + r('th end')) +
      p(r('Fix the') + bookmark('')),
  );
});

test('a composed word replaces a placeholder, wherever in it the caret was put', async () => {
  const rest = p('A paragraph that is longer than the placeholder');
  const phone = await openBody(
    sdt(p('Your name'), '<w:showingPlcHdr/>') + rest,
  );
  await phone.select('Your', 'end');
  await compose(phone, 'word');
  expect(await bodyOf(await phone.save())).toBe(sdt(p('word')) + rest);
});

test('the caret sits on either side of a chip alone in a cell, and Backspace keeps both chip and focus', async () => {
  const phone = await openBody(
    tbl([tr([tc(p(PAGE))])], {columns: 1, width: 4000}) + p(),
  );
  await phone.document.locator('td').click();
  await phone.keyboard.type('>');
  await phone.keyboard.press('ArrowLeft');
  await phone.keyboard.press('Backspace');
  await phone.keyboard.type('<');
  expect(await phone.paragraphs()).toEqual(['<4>', '']);
});

test('a bookmark is never in the caret’s way', async () => {
  const phone = await openBody(p(r('ab') + bookmark('') + r('cd')));
  await phone.select('cd', 'end');
  for (const key of [
    'ArrowLeft',
    'ArrowLeft',
    'ArrowLeft',
    'x',
    'End',
    'Backspace',
    'Backspace',
    'Backspace',
  ]) {
    await phone.keyboard.press(key);
  }
  expect(await bodyOf(await phone.save())).toBe(p(r('ax') + bookmark('')));
});

test('the browser’s own deleting takes a whole word across a bookmark, and no hidden text', async () => {
  const hidden = r('unseen', '<w:vanish/>');
  const phone = await openBody(
    p(r('ab') + hidden + r('cd')) + p(r('one tw') + bookmark('') + r('o.')),
  );
  await phone.select('cd', 'start');
  await phone.keyboard.press('Backspace');
  await phone.select('.', 'start');
  await phone.keyboard.press(
    process.platform === 'darwin' ? 'Alt+Backspace' : 'Control+Backspace',
  );
  expect(await bodyOf(await phone.save())).toBe(
    p(r('a') + hidden + r('cd')) + p(r('one ') + bookmark('') + r('.')),
  );
});

test('Enter that arrives as beforeinput alone acts as the key, and the caret stays above the keyboard', async () => {
  const phone = await openBody(numberedLines(80));
  await phone.select('Line 34.', 'end');
  await phone.document.evaluate(root =>
    root.dispatchEvent(
      new InputEvent('beforeinput', {
        inputType: 'insertParagraph',
        bubbles: true,
        cancelable: true,
      }),
    ),
  );
  await phone.keyboard.type('New');
  await phone.page.setViewportSize({width: 390, height: 480});
  await phone.document.evaluate(settled);
  const line = await phone.document
    .getByText('New', {exact: true})
    .boundingBox();
  expect(line.y + line.height).toBeLessThan(
    (await phone.page.getByRole('toolbar').boundingBox()).y,
  );
});

test('paste from the web and from Word keeps basic formatting and loads nothing', async () => {
  const phone = await openBody(p());
  const requests = [];
  phone.page.on(
    'request',
    request => request.url().includes('pixel') && requests.push(request.url()),
  );
  await phone.document.click();
  await paste(phone, {
    'text/html': `<h2>Plan</h2><p>A <b>bold</b> <a href="javascript:alert(1)">trap</a><img src="/pixel.png"><script>1</script></p>
      <p style="mso-list:l0 level1 lfo1"><span style="mso-list:Ignore">1.&nbsp;</span>First</p><ul><li>Dot\u0007</li></ul>`,
  });
  const {file, paragraphs, texts} = await editFile(await phone.save());
  expect(texts).toEqual(['Plan', 'A bold trap', 'First', 'Dot']);
  expect(
    paragraphs.map(
      ({attrs}) =>
        file.styles.listItem(attrs)?.kind ??
        file.styles.headingLevel(attrs.props),
    ),
  ).toEqual([2, 0, 'decimal', 'bullet']);
  expect(file.source).toContain(r('bold', '<w:b/><w:bCs/>') + r(' trap'));
  expect(requests).toEqual([]);
});

test('paste keeps a last space, and each cell in its column beside a merged one', async () => {
  const phone = await openBody(p('end'));
  await phone.select('end', 'start');
  await paste(phone, {
    'text/html':
      '<table><tr><td rowspan="2">A</td><td>B</td></tr><tr><td>C</td></tr></table>The<span>&nbsp;</span>',
  });
  expect(await phone.paragraphs()).toEqual(['A', 'B', '', 'C', 'The end']);
});

test('an inserted photo is upright, scaled down and free of its metadata, and can be resized', async () => {
  const phone = await openBody(p());
  const jpeg = await phone.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 4000,
      height: 2000,
    }).toDataURL('image/jpeg'),
  );
  const turnedRight = Buffer.from(
    'ffd8ffe10022457869660000' +
      '4d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  const photo = Buffer.concat([
    turnedRight,
    Buffer.from(jpeg.split(',')[1], 'base64').subarray(2),
  ]);
  await phone.giveFile(
    () => phone.tap('Insert image'),
    'photo.jpg',
    photo,
    'image/jpeg',
  );
  await phone.document.locator('.picture').click();
  expect(
    await phone.document
      .locator('.picture img')
      .evaluate(image => [image.naturalWidth, image.naturalHeight]),
  ).toEqual([800, 1600]);
  await phone.tap('Smaller');
  const saved = await phone.save();
  expect(atob((await partsOf(saved))['word/media/image1.jpeg'])).not.toContain(
    'Exif',
  );
  expect(
    (await editFile(saved)).paragraphs[0].firstChild.attrs.width,
  ).toBeCloseTo(451 / 1.25);
});

test('the toolbar’s sheets colour text, link it and reshape a table', async () => {
  const phone = await openBody(p('Visit our site'));
  await phone.select('Visit');
  await phone.tap('Text colour');
  await phone.tap('Red');
  await phone.document.locator('.run').waitFor();
  await phone.document.locator(':scope:focus').waitFor();
  await phone.select('site');
  await phone.tap('Link');
  await phone.control('Address', 'textbox').fill('example.com');
  await phone.tap('Add link');
  await phone.control('Open link').waitFor();
  await phone.keyboard.press('End');
  await phone.tap('Insert table');
  await phone.tap('Edit table');
  await phone.tap('Delete row');
  await phone.document.locator('tr').nth(2).waitFor({state: 'detached'});
  const body = await bodyOf(await phone.save());
  expect(body).toContain(r('Visit', '<w:color w:val="FF0000"/>'));
  expect(body).toMatch(/<w:hyperlink.*site.*<\/w:hyperlink>/);
  expect(body.match(/<w:tc>/g)).toHaveLength(6);
});
