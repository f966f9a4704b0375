import fs from 'node:fs';
import {launchChromium} from '../../scripts/chromium';
import {settled, textOffScreen} from '../e2e/support/geometry';
import {Phone, PHONE} from '../e2e/support/phone';
import {filesThatOpen, referenceText, sampleOf} from './support/corpus';

const SCREEN = {width: 320, height: 300};
const SCREENS_AT_OTHER_ZOOMS = process.env.THOROUGH ? Infinity : 1;

const wordsOf = text => text.toLowerCase().match(/[\p{L}\p{M}]{2,}/gu) ?? [];

let browser;
let phone;
const words = {all: 0, shown: 0};

beforeAll(async () => {
  browser = await launchChromium();
  phone = new Phone(await browser.newPage({...PHONE, viewport: SCREEN}));
  await phone.page.goto(process.env.DECKLE_PREVIEW_URL);
  // A tall page draws much at once, and a short window paints little of it.
  await phone.page.addStyleTag({
    content: 'iframe {min-height: 20000px !important}',
  });
});
afterAll(() => browser.close());

/** In the page: gives the text that is drawn, and moves on. A screen either side is drawn too. */
function readAndScroll(root) {
  const labels = Array.from(
    root.querySelectorAll('[data-label]'),
    item => item.dataset.label,
  );
  const text = [root.innerText, ...labels].join(' ');
  const isLast = scrollY + 2 * innerHeight >= root.offsetHeight;
  scrollBy(0, isLast ? -scrollY : 2 * innerHeight);
  return {text, isLast};
}

async function readThrough(zoom, mostScreens) {
  await phone.document.evaluate((_, value) => {
    document.documentElement.style.setProperty('--zoom', value);
    dispatchEvent(new Event('resize'));
  }, zoom);
  const seen = {text: '', outside: []};
  for (
    let screen = 0, isLast = false;
    !isLast && screen < mostScreens;
    screen++
  ) {
    await phone.document.evaluate(settled);
    seen.outside.push(
      ...(await phone.document.evaluate(textOffScreen)).map(
        text => `${text} at ${zoom}`,
      ),
    );
    const read = await phone.document.evaluate(readAndScroll);
    seen.text += ` ${read.text}`;
    isLast = read.isLast;
  }
  return seen;
}

test.each(sampleOf(filesThatOpen('docx'), 6))(
  '$name opens, and no text lies outside the screen',
  async ({name, file}) => {
    await phone.open(fs.readFileSync(file), name);
    const {text, outside} = await readThrough(1, Infinity);
    for (const zoom of [0.5, 3]) {
      outside.push(
        ...(await readThrough(zoom, SCREENS_AT_OTHER_ZOOMS)).outside,
      );
    }
    await phone.tap('Back');

    const shown = new Set(wordsOf(text));
    const expected = wordsOf(referenceText(name));
    words.all += expected.length;
    words.shown += expected.filter(word => shown.has(word)).length;
    expect(outside).toEqual([]);
  },
  300000,
);

test('at least 99% of the words were on screen', () => {
  expect(words.shown / words.all).toBeGreaterThanOrEqual(0.99);
});
