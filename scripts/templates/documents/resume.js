import {design} from '../design';
import {PERSONAL_LETTERHEAD} from '../letters';
import {
  each,
  given,
  givenAny,
  headed,
  items,
  optional,
  p,
  quiet,
  strong,
  styled,
  TAB,
} from '../markup';
import {TEXT_WIDTH} from '../page';

const accent = '1F3A5F';

const entry = title => [
  styled('Entry', strong(title), given('years', TAB, quiet('{{years}}'))),
  optional('EntryDetails', 'details'),
];

export default design({
  accent,
  text: {size: 10.5, after: 4},
  styles: {
    Title: {size: 28},
    Entry: {
      size: 11,
      before: 8,
      after: 0,
      keepNext: true,
      rightTab: TEXT_WIDTH,
    },
    EntryDetails: {color: accent, after: 3},
  },
  body: [
    PERSONAL_LETTERHEAD,
    headed('Summary', null, 'summary'),
    givenAny('jobs', styled('Heading1', 'Experience')),
    each('jobs', entry('{{role}}'), items('ListBullet', 'achievements')),
    givenAny('courses', styled('Heading1', 'Education')),
    each('courses', entry('{{degree}}')),
    given('skills', styled('Heading1', 'Skills'), p('{{skills}}')),
    headed('Certificates and awards', 'ListBullet', 'awards'),
    given('languages', styled('Heading1', 'Languages'), p('{{languages}}')),
  ],
});
