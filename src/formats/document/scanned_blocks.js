import {buildParagraph, buildText} from './build';

// A dash before a figure is a minus sign.
const BULLET = /^([•●○◦▪■·*]|[–-](?!\s+[\d₹$€£]))\s+/;
const NUMBER = /^([1-9]\d?)\.\s+/;

const numberOf = text => Number(NUMBER.exec(text)?.[1]);

/**
 * Paragraphs for a blank file, with printed bullets and numbers as real lists. A number
 * stays text unless Word, counting from 1, will show that same number.
 */
export function scannedBlocks(texts) {
  const bullets = {kind: 'bullet', numId: 1};
  let numbers = {kind: 'decimal', numId: bullets.numId};
  let expected = null;

  return texts.map((text, index) => {
    const item = (marker, list) =>
      buildParagraph(buildText(text.replace(marker, '')), {list});
    if (BULLET.test(text)) {
      return item(BULLET, bullets);
    }
    const number = numberOf(text);
    if (
      number === 1 &&
      texts
        .slice(index + 1)
        .map(numberOf)
        .find(Boolean) === 2
    ) {
      numbers = {...numbers, numId: numbers.numId + 1};
      expected = 1;
    }
    if (number === expected) {
      expected += 1;
      return item(NUMBER, numbers);
    }
    return buildParagraph(buildText(text));
  });
}
