import {settled, textOffScreen} from '../e2e/support/geometry';
import {selectInPage} from '../e2e/support/phone';
import {bodyOf, bookmark, docx, field, p, r} from '../support/docx';
import {numberedLines} from '../support/samples';
import {KEYS, openInWebKit} from './webkit_page';

const PAGE = field('PAGE', '4');

let webKit;
afterAll(() => webKit?.close());

const onDocument = (script, options) =>
  webKit.run(
    `options => (${script})(document.querySelector('.ProseMirror'), options)`,
    options,
  );

test('in WebKit, a long file scrolls, takes edits, zooms and saves', async () => {
  const start = numberedLines(5000);
  webKit = await openInWebKit(
    await docx(
      start +
        p(bookmark(r('First'))) +
        p('Second') +
        p(r('Page ') + PAGE + r(' of nine')),
    ),
  );
  // The page learns its width, and so its height, on its first frame.
  await webKit.run(settled);
  await webKit.run(() => scrollTo(0, document.body.scrollHeight));
  await webKit.run(settled);
  expect(
    await onDocument(root => root.querySelectorAll('p').length),
  ).toBeLessThan(400);

  await onDocument(selectInPage, {text: 'Second', collapse: 'end'});
  await webKit.type(` line${KEYS.enter}Third`);
  await onDocument(selectInPage, {text: 'Second', collapse: 'start'});
  await webKit.type(KEYS.backspace);
  await onDocument(selectInPage, {text: ' of nine', collapse: 'start'});
  await webKit.type(KEYS.delete + KEYS.backspace + KEYS.backspace);

  await webKit.run(() => window.call('setZoom', 2.5));
  await webKit.run(settled);
  expect(
    await onDocument(
      root => getComputedStyle(root.querySelector('p')).fontSize,
    ),
  ).toBe('36.25px');
  expect(await onDocument(textOffScreen)).toEqual([]);
  expect((await bodyOf(await webKit.save())).replace(start, '')).toBe(
    p(bookmark(r('First')) + r('Second line')) +
      p('Third') +
      p(r('Page') + PAGE + r('of nine')),
  );
});
