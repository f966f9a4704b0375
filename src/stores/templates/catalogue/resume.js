import {joined} from '../content';
import {
  group,
  HALF,
  list,
  name,
  paragraphs,
  REQUIRED,
  section,
  text,
} from '../fields';
import {APPLICANT, contactLine} from '../letter_fields';

export default {
  id: 'resume',
  category: 'Career',
  title: 'Resume/CV',
  fields: [
    ...section('About you', [
      ...APPLICANT,
      text('website', 'Website or profile', {keyboard: 'url'}),
      paragraphs('summary', 'Summary', {
        hint: 'Two or three sentences on what you do best.',
      }),
    ]),
    ...section('Experience', [
      group('jobs', 'Job', [
        name('role', 'Job title', REQUIRED),
        name('employer', 'Employer'),
        name('place', 'Location'),
        name('from', 'From', {...HALF, placeholder: 'e.g. June 2022'}),
        name('to', 'To', {...HALF, placeholder: 'e.g. Present'}),
        list('achievements', 'Achievements'),
      ]),
    ]),
    ...section('Education', [
      group('courses', 'Course', [
        name('degree', 'Qualification', REQUIRED),
        name('school', 'School or university'),
        text('years', 'Years', {...HALF, placeholder: 'e.g. 2016–19'}),
        text('grade', 'Grade', HALF),
      ]),
    ]),
    ...section('Strengths', [
      list('skills', 'Skills', {print: joined}),
      list('awards', 'Certificates and awards'),
      name('languages', 'Languages'),
    ]),
  ],
  fileName: values => ['Resume', values.name],
  derive: (values, printed) => ({
    contact: contactLine(printed),
    jobs: printed.jobs.map(job => ({
      ...job,
      years: joined([job.from, job.to], ' – '),
      details: joined([job.employer, job.place]),
    })),
    courses: printed.courses.map(course => ({
      ...course,
      details: joined([course.school, course.grade]),
    })),
  }),
};
