import {MAX_DEPTH, MAX_PART_MB, MAX_UNPACKED_MB} from './limits';

const NEW_COPY = 'Ask the sender for a new copy.';
const SPLIT_IT = 'Split it into smaller documents on a computer.';

const MESSAGES = {
  damaged: `This file is damaged, so it can’t be opened. ${NEW_COPY}`,
  empty: `This file is empty. ${NEW_COPY}`,
  encrypted:
    'This file is protected by a password. Remove the password in Word, then open it again.',
  'other-format': 'This file is not a Word document.',
  doctype: `This file holds a DOCTYPE, which Word never writes and which is not safe to read. ${NEW_COPY}`,
  'part-too-large': `A part of this file is too large: the limit is ${MAX_PART_MB} MB unpacked. ${SPLIT_IT}`,
  'parts-too-large': `This file’s parts are too large: the limit is ${MAX_UNPACKED_MB} MB in all, unpacked. ${SPLIT_IT}`,
  'too-many-parts': `This file has too many parts: the limit is 10,000. ${SPLIT_IT}`,
  'too-deep': `This file’s content is nested too deeply: the limit is a depth of ${MAX_DEPTH}. ${NEW_COPY}`,
};

/**
 * A fault of the user's file. Its message names the cause and is fit to show.
 * A `title` takes the place of the banner's usual one.
 */
export class FileError extends Error {
  constructor(code, {message = MESSAGES[code], title, cause} = {}) {
    super(message, {cause});
    this.name = 'FileError';
    this.code = code;
    this.title = title;
  }
}

/** Blames the file for what a parser threw, unless the cause is already named. */
export const asFileError = error =>
  error instanceof FileError ? error : new FileError('damaged', {cause: error});
