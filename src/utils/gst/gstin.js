import sum from 'lodash-es/sum';
import {ensure} from '../input_error';
import {findState} from './states';

const BASE = 36;

function checkCharacterOf(characters) {
  const total = sum(
    [...characters].map((character, index) => {
      const product = parseInt(character, BASE) * (1 + (index % 2));
      return Math.floor(product / BASE) + (product % BASE);
    }),
  );
  return ((BASE - (total % BASE)) % BASE).toString(BASE).toUpperCase();
}

export const stateOfGstin = gstin => findState(gstin.slice(0, 2));

export function readGstin(text) {
  const gstin = text.replace(/[\s-]/g, '').toUpperCase();
  ensure(/^[A-Z\d]{15}$/.test(gstin), 'A GSTIN has 15 letters and digits.');
  ensure(stateOfGstin(gstin), 'A GSTIN starts with a state’s two-digit code.');
  ensure(
    gstin.endsWith(checkCharacterOf(gstin.slice(0, -1))),
    'This GSTIN is not valid: its check character doesn’t match. Look for a typo.',
  );
  return gstin;
}
