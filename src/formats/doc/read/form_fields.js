import {readStrings} from './arrays';
import {bits, Cursor, sliceAt, u16, u32} from './bytes';

const UNTOUCHED = 25;

/** A check box or drop-down list, from its FFData: `{value, choices}`. */
export function readFormField(data, at) {
  const bytes = sliceAt(data, at, u32(data, at));
  const cursor = new Cursor(bytes, u16(bytes, 4));
  const chosen = bits(u16(cursor.take(10), 4), 2, 5);
  cursor.endedString();
  const initial = cursor.u16();
  // Its format, two help texts and two macros.
  cursor.repeat(5, () => cursor.endedString());
  return {
    value: chosen === UNTOUCHED ? initial : chosen,
    choices: readStrings(bytes.subarray(cursor.at)),
  };
}
