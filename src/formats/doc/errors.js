import {asFileError, FileError} from '../file_error';

export const oldFormatError = () =>
  new FileError('old-format', {
    message:
      'This file is from Word 95 or older. Open it in Word and save it as .docx.',
  });

export const asConversionError = error =>
  Object.assign(asFileError(error), {
    title: "This file couldn't be converted.",
  });

export function assertIntact(isIntact) {
  if (!isIntact) {
    throw new FileError('damaged');
  }
}
