import {anyOf, pattern, spansOf} from './patterns';

const BREAK = /[.!?।]["'’”)\]]?\s+(?![\s\p{Ll}])|[。\n]/gu;

const ABBREVIATION = pattern('i')`(?:^|[\s(.])${anyOf(`
  [a-z] mr mrs ms dr prof sr jr st smt shri rs re no nos pvt ltd inc co corp
  vs viz approx art sec para fig vol col pp jan feb mar apr jun jul aug sept? oct nov dec
`)}\.$`;

const CLAUSE_NUMBER = /^[\d.]{1,12}$/;

const endsSentence = text =>
  !ABBREVIATION.test(text.slice(-9)) && !CLAUSE_NUMBER.test(text);

const LONGEST_HEADING = 70;

/** The sentences of a text, as `{text, start}`. "Rs. 500" and "Dr. Rao" stay whole. */
export function splitSentences(text) {
  const ends = spansOf(text, BREAK)
    .filter(({start}) => endsSentence(text.slice(0, start + 1)))
    .map(({end}) => end);
  return [0, ...ends]
    .map((start, index) => {
      const piece = text.slice(start, ends[index]);
      return {text: piece.trim(), start: start + piece.search(/\S/)};
    })
    .filter(sentence => sentence.text);
}

// Judged by its look, since plain text has no styles and many Word files use none.
const looksLikeHeading = ({text, label, isListItem}) =>
  !label &&
  !isListItem &&
  text.length <= LONGEST_HEADING &&
  /\p{L}/u.test(text) &&
  !/[.!?;,।]\s*$|\p{L}\s*[:\t]\s*\S|^\s*[-*•☐]\s/u.test(text);

/** Each sentence of a document, with its paragraph, its cell's label and the heading above it. */
export function sentencesIn(paragraphs) {
  let heading = '';
  return paragraphs.flatMap(paragraph => {
    const isHeading = looksLikeHeading(paragraph);
    const sentences = splitSentences(paragraph.text).map(({text}, index) => ({
      text,
      paragraphId: paragraph.id,
      label: paragraph.label,
      number: paragraph.number,
      heading,
      isHeading,
      isOpening: index === 0,
    }));
    heading = isHeading ? paragraph.text : heading;
    return sentences;
  });
}
