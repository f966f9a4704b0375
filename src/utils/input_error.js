/** Says why typed text can't be used, in words for the user. */
export class InputError extends Error {}

export function ensure(isRight, message) {
  if (!isRight) {
    throw new InputError(message);
  }
}
