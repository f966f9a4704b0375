import {design} from '../design';
import {given, items, styled, unless} from '../markup';
import {QUIET} from '../styles';
import {cell, columns, END, facts} from '../tables';

const accent = '7A1F3D';
const GOLD = 'B08D4A';

const HEADING = [
  styled('Label', 'Marriage biodata'),
  styled('Title', '{{name}}'),
  items('Introduction', 'about'),
];

function headingWithPhoto() {
  const {table, row} = columns(70, 30);
  return table(
    'Layout',
    row(
      [cell(HEADING, {align: 'center'}), cell(styled('Photo', '{{photo}}'))],
      {canSplit: true},
    ),
  );
}

const details = (title, entries) => [
  styled('Heading1', title),
  facts('Facts', entries),
];

export default design({
  accent,
  frame: GOLD,
  text: {font: 'Cambria', after: 4},
  styles: {
    Title: {right: 8},
    Introduction: {italic: true, color: QUIET, before: 4, right: 8},
    Label: {size: 10, tracking: 2.5, color: '85661F', before: 0},
    Heading1: {
      size: 10.5,
      before: 11,
      after: 4,
      rules: {bottom: {color: GOLD}},
    },
    Photo: {align: 'right', after: 0, leading: 1},
    Facts: {padding: [1, 0]},
  },
  body: [
    given('photo', headingWithPhoto()),
    unless('photo', HEADING),
    details('Personal details', [
      ['Date of birth', 'birthDate'],
      ['Time of birth', 'birthTime'],
      ['Place of birth', 'birthPlace'],
      ['Height', 'height'],
      ['Diet', 'diet'],
      ['Languages', 'languages'],
    ]),
    given(
      'hasCareer',
      details('Education and work', [
        ['Education', 'education'],
        ['Occupation', 'job'],
        ['Employer', 'employer'],
        ['Income', 'income'],
      ]),
    ),
    given(
      'hasFamily',
      details('Family', [
        ['Father', 'father'],
        ['Mother', 'mother'],
        ['Brothers and sisters', 'siblings'],
        ['Home town', 'hometown'],
      ]),
    ),
    given(
      'hasBackground',
      details('Background', [
        ['Religion', 'religion'],
        ['Community', 'community'],
        ['Gotra', 'gotra'],
        ['Rashi', 'rashi'],
        ['Nakshatra', 'nakshatra'],
        ['Manglik', 'manglik'],
      ]),
    ),
    given(
      'hasContact',
      details('Contact', [
        ['Contact person', 'contactPerson'],
        ['Phone', 'phone'],
        ['Email', 'email'],
        ['Address', 'address'],
      ]),
    ),
    END,
  ],
});
