import {isFuture} from 'date-fns/isFuture';
import {
  address,
  date,
  HALF,
  name,
  paragraphs,
  photo,
  REQUIRED,
  section,
  text,
} from '../fields';
import {CONTACT} from '../letter_fields';

const CAREER = section('Education and work', [
  name('education', 'Education'),
  name('job', 'Occupation'),
  name('employer', 'Employer'),
  text('income', 'Income', {placeholder: 'e.g. ₹12 lakh a year'}),
]);

const BACKGROUND = section('Background', [
  name('religion', 'Religion', HALF),
  name('community', 'Community', HALF),
  name('gotra', 'Gotra', HALF),
  name('rashi', 'Rashi', HALF),
  name('nakshatra', 'Nakshatra', HALF),
  text('manglik', 'Manglik', HALF),
]);

const FAMILY = section('Family', [
  name('father', 'Father', {placeholder: 'Name and occupation'}),
  name('mother', 'Mother', {placeholder: 'Name and occupation'}),
  address('siblings', 'Brothers and sisters', {hint: 'One on each line.'}),
  name('hometown', 'Home town'),
]);

const REACH = section('Contact', [
  name('contactPerson', 'Contact person'),
  ...CONTACT,
  address('address', 'Address'),
]);

export default {
  id: 'biodata',
  category: 'Personal',
  title: 'Marriage biodata',
  fields: [
    ...section('Personal details', [
      name('name', 'Full name', REQUIRED),
      photo('photo', 'Photo'),
      date('birthDate', 'Date of birth', {
        ...REQUIRED,
        check: day =>
          isFuture(day) && 'This is in the future. Write the year in full.',
      }),
      text('birthTime', 'Time of birth', {
        ...HALF,
        placeholder: 'e.g. 6:30 am',
      }),
      name('birthPlace', 'Place of birth', HALF),
      text('height', 'Height', {...HALF, placeholder: 'e.g. 5 ft 6 in'}),
      text('diet', 'Diet', HALF),
      name('languages', 'Languages'),
      paragraphs('about', 'About you'),
    ]),
    ...CAREER,
    ...FAMILY,
    ...BACKGROUND,
    ...REACH,
  ],
  fileName: values => ['Biodata', values.name],
  derive(values) {
    const hasAny = fields => fields.some(({key}) => values[key]);
    return {
      hasCareer: hasAny(CAREER),
      hasFamily: hasAny(FAMILY),
      hasBackground: hasAny(BACKGROUND),
      hasContact: hasAny(REACH),
    };
  },
};
