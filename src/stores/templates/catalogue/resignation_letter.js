import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {
  counted,
  date,
  dateOfWriting,
  formatDate,
  paragraphs,
  REQUIRED,
  section,
} from '../fields';
import {addressee, EMPLOYEE, employeeLetterhead} from '../letter_fields';

function noticeOf(values) {
  const days = differenceInCalendarDays(values.lastDay, values.date);
  return days > 0 ? counted(days, 'day') : '';
}

export default {
  id: 'resignation_letter',
  category: 'Letters',
  title: 'Resignation letter',
  fields: [
    ...EMPLOYEE,
    ...addressee(REQUIRED),
    ...section('Your notice', [
      dateOfWriting('Date of the letter'),
      date('lastDay', 'Last working day', {
        ...REQUIRED,
        explain: (day, values) =>
          `${formatDate(day)}: ${noticeOf(values) || 'no days'} of notice`,
      }),
      paragraphs('reason', 'Reason', {hint: 'You need not give one.'}),
      paragraphs('handover', 'Handover', {
        offer: () =>
          'Before I leave, I will complete the work in hand, document what remains and help whoever takes over my responsibilities.',
      }),
      paragraphs('thanks', 'Thanks', {
        offer: () =>
          'Thank you for the support and the opportunities that I have had here. I have learnt a great deal, and I wish you and the team every success.',
      }),
    ]),
  ],
  fileName: values => ['Resignation letter', values.name],
  derive: (values, printed) => ({
    ...employeeLetterhead(printed),
    notice: noticeOf(values),
  }),
};
