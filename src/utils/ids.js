import {customAlphabet} from 'nanoid/non-secure';

/** An id that is safe as a file name, also where names ignore case. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
