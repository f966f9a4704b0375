import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import uniq from 'lodash-es/uniq';
import {joined} from '../content';
import {
  choice,
  counted,
  date,
  dateOfWriting,
  formatDate,
  name,
  notBefore,
  paragraphs,
  REQUIRED,
  section,
} from '../fields';
import {addressee, EMPLOYEE, employeeLetterhead} from '../letter_fields';

const KINDS = ['Casual', 'Sick', 'Earned', 'Maternity', 'Paternity', 'Unpaid'];

const daysOf = ({from, to = from}) => differenceInCalendarDays(to, from) + 1;

export default {
  id: 'leave_application',
  category: 'Letters',
  title: 'Leave application',
  fields: [
    ...EMPLOYEE,
    ...addressee(),
    ...section('Your leave', [
      choice('kind', 'Kind of leave', KINDS, {
        print: kind => kind.toLowerCase(),
      }),
      date('from', 'First day', REQUIRED),
      date('to', 'Last day', {
        hint: 'Leave it empty for a single day.',
        check: notBefore('from', 'the first day'),
        explain: (to, {from = to}) =>
          `${formatDate(to)}: ${counted(daysOf({from, to}), 'day')} in all`,
      }),
      paragraphs('reason', 'Reason', {
        placeholder: 'e.g. I will be attending a wedding in my family.',
      }),
      name('cover', 'Who will cover for you'),
      dateOfWriting('Date of the letter'),
    ]),
  ],
  fileName: values => ['Leave application', values.name],
  derive: (values, printed) => ({
    ...employeeLetterhead(printed),
    dates: joined(uniq([printed.from, printed.to]), ' to '),
    days: counted(daysOf(values), 'day'),
    isOneDay: daysOf(values) === 1,
    reachAt: printed.phone || printed.email,
  }),
};
