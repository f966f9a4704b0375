import range from 'lodash-es/range';
import MarkdownIt from 'markdown-it';

const MOST_LINES = 30;
const FRONT_MATTER = /^---\n(\w+:.*?\n)---$/ms;

const parser = new MarkdownIt().disable('inline');

const rowsIn = (tokens, type, level) =>
  tokens
    .filter(token => token.type === type && token.level === level)
    .map(({map}) => map[0]);

const everyLine = ([{map}]) => range(...map);

/*
 * How a long block is cut: the lines at which it can be, and how to `resume` it so that
 * the lines from there on are Markdown of their own.
 */
const CUTS = {
  bullet_list_open: {places: tokens => rowsIn(tokens, 'list_item_open', 1)},
  ordered_list_open: {
    places: tokens => rowsIn(tokens, 'list_item_open', 1),
    resume: (text, [first], index) =>
      text.replace(/\d+/, parseInt(first, 10) + index),
  },
  table_open: {
    places: tokens => rowsIn(tokens, 'tr_open', 2),
    resume: (text, [heading, rule]) => `${heading}\n${rule}\n${text}`,
  },
  fence: {
    places: tokens => everyLine(tokens).slice(0, -1),
    resume: (text, [fence]) => `${fence}\n${text}`,
  },
};

function piecesOf(tokens, lines) {
  const [
    {
      type,
      map: [start, end],
    },
  ] = tokens;
  const {places = everyLine, resume} = CUTS[type] ?? {};
  const cuts = [{line: start}];
  places(tokens).forEach((line, index) => {
    if (line - cuts.at(-1).line >= MOST_LINES) {
      cuts.push({line, index});
    }
  });
  const opening = lines.slice(start, start + 2);
  return cuts.map(({line, index}, number) => {
    const text = lines.slice(line, cuts[number + 1]?.line ?? end).join('\n');
    const isContinued = number > 0;
    return {
      text: isContinued && resume ? resume(text, opening, index) : text,
      isContinued,
    };
  });
}

/**
 * Cuts Markdown into `pieces` that can each be drawn alone and quickly. They share the
 * link `references`, wherever in the file those were defined.
 */
export function splitMarkdown(markdown) {
  const text = markdown.startsWith('---')
    ? markdown.replace(FRONT_MATTER, '```\n$1```')
    : markdown;
  const env = {references: {}};
  const blocks = [];
  for (const token of parser.parse(text, env)) {
    if (token.level === 0 && token.map) {
      blocks.push([]);
    }
    blocks.at(-1).push(token);
  }
  const lines = text.split('\n');
  return {pieces: blocks.flatMap(tokens => piecesOf(tokens, lines)), ...env};
}
