import {bits, Cursor} from './bytes';

const OPERAND_SIZES = [1, 1, 2, 4, 2, 2, null, 3];
const DEFINE_TABLE = 0xd608;

const operandSize = (code, cursor) =>
  OPERAND_SIZES[bits(code, 13, 3)] ??
  (code === DEFINE_TABLE ? Math.max(cursor.u16() - 1, 0) : cursor.u8());

/** A grpprl ([MS-DOC] 2.2.5): changes to properties, each as `{code, operand}`. */
export function readSprms(bytes) {
  const cursor = new Cursor(bytes);
  return cursor.repeat(Infinity, () => {
    const code = cursor.u16();
    return {code, operand: cursor.take(operandSize(code, cursor))};
  });
}

/** The same, for a grpprl that follows its two-byte size. */
export function readSprmsAt(bytes, at) {
  const cursor = new Cursor(bytes, at);
  return readSprms(cursor.take(cursor.u16()));
}

/** The operand of the last sprm with a code, which is the one that counts. */
export const operandOf = (sprms, wanted) =>
  sprms.findLast(({code}) => code === wanted)?.operand;

export const isSet = (sprms, code) =>
  bits(operandOf(sprms, code)?.[0], 0) === 1;
