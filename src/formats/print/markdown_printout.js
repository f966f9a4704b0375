import MarkdownIt from 'markdown-it';
import {font} from '../layout/fonts';
import {html, voidHtml} from '../layout/html';
import {splitMarkdown} from '../text/split_markdown';
import {escapeText} from '../xml/write_xml';
import {printableAddress} from './links';
import {sectionSetup} from './section_setup';

const TASK = /<li([^>]*)>\s*(<p class="paragraph[^>]*>)\[([ x])\] /gi;

const parser = new MarkdownIt({linkify: true});

const code = ({content}) =>
  html('div', {class: 'paragraph code'}, escapeText(content));

const cell = token =>
  `<td style="${token.attrGet('style') ?? ''}"><p class="paragraph">`;

// Pages are cut between the lines of a `.paragraph`, so all text must be in one.
const RULES = {
  paragraph_open: ({hidden}) =>
    `<p class="paragraph${hidden ? ' tight' : ''}">`,
  // The space parts a long paragraph's pieces.
  paragraph_close: () => ' </p>',
  heading_open: ({tag}) =>
    `<${tag} class="paragraph" data-keep-next data-whole>`,
  softbreak: () => ' ',
  hardbreak: () => '<br>',
  code_block: code,
  fence: code,
  tr_open: () => '<tr data-whole>',
  th_open: cell,
  td_open: cell,
  th_close: () => '</p></td>',
  td_close: () => '</p></td>',
  link_open: token =>
    voidHtml('a', {href: printableAddress(token.attrGet('href'))}),
  // As in the preview, a picture that the file does not hold is named and never fetched.
  image(token) {
    const src = token.attrGet('src');
    return src.startsWith('data:image/')
      ? voidHtml('img', {src, alt: token.content})
      : html('em', {}, escapeText(token.content));
  },
};

for (const [type, render] of Object.entries(RULES)) {
  parser.renderer.rules[type] = (tokens, index) => render(tokens[index]);
}

const withTickBoxes = rendered =>
  rendered.replace(
    TASK,
    (_, attributes, paragraph, tick) =>
      `<li${attributes} data-task="${tick === ' ' ? 'open' : 'done'}">${paragraph}`,
  );

/** The printout of Markdown, rendered. */
export function markdownPrintout(markdown, pageSize) {
  const {pieces, references} = splitMarkdown(markdown);
  let taken = 0;

  function* blocks() {
    for (const {text, isContinued} of pieces) {
      taken++;
      const block = withTickBoxes(parser.render(text, {references}));
      yield isContinued ? block.replace(/^<\w+/, '$& data-continues') : block;
    }
  }

  return {
    sections: [{setup: sectionSetup(null, pageSize), blocks: blocks()}],
    progress: () => taken / (pieces.length || 1),
    pageStyle: font('Calibri'),
    isMarkdown: true,
  };
}
