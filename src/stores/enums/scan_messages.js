const beforeLosingText = (verb, what, message) => ({
  title: `${verb} ${what}?`,
  message,
  choices: [
    {label: verb, value: true, kind: 'danger'},
    {label: 'Cancel', kind: 'plain'},
  ],
});

export const QUESTIONS = {
  retake: beforeLosingText(
    'Retake',
    'this page',
    'The new photo’s text will replace your corrections.',
  ),
  remove: beforeLosingText('Remove', 'this page', 'Its text will be lost.'),
  discard: beforeLosingText(
    'Discard',
    'this scan',
    'Its text isn’t in a document yet.',
  ),
};

export const MESSAGES = {
  no_text: {tone: 'warning', message: 'No text found; try better light.'},
  failed: {tone: 'error', title: 'Couldn’t scan the page'},
  not_inserted: {
    tone: 'warning',
    title: 'Couldn’t insert the text here',
    message: 'Your scan is kept. Tap somewhere else, and choose Scan again.',
  },
};
