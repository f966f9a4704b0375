import {letterDesign, opening, SIGN_OFF} from '../letters';
import {givenAny, items, p, styled} from '../markup';

export default letterDesign({
  accent: '1F3A5F',
  styles: {Title: {size: 28}, Subtitle: {size: 13, after: 4}},
  body: [
    opening('Application for the role of {{role}}', 'Hiring Manager'),
    p(
      'I am writing to apply for the role of {{role}} at {{company}}, and I enclose my resume.',
    ),
    items(null, 'fit'),
    givenAny(
      'evidence',
      styled('LeadIn', 'My recent work shows what I would bring to your team:'),
    ),
    items('ListBullet', 'evidence'),
    items(null, 'close'),
    SIGN_OFF,
  ],
});
