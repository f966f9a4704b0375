import {launchChromium} from '../../../scripts/chromium';
import {Phone, PHONE} from './phone';

let browser;
let crashes = [];

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());
afterEach(async () => {
  await Promise.all(browser.contexts().map(context => context.close()));
  const seen = crashes;
  crashes = [];
  expect(seen).toEqual([]);
});

/** A fresh install of the app. An uncaught error in it fails the test. */
export async function startApp({prepare, ...options} = {}) {
  const context = await browser.newContext({...PHONE, ...options});
  context.setDefaultTimeout(20000);
  const page = await context.newPage();
  page.on('pageerror', error => crashes.push(error.stack || error.message));
  await prepare?.(page);
  await page.goto(process.env.DECKLE_PREVIEW_URL);
  return new Phone(page);
}
