import {
  insertTable,
  prefixOf,
  toggleHeading,
  toggleList,
  toggleQuote,
} from './markdown_blocks';
import {firstLine} from './markdown_lines';
import {insertLink, marksAround, toggleSpan} from './markdown_spans';

/** What the toolbar runs in a Markdown file. These write marks into the text. */
export const MARKDOWN_COMMANDS = {
  bold: () => toggleSpan('bold'),
  italic: () => toggleSpan('italic'),
  code: () => toggleSpan('code'),
  link: insertLink,
  heading: toggleHeading,
  list: toggleList,
  quote: toggleQuote,
  insertTable,
};

/** Which of those are on at the selection. */
export function markdownStatus(state) {
  const line = firstLine(state);
  const {heading, list, quote} = prefixOf(line.text);
  const isIn = name => Boolean(marksAround(line, name));
  return {
    bold: isIn('bold'),
    italic: isIn('italic'),
    code: isIn('code'),
    quote: Boolean(quote),
    heading,
    list,
  };
}
