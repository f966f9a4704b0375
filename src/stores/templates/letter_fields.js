import {joined} from './content';
import {
  address,
  email,
  HALF,
  inOneLine,
  name,
  phone,
  REQUIRED,
  section,
} from './fields';

export const CONTACT = [phone('phone', 'Phone'), email('email', 'Email')];

export const contactLine = printed =>
  joined([printed.city, printed.phone, printed.email, printed.website]);

export const APPLICANT = [
  name('name', 'Full name', REQUIRED),
  name('headline', 'Headline', {placeholder: 'e.g. Senior Accountant'}),
  name('city', 'City'),
  ...CONTACT,
];

export const EMPLOYEE = section('About you', [
  name('name', 'Full name', REQUIRED),
  name('role', 'Job title'),
  name('department', 'Department', HALF),
  name('employeeId', 'Employee ID', {...HALF, keyboard: 'code'}),
  ...CONTACT,
]);

export const employeeLetterhead = printed => ({
  headline: joined([
    printed.role,
    printed.department,
    printed.employeeId && `Employee ID ${printed.employeeId}`,
  ]),
  contact: contactLine(printed),
});

export const addressee = companyOptions =>
  section('Addressed to', [
    name('recipient', 'Recipient’s name'),
    name('recipientRole', 'Recipient’s job title'),
    name('company', 'Company', companyOptions),
    address('companyAddress', 'Address'),
  ]);

export const COMPANY = section('Company', [
  name('company', 'Company name', REQUIRED),
  address('companyAddress', 'Company address', {print: inOneLine}),
  ...CONTACT,
]);

export const SIGNATORY = section('Signed by', [
  name('signatory', 'Signatory’s name'),
  name('signatoryRole', 'Signatory’s job title'),
]);

export const REFERENCE = name('reference', 'Reference number', {
  keyboard: 'code',
});
