import {ensure} from '../input_error';

// The code, the name, and what else people call it.
const STATES = [
  ['01', 'Jammu and Kashmir', 'JK', 'J&K'],
  ['02', 'Himachal Pradesh', 'HP'],
  ['03', 'Punjab', 'PB'],
  ['04', 'Chandigarh', 'CH'],
  ['05', 'Uttarakhand', 'UK'],
  ['06', 'Haryana', 'HR'],
  ['07', 'Delhi', 'DL', 'New Delhi'],
  ['08', 'Rajasthan', 'RJ'],
  ['09', 'Uttar Pradesh', 'UP'],
  ['10', 'Bihar', 'BR'],
  ['11', 'Sikkim', 'SK'],
  ['12', 'Arunachal Pradesh', 'AR'],
  ['13', 'Nagaland', 'NL'],
  ['14', 'Manipur', 'MN'],
  ['15', 'Mizoram', 'MZ'],
  ['16', 'Tripura', 'TR'],
  ['17', 'Meghalaya', 'ML'],
  ['18', 'Assam', 'AS'],
  ['19', 'West Bengal', 'WB'],
  ['20', 'Jharkhand', 'JH'],
  ['21', 'Odisha', 'OD', 'Orissa'],
  ['22', 'Chhattisgarh', 'CG'],
  ['23', 'Madhya Pradesh', 'MP'],
  ['24', 'Gujarat', 'GJ'],
  ['26', 'Dadra and Nagar Haveli and Daman and Diu', 'DH', 'Daman and Diu'],
  ['27', 'Maharashtra', 'MH'],
  ['29', 'Karnataka', 'KA'],
  ['30', 'Goa', 'GA'],
  ['31', 'Lakshadweep', 'LD'],
  ['32', 'Kerala', 'KL'],
  ['33', 'Tamil Nadu', 'TN'],
  ['34', 'Puducherry', 'PY', 'Pondicherry'],
  ['35', 'Andaman and Nicobar Islands', 'AN'],
  ['36', 'Telangana', 'TG', 'TS'],
  ['37', 'Andhra Pradesh', 'AP'],
  ['38', 'Ladakh', 'LA'],
  ['96', 'Other Country'],
  ['97', 'Other Territory'],
];

// Union territories with no legislature levy UTGST in place of SGST.
const LEVY_UTGST = ['04', '26', '31', '35', '38', '97'];

const keyOf = text =>
  text
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[\s.()-]/g, '');

const states = STATES.map(([code, name, ...others]) => ({
  code,
  name,
  localTax: LEVY_UTGST.includes(code) ? 'UTGST' : 'SGST',
  keys: [code, name, code + name, name + code, ...others].map(keyOf),
}));

export const findState = text =>
  states.find(({keys}) => keys.includes(keyOf(text)));

export const statesStartingWith = text =>
  states.filter(({keys}) => keys.some(key => key.startsWith(keyOf(text))));

export const formatState = ({code, name}) => `${name} (${code})`;

export function readState(text) {
  const state = findState(text.padStart(2, '0'));
  ensure(state, 'Enter a state or its GST code, such as Kerala or 32.');
  return state;
}
