import {readGstin, stateOfGstin} from '../../utils/gst/gstin';
import {
  findState,
  formatState,
  readState,
  statesStartingWith,
} from '../../utils/gst/states';
import {ensure} from '../../utils/input_error';
import {readNumber} from '../../utils/typed_values';
import {kindOfField} from './fields';

export const gstin = kindOfField({
  keyboard: 'code',
  read: readGstin,
  explain: value => `State: ${formatState(stateOfGstin(value))}`,
});

export const state = kindOfField({
  keyboard: 'words',
  read: readState,
  print: formatState,
  explain: formatState,
  complete: typed =>
    typed && !findState(typed)
      ? statesStartingWith(typed).map(({name}) => name)
      : [],
});

export function readPercent(typed) {
  const percent = readNumber(typed.replace(/%$/, ''));
  ensure(percent.lte(100), 'Enter a percentage from 0 to 100.');
  return percent;
}

export const ifsc = kindOfField({
  keyboard: 'code',
  read(typed) {
    const code = typed.replace(/\s/g, '').toUpperCase();
    ensure(
      /^[A-Z]{4}0[A-Z\d]{6}$/.test(code),
      'An IFSC has four letters, a zero, and six more letters or digits.',
    );
    return code;
  },
});
