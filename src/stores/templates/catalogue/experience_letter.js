import {
  choice,
  date,
  dateOfWriting,
  HALF,
  list,
  name,
  notBefore,
  REQUIRED,
  section,
} from '../fields';
import {COMPANY, contactLine, REFERENCE, SIGNATORY} from '../letter_fields';

const CONDUCT = ['Excellent', 'Very good', 'Good', 'Satisfactory'];

export default {
  id: 'experience_letter',
  category: 'Letters',
  title: 'Experience letter',
  fields: [
    ...COMPANY,
    ...section('Employee', [
      name('name', 'Employee’s name', REQUIRED),
      name('role', 'Designation', REQUIRED),
      name('department', 'Department', HALF),
      name('employeeId', 'Employee ID', {...HALF, keyboard: 'code'}),
      date('from', 'First day', REQUIRED),
      date('to', 'Last day', {
        ...REQUIRED,
        check: notBefore('from', 'the first day'),
      }),
      list('duties', 'Duties'),
      choice('conduct', 'Conduct', CONDUCT, {
        print: conduct => conduct.toLowerCase(),
      }),
    ]),
    ...section('The letter', [dateOfWriting(), REFERENCE]),
    ...SIGNATORY,
  ],
  fileName: values => ['Experience letter', values.name],
  derive: (values, printed) => ({contact: contactLine(printed)}),
};
