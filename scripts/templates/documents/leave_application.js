import {letterDesign, opening, SIGN_OFF} from '../letters';
import {given, items, p, strong, styled, unless} from '../markup';
import {facts} from '../tables';

export default letterDesign({
  accent: '0F6B63',
  body: [
    opening('Application for {{kind}} leave', 'Sir or Madam'),
    p(
      'I am writing to request ',
      strong('{{days}}'),
      ' of {{kind}} leave',
      given('isOneDay', ', on {{from}}.'),
      unless('isOneDay', ', from {{from}} to {{to}}, both days included.'),
    ),
    items(null, 'reason'),
    facts(
      'Ruled',
      [
        ['Dates', 'dates'],
        ['Length of leave', 'days'],
        ['Covered by', 'cover'],
        ['Reach me on', 'reachAt'],
      ],
      {fill: 'EDF6F4'},
    ),
    styled(
      'AfterTable',
      'I will do all I can to see that my absence does not hold up any work, and I would be grateful for your approval.',
    ),
    SIGN_OFF,
  ],
});
