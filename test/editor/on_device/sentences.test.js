import {splitSentences} from '../../../src/editor/on_device/text/sentences';

test.each([
  [['Pay Rs. 500 to Dr. A. Rao.', 'Keep the bill.']],
  [['4.2. Pay by 31.03.2025.', 'Is that clear?', '“Yes.”', 'Good.']],
  [['Bring pens, ink, etc. and paper.']],
])('%j are the sentences of their text', sentences => {
  const found = splitSentences(sentences.join(' '));
  expect(found.map(({text}) => text)).toEqual(sentences);
});
