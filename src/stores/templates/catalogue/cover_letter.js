import {
  dateOfWriting,
  list,
  name,
  paragraphs,
  REQUIRED,
  section,
} from '../fields';
import {addressee, APPLICANT, contactLine} from '../letter_fields';

export default {
  id: 'cover_letter',
  category: 'Career',
  title: 'Cover letter',
  fields: [
    ...section('About you', APPLICANT),
    ...addressee(REQUIRED),
    ...section('Your letter', [
      name('role', 'Role you are applying for', REQUIRED),
      paragraphs('fit', 'Why you fit', {
        hint: 'What draws you to the role, and what you bring to it.',
      }),
      list('evidence', 'Achievements'),
      paragraphs('close', 'Closing words', {
        offer: () =>
          'I would welcome the chance to discuss the role with you. Thank you for your time and consideration.',
      }),
      dateOfWriting(),
    ]),
  ],
  fileName: values => ['Cover letter', values.name, values.company],
  derive: (values, printed) => ({contact: contactLine(printed)}),
};
