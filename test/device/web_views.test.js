import {script} from '../../generated/assistant_worker.json';
import {html} from '../../generated/editor_page.json';

// esbuild lets such a pattern through, and it throws only when it is reached.
test('the page and its worker use no lookbehind, which iOS lacks before 16.4', () => {
  expect((html + script).match(/\(\?<[=!].{0,40}/g)).toBeNull();
});

test('the page fits in the 20 MiB data URL that Android loads it from', () => {
  expect(Buffer.from(html).toString('base64').length).toBeLessThan(
    20 * 2 ** 20,
  );
});
