/** The words of each of the panel's tabs. `onDevice` says what its answer there really is. */
export const TABS = {
  brief: {
    icon: 'document',
    run: 'Get brief',
    working: 'Reading the document…',
    title: 'The gist, in a minute',
    about:
      'What matters, what to do and by when. Tap a line to see its source.',
    onDevice: 'Sentences picked out of the document by rule, not a summary.',
  },
  ask: {
    icon: 'comment',
    run: 'Send question',
    working: 'Looking for the answer…',
    title: 'Ask about this document',
    about: 'Answers cite the text, so that you can check them.',
    onDevice: 'A search for your words, not a written answer.',
  },
  rewrite: {
    icon: 'edit',
    run: 'Suggest rewrites',
    working: 'Rewriting…',
    title: 'Say it another way',
    about: 'Compare each paragraph, and keep only the changes that you like.',
    nothing: 'No changes to suggest.',
  },
  fix: {
    icon: 'check',
    run: 'Check text',
    working: 'Checking the text…',
    title: 'Catch slips before you send',
    about:
      'Corrections come as a checklist. Nothing changes until you apply it.',
    onDevice: 'Checked against an English word list and a few simple rules.',
    nothing: 'No mistakes found.',
  },
};
