const MESSAGES = {
  damaged:
    'This file is damaged, so it can’t be opened. Ask the sender for a new copy.',
  empty: 'This file is empty. Ask the sender for a new copy.',
  encrypted:
    'This file is protected by a password. Remove the password in Word, then open it again.',
  'other-format': 'This file is not a Word document.',
};

/** A fault of the user's file. Its message names the cause and is fit to show. */
export class FileError extends Error {
  constructor(code, {message = MESSAGES[code], cause} = {}) {
    super(message, {cause});
    this.name = 'FileError';
    this.code = code;
  }
}

/** Blames the file for what a parser threw, unless the cause is already named. */
export const asFileError = error =>
  error instanceof FileError ? error : new FileError('damaged', {cause: error});
