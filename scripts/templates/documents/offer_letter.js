import {COMPANY_LETTERHEAD, COMPANY_SIGNATURE, letterDesign} from '../letters';
import {given, givenAny, items, optional, p, strong, styled} from '../markup';
import {END, facts, sideBySide} from '../tables';

export default letterDesign({
  accent: '1D4ED8',
  rule: 3,
  text: {font: 'Arial', size: 10, after: 8},
  styles: {
    Title: {size: 20},
    Letterhead: {size: 9},
    Detail: {size: 9},
    Label: {size: 8},
    Subject: {before: 12},
    Ruled: {padding: [4, 6]},
  },
  body: [
    COMPANY_LETTERHEAD,
    styled('Address', strong('{{name}}')),
    optional('Address', 'address'),
    styled('Subject', 'Offer of employment'),
    p('Dear {{name}},'),
    p(
      'We are pleased to offer you the position of ',
      strong('{{role}}'),
      ' at {{company}}, on the terms below.',
    ),
    facts(
      'Ruled',
      [
        ['Position', 'role'],
        ['Place of work', 'place'],
        ['Reporting to', 'manager'],
        ['Joining date', 'joining'],
        ['Gross pay {{payPeriod}}', 'pay'],
        ['Probation', 'probation', '{{probation}} from the joining date'],
        ['Notice period', 'notice', '{{notice}}, on either side'],
      ],
      {fill: 'EFF4FE'},
    ),
    styled(
      'AfterTable',
      'Your pay is subject to tax and other statutory deductions. This offer depends on satisfactory checks of your documents and references.',
    ),
    givenAny(
      'terms',
      styled('LeadIn', 'The following are also part of this offer:'),
    ),
    items('ListBullet', 'terms'),
    p(
      'To accept, please sign below and return a copy of this letter',
      given('acceptBy', ' by ', strong('{{acceptBy}}')),
      '. We look forward to working with you.',
    ),
    sideBySide([
      [styled('Label', 'For the company'), COMPANY_SIGNATURE],
      [
        styled('Label', 'I accept this offer'),
        styled('SignatureLine', '{{name}}'),
        styled('Detail', 'Signature and date'),
      ],
    ]),
    END,
  ],
});
