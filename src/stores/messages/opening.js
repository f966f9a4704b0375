import {MAX_FILE_MB, SLOW_FILE_MB} from '../enums/file_sizes';

export const LARGE_FILE = {
  tone: 'warning',
  message: `This file is over ${SLOW_FILE_MB} MB, so performance may be slow.`,
};

export const earlierWork = restore => ({
  message: 'You have earlier changes to this file that were never saved.',
  actions: [{label: 'Restore', onPress: restore}],
});

/** Why a file did not open. `remove` takes it off the recents, if it is among them. */
export function failureToOpen({code, title, message}, name, remove) {
  if (code === 'unavailable') {
    return {
      tone: 'warning',
      title: 'File no longer available',
      message: `“${name}” was moved or deleted, or Deckle can’t reach it now. Look for it with Open file.`,
      actions: remove && [{label: 'Remove', onPress: remove}],
    };
  }
  return {
    tone: 'error',
    title: title ?? `Couldn’t open “${name}”`,
    message:
      code === 'too-large'
        ? `This file is too large: the limit is ${MAX_FILE_MB} MB. Split it into smaller documents on a computer.`
        : message,
  };
}
