const IN_WORD = 'It is saved just as it is, and can be changed in Word.';

const keptAsIs = title => ({
  title,
  message: `It can’t be edited here. ${IN_WORD}`,
});

const notDrawn = title => ({
  title,
  message: `It can’t be shown here. ${IN_WORD}`,
});

const trackedChange = title => ({
  title,
  message:
    'It is locked until someone accepts or rejects it in Word, and is saved just as it is.',
});

const reference = title => ({
  title,
  message:
    'Its mark is locked, so that its text is not lost. Tap the mark to read it.',
});

const notRemoved = part => ({
  title: `This ${part} can’t be removed`,
  message:
    'It holds locked content, such as a field or a tracked change, which would be lost.',
});

/** Why something cannot be edited, by the reason that the page gives. */
export const LOCKS = {
  field: {
    title: 'Field',
    message:
      'Word fills this in, so it is locked here and saved just as it is.',
  },
  control: keptAsIs('Content control'),
  insertion: trackedChange('Tracked change: inserted text'),
  deletion: trackedChange('Tracked change: deleted text'),
  textbox: keptAsIs('Text box'),
  equation: keptAsIs('Equation'),
  rule: keptAsIs('Line'),
  section: {
    title: 'Section break',
    message: `It holds the page setup of what comes before it. ${IN_WORD}`,
  },
  object: notDrawn('Embedded object'),
  embedded: notDrawn('Embedded document'),
  chart: notDrawn('Chart'),
  diagram: notDrawn('Diagram'),
  picture: notDrawn('Picture'),
  shape: notDrawn('Shape'),
  unknown: keptAsIs('Other content'),
  footnote: reference('Footnote'),
  endnote: reference('Endnote'),
  comment: reference('Comment'),
  locked: {
    title: 'Locked text',
    message: 'The document’s author has locked this part against edits.',
  },
  bound: {
    title: 'Linked text',
    message:
      'Word fills this in from the document’s data, and would undo an edit made here.',
  },
  row: notRemoved('row'),
  column: notRemoved('column'),
  table: notRemoved('table'),
};

/** What to say before the first edit, by what the file's settings ask for. */
export const CAUTIONS = {
  protected:
    'This document is protected: its author has restricted editing in Word.',
  tracking:
    'This document tracks changes, but edits made here will not be tracked.',
};
