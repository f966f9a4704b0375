import {letterDesign, opening, SIGN_OFF} from '../letters';
import {given, items, p, strong} from '../markup';

export default letterDesign({
  accent: '2B3440',
  rule: 0.5,
  text: {font: 'Cambria'},
  body: [
    opening('Notice of resignation', 'Sir or Madam'),
    p(
      'Please accept this letter as formal notice of my resignation from ',
      given('role', 'the position of {{role}} at '),
      '{{company}}, with ',
      strong('{{lastDay}}'),
      ' as my last working day.',
      given(
        'notice',
        ' This gives {{notice}} of notice from the date of this letter.',
      ),
    ),
    items(null, 'reason'),
    items(null, 'handover'),
    items(null, 'thanks'),
    p(
      'Please confirm that my resignation is accepted, and arrange for my relieving letter, experience letter and final settlement.',
    ),
    SIGN_OFF,
  ],
});
