import {design} from './design';
import {
  BREAK,
  given,
  optional,
  p,
  quiet,
  strong,
  styled,
  unless,
} from './markup';

/** A design whose `Date` draws the rule under the letterhead. */
export const letterDesign = ({accent, rule = 1.5, styles, text, ...rest}) =>
  design({
    accent,
    text: {after: 10, leading: 1.15, ...text},
    styles: [
      {
        Title: {size: 22},
        Subtitle: {size: 11.5, after: 1},
        Date: {
          name: 'Date',
          before: 10,
          after: 12,
          rules: {top: {color: accent, width: rule, gap: 20}},
        },
        Subject: {
          bold: true,
          size: 12,
          color: accent,
          before: 16,
          keepNext: true,
        },
      },
      styles,
    ],
    ...rest,
  });

export const PERSONAL_LETTERHEAD = [
  styled('Title', '{{name}}'),
  optional('Subtitle', 'headline'),
  optional('Letterhead', 'contact'),
];

export const COMPANY_LETTERHEAD = [
  styled('Title', '{{company}}'),
  optional('Letterhead', 'companyAddress'),
  optional('Letterhead', 'contact'),
  styled(
    'Date',
    '{{date}}',
    given('reference', BREAK, quiet('Ref. '), '{{reference}}'),
  ),
];

/** From a person's letterhead down to the greeting. */
export const opening = (subject, toAnyone) => [
  PERSONAL_LETTERHEAD,
  styled('Date', '{{date}}'),
  given('recipient', styled('Address', strong('{{recipient}}'))),
  ['recipientRole', 'company', 'companyAddress'].map(key =>
    optional('Address', key),
  ),
  styled('Subject', subject),
  p('Dear {{recipient}}', unless('recipient', toAnyone), ','),
];

export const SIGN_OFF = [
  styled('Closing', 'Yours sincerely,'),
  styled('Signature', '{{name}}'),
];

export const COMPANY_SIGNATURE = [
  styled(
    'SignatureLine',
    '{{signatory}}',
    unless('signatory', 'Authorised signatory'),
  ),
  optional('Detail', 'signatoryRole'),
  styled('Detail', '{{company}}'),
];
