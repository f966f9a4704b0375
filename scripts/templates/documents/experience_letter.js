import {COMPANY_LETTERHEAD, COMPANY_SIGNATURE, letterDesign} from '../letters';
import {given, givenAny, items, p, strong, styled} from '../markup';
import {QUIET} from '../styles';
import {END, sideBySide} from '../tables';

const accent = '14532D';

export default letterDesign({
  accent,
  rule: 1,
  text: {font: 'Cambria', size: 11.5, leading: 1.25},
  styles: {
    Title: {align: 'center', after: 4},
    Letterhead: {align: 'center'},
    Subject: {
      align: 'center',
      size: 15,
      caps: true,
      tracking: 1.5,
      before: 22,
      after: 2,
    },
    Subtitle: {align: 'center', italic: true, color: QUIET, after: 20},
  },
  body: [
    COMPANY_LETTERHEAD,
    styled('Subject', 'Experience letter'),
    styled('Subtitle', 'To whom it may concern'),
    p(
      'This is to certify that ',
      strong('{{name}}'),
      given('employeeId', ' (employee ID {{employeeId}})'),
      ' was employed by {{company}} from ',
      strong('{{from}}'),
      ' to ',
      strong('{{to}}'),
      ', and last held the position of ',
      strong('{{role}}'),
      given('department', ' in {{department}}'),
      '.',
    ),
    givenAny(
      'duties',
      styled('LeadIn', 'The duties of the position included:'),
    ),
    items('ListBullet', 'duties'),
    p(
      'Throughout this period, we found {{name}}’s work and conduct to be {{conduct}}.',
    ),
    p(
      'We are grateful for this service, and offer our best wishes for the future.',
    ),
    sideBySide([[styled('Label', 'For the company'), COMPANY_SIGNATURE], END]),
    END,
  ],
});
