import {script} from '../../../generated/assistant_worker.json';
import {html} from '../../../generated/editor_page.json';

test('the page that every file opens in holds none of the assistant', () => {
  const marks = ['No passage found', 'MiniSearch', 'COMPOUNDRULE'];
  expect(marks.filter(mark => script.includes(mark))).toEqual(marks);
  expect(marks.filter(mark => html.includes(mark))).toEqual([]);
});

test('the worker has no look-behind, which iOS lacks before 16.4', () => {
  expect(script.match(/\(\?<[=!].{0,40}/g)).toBeNull();
});
