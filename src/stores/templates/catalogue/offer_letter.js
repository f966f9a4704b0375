import {
  address,
  choice,
  date,
  dateOfWriting,
  HALF,
  list,
  name,
  notBefore,
  period,
  REQUIRED,
  rupees,
  section,
} from '../fields';
import {COMPANY, contactLine, REFERENCE, SIGNATORY} from '../letter_fields';

export default {
  id: 'offer_letter',
  category: 'Letters',
  title: 'Job offer letter',
  fields: [
    ...COMPANY,
    ...section('Candidate', [
      name('name', 'Candidate’s name', REQUIRED),
      address('address', 'Candidate’s address'),
    ]),
    ...section('The offer', [
      name('role', 'Role', REQUIRED),
      name('place', 'Place of work'),
      name('manager', 'Reports to'),
      date('joining', 'Joining date', REQUIRED),
      rupees('pay', 'Pay', REQUIRED),
      choice('payPeriod', 'That amount is', ['Per year', 'Per month'], {
        print: chosen => chosen.toLowerCase(),
      }),
      period('probation', 'Probation', 'month', HALF),
      period('notice', 'Notice', 'day', HALF),
      list('terms', 'Benefits and other terms'),
    ]),
    ...section('The letter', [
      dateOfWriting(),
      date('acceptBy', 'Accept by', {
        check: notBefore('date', 'the date of the letter'),
      }),
      REFERENCE,
    ]),
    ...SIGNATORY,
  ],
  fileName: values => ['Offer letter', values.name],
  derive: (values, printed) => ({contact: contactLine(printed)}),
};
