export const QUESTIONS = {
  retake: {
    title: 'Retake this page?',
    message: 'The new photo’s text will replace your corrections.',
    verb: 'Retake',
  },
  remove: {
    title: 'Remove this page?',
    message: 'Its text will be lost.',
    verb: 'Remove',
  },
  discard: {
    title: 'Discard this scan?',
    message: 'Its text isn’t in a document yet.',
    verb: 'Discard',
  },
};

export const MESSAGES = {
  no_text: {tone: 'warning', message: 'No text found; try better light.'},
  not_inserted: {
    tone: 'warning',
    title: 'Couldn’t insert the text here',
    message: 'Your scan is kept. Tap somewhere else, and choose Scan again.',
  },
};
