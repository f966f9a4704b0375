import {docx, field, p, r, tbl, tr} from '../support/docx';
import {
  drawing,
  listed,
  NUMBERING,
  picture,
  style,
  styled,
  textBox,
  WITH_IMAGE,
} from '../support/samples';
import {settled, textOffScreen} from './support/geometry';
import {startApp} from './support/start_app';

const styleOf = (phone, text, ancestor = '*') =>
  phone.document
    .getByText(text, {exact: true})
    .evaluate((element, selector) => {
      const {color, backgroundColor, fontFamily, fontWeight, direction} =
        getComputedStyle(element.closest(selector));
      return {
        color,
        backgroundColor,
        fontFamily,
        fontWeight,
        direction,
        ...element.closest(selector).dataset,
      };
    }, ancestor);

async function pinch(page, {x, y}, scale) {
  const touch = await page.context().newCDPSession(page);
  const fingers = gap => [
    {x, y: y - gap, id: 0},
    {x, y: y + gap, id: 1},
  ];
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: fingers(60),
  });
  for (let step = 1; step <= 20; step++) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(60 * (1 + ((scale - 1) * step) / 20)),
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('acceptance check 3: zoom reflows text, and the text under the fingers stays there', async () => {
  const clauses = Array.from({length: 900}, (_, index) =>
    p(`Clause ${index}: ${'the tenant shall pay rent '.repeat(6)}`),
  );
  const phone = await startApp();
  await phone.open(await docx(clauses.join('')));
  await phone.document.evaluate(() => scrollTo(0, 30000));
  await phone.document.evaluate(settled);
  const {y: top} = await phone.page.locator('iframe').boundingBox();
  const middle = await phone.document.evaluate(() => {
    const {y, height} = document
      .elementFromPoint(195, 350)
      .closest('p')
      .getBoundingClientRect();
    return y + height / 2;
  });
  const underFingers = () =>
    phone.document.evaluate((_, y) => {
      const paragraph = document.elementFromPoint(195, y).closest('p');
      return {
        text: paragraph.textContent,
        size: parseFloat(getComputedStyle(paragraph).fontSize),
      };
    }, middle);
  const before = await underFingers();

  await pinch(phone.page, {x: 195, y: top + middle}, 2.5);
  await phone.document.evaluate(settled);

  expect(await underFingers()).toEqual({
    text: before.text,
    size: expect.closeTo(before.size * 2.5, 0),
  });
  expect(await phone.document.evaluate(textOffScreen)).toEqual([]);
});

test('styles, themes, table styles, lists and pictures show as in Word', async () => {
  const headerRow =
    '<w:tblStylePr w:type="firstRow"><w:rPr><w:color w:val="FFFFFF"/></w:rPr><w:tcPr><w:shd w:val="clear" w:fill="4472C4"/></w:tcPr></w:tblStylePr>';
  const phone = await startApp();
  await phone.open(
    await docx(
      p('Derived', styled('Derived')) +
        p('Item', listed(1)) +
        p('שלום', '<w:bidi/>') +
        p(picture()) +
        tbl([tr(['Head', 'Other']), tr(['Body', 'More'])], {
          props: '<w:tblStyle w:val="Banded"/>',
        }),
      {
        styles:
          style(
            'Base',
            '<w:rPr><w:rFonts w:asciiTheme="majorHAnsi"/><w:b/></w:rPr>',
          ) +
          style(
            'Derived',
            '<w:basedOn w:val="Base"/><w:rPr><w:color w:val="000000" w:themeColor="accent1"/></w:rPr>',
          ) +
          style('Banded', headerRow, {type: 'table'}),
        theme:
          '<a:clrScheme><a:accent1><a:srgbClr val="C00000"/></a:accent1></a:clrScheme><a:fontScheme><a:majorFont><a:latin typeface="Cambria"/></a:majorFont></a:fontScheme>',
        numbering: NUMBERING,
        ...WITH_IMAGE,
      },
    ),
  );
  expect(await styleOf(phone, 'Derived')).toMatchObject({
    color: 'rgb(192, 0, 0)',
    fontWeight: '700',
    fontFamily: 'Caladea, serif',
  });
  expect(await styleOf(phone, 'Item')).toMatchObject({label: '1.'});
  expect(await styleOf(phone, 'שלום')).toMatchObject({direction: 'rtl'});
  expect(await styleOf(phone, 'Head')).toMatchObject({
    color: 'rgb(255, 255, 255)',
  });
  expect(await styleOf(phone, 'Head', 'td')).toMatchObject({
    backgroundColor: 'rgb(68, 114, 196)',
  });
  expect(await styleOf(phone, 'Body', 'td')).toMatchObject({
    backgroundColor: 'rgba(0, 0, 0, 0)',
  });
  await phone.document.locator('img[src^="blob:"]').waitFor();
});

test('what cannot be drawn or edited is a chip, which explains itself', async () => {
  const phone = await startApp();
  await phone.open(
    await docx(
      p(textBox(p('Boxed'))) +
        p(drawing('<wps:wsp/>') + drawing('<c:chart/>', 2)) +
        '<w:altChunk/>' +
        p(r('Due ') + field('DATE', 'today')),
      {
        settings: '<w:trackRevisions/>',
      },
    ),
  );
  await phone.sees('edits made here will not be tracked');
  expect(
    await phone.document.evaluate(root => document.activeElement === root),
  ).toBe(false);
  expect(await phone.document.locator('.chip').allInnerTexts()).toEqual([
    'Boxed',
    'Shape',
    'Chart',
    'Embedded document',
    'today',
  ]);
  await phone.document.getByText('today').tap();
  await phone.sees('Word fills this in');
});

test('a table too wide to read stacks each cell under its column’s header', async () => {
  const columns = [
    'Description',
    'Quantity',
    'Department',
    'Supervisor',
    'Deadline',
    'Comments',
  ];
  const phone = await startApp({viewport: {width: 320, height: 640}});
  await phone.open(
    await docx(
      tbl([tr(columns), tr(columns.map(name => name.toUpperCase()))], {
        columns: 6,
      }) + p(),
    ),
  );
  expect(await styleOf(phone, 'DEADLINE', 'td')).toMatchObject({
    heading: 'Deadline',
  });
  await phone.choose('Zoom');
  await phone.tap('300%', 'radio');
  await phone.document.evaluate(settled);
  expect(await phone.document.evaluate(textOffScreen)).toEqual([]);
});
