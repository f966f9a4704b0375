import {fillTemplate} from '../../../src/formats/docx/fill_template';
import {bodyOf, docx, p, partsOf, r, tbl, tr} from '../../support/docx';

const fill = async (body, content) => fillTemplate(await docx(body), content);
const filledBody = async (body, content) => bodyOf(await fill(body, content));

test('what is typed stays text, tags and markup included', async () => {
  const content = {a: 'x <w:p> & {{b}} $&\u0000', b: 'no'};
  expect(await filledBody(p('{{a}}'), content)).toBe(
    p('x &lt;w:p&gt; &amp; {{b}} $&amp;'),
  );
});

test('a new line in a value is a line break', async () => {
  expect(await filledBody(p('{{a}}'), {a: 'One\nTwo'})).toContain(
    'One</w:t><w:br/><w:t xml:space="preserve">Two',
  );
});

test('a section with no value leaves no paragraph or run behind', async () => {
  const body =
    p('{{#a}}') +
    p('A: {{a}}') +
    p('{{/a}}') +
    p(r('Dear') + r('{{#a}}') + r(' {{a}}') + r('{{/a}}'));
  expect(await filledBody(body, {a: ''})).toBe(p('Dear'));
});

test('a row repeats for each item', async () => {
  const rows = texts =>
    tbl(
      texts.map(text => tr([text])),
      {columns: 1},
    ) + p();
  expect(
    await filledBody(rows(['{{#a}}', '{{.}}', '{{/a}}']), {a: ['1', '2']}),
  ).toBe(rows(['1', '2']));
});

test('a picture is embedded at its size', async () => {
  const photo = {dataUrl: 'data:image/png;base64,AAAA', width: 10, height: 20};
  const parts = await partsOf(await fill(p('{{photo}}'), {photo}));
  expect(parts['word/media/image1.png']).toBe('AAAA');
  expect(parts['word/document.xml']).toContain('cx="127000" cy="254000"');
});
