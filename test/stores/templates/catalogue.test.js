import fs from 'node:fs';
import {DOCUMENTS} from '../../../scripts/templates/documents';
import {pack} from '../../../scripts/templates/pack';
import SAMPLES from '../../../scripts/templates/samples.json';
import {parseXml} from '../../../src/formats/xml/parse_xml';
import {descendants} from '../../../src/formats/xml/query';
import {
  TEMPLATES,
  templateWithId,
} from '../../../src/stores/templates/catalogue';
import {bodyOf, partsOf} from '../../support/docx';
import {AWKWARD, filled, takesAnyText} from '../../support/template_samples';

async function textOf(id, size, changes) {
  const parts = await partsOf(await filled(templateWithId(id), size, changes));
  return descendants(parseXml(parts['word/document.xml']), 'w:p')
    .map(paragraph =>
      descendants(paragraph, 'w:t')
        .map(({text}) => text)
        .join(''),
    )
    .join('\n');
}

test.each(Object.keys(DOCUMENTS))(
  'the bundled %s.docx is what `npm run templates` makes',
  async name => {
    expect(
      await partsOf(fs.readFileSync(`assets/templates/${name}.docx`)),
    ).toEqual(await partsOf(await pack(DOCUMENTS[name])));
  },
);

test('a blank document is one empty paragraph', async () => {
  expect(await bodyOf(await pack(DOCUMENTS.blank))).toMatch(
    /^<w:p\/><w:sectPr>/,
  );
});

describe.each(TEMPLATES)('$title', ({id, fields}) => {
  test('holds every text as it was typed', async () => {
    const expected = [];
    const awkward = (members, sample) => {
      const typed = {...sample};
      for (const field of members) {
        if (field.type === 'group') {
          typed[field.key] = [awkward(field.fields, sample[field.key][0])];
        } else if (takesAnyText(field)) {
          typed[field.key] = `[${field.key}] ${AWKWARD}`;
          expected.push(typed[field.key]);
        }
      }
      return typed;
    };
    const text = await textOf(id, 'usual', awkward(fields, SAMPLES[id]));
    expect(expected.filter(typed => !text.includes(typed))).toEqual([]);
  });

  test('leaves no tag, label or separator where a field is empty', async () => {
    expect(await textOf(id, 'short')).not.toMatch(
      /[{}]|undefined|: *$|^ *[·,]|· *$|\(\)| [,.]| {2}/m,
    );
  });
});

test('a section with nothing in it has no heading', async () => {
  expect(await textOf('resume', 'short')).toBe('Your Name');
  expect(await textOf('biodata', 'short')).not.toMatch(/Family|Contact|Gotra/);
  expect(await textOf('gst_invoice', 'short')).not.toMatch(
    /Pay to|GSTIN|HSN|Terms/,
  );
});

test('a deposit of nothing has no clause', async () => {
  expect(await textOf('rent_agreement', 'usual', {deposit: '0'})).not.toContain(
    'deposit',
  );
});

test.each([
  [
    'leave_application',
    {from: '27/2/2028', to: '1/3/2028'},
    '4 days of casual leave',
  ],
  ['leave_application', {to: ''}, '1 day of casual leave, on 8 February 2027.'],
  ['resignation_letter', {}, '30 days of notice'],
  ['rent_agreement', {}, '11 months, from 1 February 2027 to 31 December 2027'],
  ['rent_agreement', {start: '31/3/2026'}, 'to 28 February 2027'],
  ['rent_agreement', {dueDay: '22'}, 'the 22nd day'],
  [
    'gst_invoice',
    {reverseCharge: 'Yes'},
    'Payable to the supplier: ₹1,04,000.00',
  ],
])('%s with %j says "%s"', async (id, changes, words) => {
  expect(await textOf(id, 'usual', changes)).toContain(words);
});
