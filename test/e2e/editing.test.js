import omit from 'lodash-es/omit';
import {bodyOf, docx, p, partsOf, r} from '../support/docx';
import {startApp} from './support/start_app';

test('acceptance check 2: untouched parts survive a save', async () => {
  const references =
    '<w:r><w:footnoteReference w:id="1"/></w:r><w:r><w:commentReference w:id="0"/></w:r>';
  const rest =
    p(r('Signed') + references) +
    '<w:sectPr><w:headerReference w:type="default" r:id="header"/></w:sectPr>';
  const original = await docx(p('Pay the rent') + rest, {
    header: p('Lease'),
    footnotes: `<w:footnote w:id="1">${p('Monthly')}</w:footnote>`,
    comments: `<w:comment w:id="0" w:author="Landlord">${p('Agreed')}</w:comment>`,
  });
  const phone = await startApp();
  await phone.open(original);
  await phone.select('rent');
  await phone.tap('Bold');
  const saved = await phone.save();

  const otherParts = async bytes =>
    omit(await partsOf(bytes), [['word/document.xml']]);
  expect(await otherParts(saved)).toEqual(await otherParts(original));
  expect(await bodyOf(saved)).toBe(
    p(r('Pay the ') + r('rent', '<w:b/><w:bCs/>')) + rest,
  );
});

test('typing, Enter and Backspace are saved, and undoing them gives the original back', async () => {
  const original = await docx(p('One') + p('Two'));
  const phone = await startApp();
  await phone.open(original);
  await phone.typeAfter('One', '!\nNew <&>');
  await phone.select('Two', 'start');
  await phone.keyboard.press('Backspace');
  expect(await bodyOf(await phone.save())).toBe(
    p('One!') + p('New &lt;&amp;&gt;Two'),
  );

  for (let step = 0; step < 12; step++) {
    await phone.keyboard.press('Control+z');
  }
  expect(await partsOf(await phone.save())).toEqual(await partsOf(original));
});

test('opening, scrolling and going back writes nothing', async () => {
  const phone = await startApp();
  const written = [];
  phone.page.on('download', download => written.push(download));
  await phone.open(await docx(p('Text').repeat(300)), 'Long.docx');
  await phone.document.evaluate(() => scrollBy(0, 4000));
  await phone.tap('Back');
  await phone.sees('DOCX');
  expect(written).toEqual([]);
});

test('every way of leaving asks about unsaved work', async () => {
  const phone = await startApp();
  await phone.open(await docx(p('Text')));
  await phone.typeAfter('Text', '!');
  await phone.control('Unsaved changes', 'img').waitFor();
  await phone.page.evaluate(() => history.back());
  await phone.tap('Cancel');
  await phone.tap('Back');
  const {bytes} = await phone.download(() => phone.tap('Save'));
  await phone.control('Open file').waitFor();
  expect(await bodyOf(bytes)).toBe(p('Text!'));
});

test('a new blank document is saved through the save picker, and joins the recents', async () => {
  const phone = await startApp();
  await phone.sees('No documents yet');
  await phone.tap('New blank');
  await phone.opened();
  await phone.document.click();
  await phone.keyboard.type('Hello');
  phone.willName('Notes.docx');
  expect(await bodyOf(await phone.save())).toContain(p('Hello'));
  await phone.tap('Back');
  await phone.control('Open file').waitFor();
  await phone.sees('Notes.docx');
});
