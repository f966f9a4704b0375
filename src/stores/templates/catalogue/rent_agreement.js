import {addMonths} from 'date-fns/addMonths';
import {subDays} from 'date-fns/subDays';
import {
  address,
  choice,
  date,
  dateOfWriting,
  formatDate,
  HALF,
  inOneLine,
  list,
  name,
  period,
  REQUIRED,
  rupees,
  section,
  wholeNumber,
} from '../fields';

const PAYERS = ['Tenant', 'Landlord'];
const ENDINGS = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

/** The day before the same date `term` months on, or the end of a month that lacks that date. */
function lastDayOf({start, term}) {
  const later = addMonths(start, term);
  return later.getDate() === start.getDate() ? subDays(later, 1) : later;
}

export default {
  id: 'rent_agreement',
  category: 'Personal',
  title: 'Rent agreement',
  fields: [
    ...section('Parties', [
      name('landlord', 'Landlord’s name', REQUIRED),
      address('landlordAddress', 'Landlord’s address', {print: inOneLine}),
      name('tenant', 'Tenant’s name', REQUIRED),
      address('tenantAddress', 'Tenant’s permanent address', {
        print: inOneLine,
      }),
    ]),
    ...section('Property', [
      address('property', 'Property address', {...REQUIRED, print: inOneLine}),
      list('fittings', 'Furniture and fittings'),
    ]),
    ...section('Terms', [
      date('start', 'Start date', REQUIRED),
      period('term', 'Term', 'month', {
        ...REQUIRED,
        ...HALF,
        offer: () => '11',
      }),
      period('notice', 'Notice', 'month', {
        ...REQUIRED,
        ...HALF,
        offer: () => '1',
      }),
      rupees('rent', 'Monthly rent', REQUIRED),
      wholeNumber('dueDay', 'Day of the month it is due', {
        ...REQUIRED,
        most: 31,
        offer: () => '5',
        print: day => `${day}${ENDINGS[day] ?? 'th'}`,
      }),
      rupees('deposit', 'Security deposit'),
      choice('utilities', 'Who pays for utilities', PAYERS),
      choice('maintenance', 'Who pays society charges', PAYERS),
      list('clauses', 'Other terms'),
    ]),
    ...section('Signing', [
      dateOfWriting('Date of the agreement'),
      name('city', 'Place of signing', {
        hint: 'Stamp duty and registration differ by state. Check yours before you sign.',
      }),
      name('firstWitness', 'First witness'),
      name('secondWitness', 'Second witness'),
    ]),
  ],
  fileName: values => ['Rent agreement', values.tenant],
  derive: values => ({
    end: formatDate(lastDayOf(values)),
    hasDeposit: values.deposit?.gt(0),
  }),
};
