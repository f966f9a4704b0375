import {docx, p, r, tbl, tr} from '../support/docx';
import {style, styled} from '../support/samples';
import {startApp} from './support/start_app';

const tab = name => phone => phone.tap(name, 'tab');
const menu = name => phone => phone.choose(name);
const thenBack = (steps, back) => steps.flatMap(step => [step, back]);

async function openAndEdit(phone) {
  const note = '<w:r><w:footnoteReference w:id="2"/></w:r>';
  await phone.open(
    await docx(
      p('Lease', styled('Heading1')) +
        p(r('You must recieve Rs 500 by 5 May 2027.') + note) +
        tbl([tr(['Deposit', '500'])]),
      {
        styles: style('Heading1', '', {name: 'heading 1'}),
        footnotes: `<w:footnote w:id="2">${p('In cash')}</w:footnote>`,
      },
    ),
  );
  await phone.typeAfter('Deposit', 's');
}

/** A way through every screen and sheet. A step is the name of a button, or a function. */
const TOUR = [
  ...thenBack(['Scan', 'Describe'], 'Back'),
  ...['Templates', 'GST invoice', 'Create', 'Back', 'Back', 'Settings'],
  ...thenBack(['Report history', 'Privacy', 'Open-source licences'], 'Back'),
  'Back',
  phone => phone.open('# Notes', 'Notes.md'),
  ...['Preview', 'Back', openAndEdit],
  ...thenBack(
    [
      ...['Text colour', 'Text size', 'Highlight', 'Link', 'Edit table'],
      ...['Find and replace', 'Review changes', 'Outline', 'Sign'].map(menu),
      ...['Headers and footers', 'Word count', 'Zoom'].map(menu),
      phone => phone.document.locator('[data-kind=footnote]').tap(),
    ],
    'Close',
  ),
  ...['AI assistant', 'Agree', 'Get brief', 'Report', tab('Ask')],
  ...[tab('Rewrite'), 'Suggest rewrites', 'Report'],
  ...[tab('Fix'), 'Check text', 'Report', 'Close', 'Back', 'Discard'],
];

async function seriousFaults() {
  // A pressed button is dimmed for a moment, and a sheet takes one to come up.
  await new Promise(done => setTimeout(done, 150));
  const {violations} = await window.axe.run({
    iframes: false,
    preload: false,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

test('axe-core finds nothing serious on any screen or sheet', async () => {
  const phone = await startApp();
  await phone.page.addScriptTag({path: require.resolve('axe-core')});
  const faults = [];
  for (const step of TOUR) {
    await (typeof step === 'string' ? phone.tap(step) : step(phone));
    if (!['Back', 'Close'].includes(step)) {
      faults.push(...(await phone.page.evaluate(seriousFaults)));
    }
  }
  expect(faults).toEqual([]);
}, 180000);
