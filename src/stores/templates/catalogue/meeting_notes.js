import {joined} from '../content';
import {
  date,
  dateOfWriting,
  group,
  HALF,
  inOneLine,
  list,
  name,
  paragraphs,
  REQUIRED,
  section,
  text,
} from '../fields';

export default {
  id: 'meeting_notes',
  category: 'Notes',
  title: 'Meeting notes',
  fields: [
    ...section('Meeting', [
      text('title', 'Title', REQUIRED),
      dateOfWriting(),
      text('time', 'Time', HALF),
      name('place', 'Place', HALF),
      list('attendees', 'Attendees', {keyboard: 'words', print: inOneLine}),
      name('author', 'Notes taken by'),
    ]),
    ...section('What was said', [
      list('agenda', 'Agenda'),
      paragraphs('discussion', 'Discussion'),
      list('decisions', 'Decisions'),
    ]),
    ...section('What happens next', [
      group('actions', 'Action', [
        text('task', 'Task', REQUIRED),
        name('owner', 'Owner'),
        date('due', 'Due date'),
      ]),
      date('next', 'Next meeting'),
    ]),
  ],
  fileName: values => ['Meeting notes', values.title],
  derive: (values, printed) => ({
    occasion: joined([printed.date, printed.time, printed.place]),
  }),
};
