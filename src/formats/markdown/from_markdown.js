import MarkdownIt from 'markdown-it';
import {
  buildParagraph,
  buildTable,
  buildText,
  marksFor,
} from '../document/build';
import {documentOf} from '../document/groups';
import {isSafeLink} from '../document/links';

const DEEPEST_HEADING = 3;
const DEEPEST_LIST = 8;

/** markdown-it's flat tokens as a tree of `{token, children}`. */
function treeOf(tokens) {
  const open = [{children: []}];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
    } else {
      const node = {token, children: treeOf(token.children ?? [])};
      open.at(-1).children.push(node);
      if (token.nesting > 0) {
        open.push(node);
      }
    }
  }
  return open[0].children;
}

const FORMATS = {
  strong: () => ({bold: true}),
  th: () => ({bold: true}),
  em: () => ({italic: true}),
  s: () => ({strike: true}),
  a(token) {
    const href = token.attrGet('href');
    return isSafeLink(href) && {href, underline: true, color: '0563C1'};
  },
};

function inlinesOf({token, children}, outer = {}) {
  const format = {...outer, ...FORMATS[token.tag]?.(token)};
  if (children.length > 0) {
    return children.flatMap(child => inlinesOf(child, format));
  }
  // Models write <br> for a line break in a cell, where Markdown has none.
  const text = token.tag === 'br' ? '\n' : token.content;
  return buildText(text.replace(/<br ?\/?>/g, '\n'), marksFor(format));
}

function table({children}) {
  const cell = node => {
    const align = node.token.attrGet('style')?.replace('text-align:', '');
    return [buildParagraph(inlinesOf(node), {align})];
  };
  const rows = children.flatMap(section => section.children);
  // Word joins tables that touch, and needs a paragraph after the last.
  return [
    buildTable(rows.map(row => row.children.map(cell))),
    buildParagraph(),
  ];
}

const listOf = kind => (node, context) => {
  const level = Math.min(context.depth, DEEPEST_LIST);
  const list = {numId: context.numIdFor(kind, level, node.token), level, kind};
  const inside = {...context, depth: context.depth + 1};
  return node.children.flatMap(({children: [first, ...rest]}) =>
    first?.token.tag === 'p'
      ? [buildParagraph(inlinesOf(first), {list}), ...blocksOf(rest, inside)]
      : [
          buildParagraph([], {list}),
          ...blocksOf(first ? [first, ...rest] : [], inside),
        ],
  );
};

const code = ({token}) => buildParagraph(buildText(token.content.trimEnd()));

const BLOCKS = {
  paragraph_open: node => buildParagraph(inlinesOf(node)),
  heading_open(node) {
    const level = Math.min(node.token.tag[1], DEEPEST_HEADING);
    return buildParagraph(inlinesOf(node), {style: `Heading${level}`});
  },
  bullet_list_open: listOf('bullet'),
  ordered_list_open: listOf('decimal'),
  table_open: table,
  code_block: code,
  fence: code,
  hr: () => buildParagraph(),
};

const blocksOf = (nodes, context) =>
  nodes.flatMap(
    node =>
      BLOCKS[node.token.type]?.(node, context) ??
      blocksOf(node.children, context),
  );

/** Each list counts from 1, but one that starts higher carries on from the last. */
function listNumbers() {
  const latest = {};
  let count = 0;
  return (kind, level, token) => {
    const key = `${kind} ${level}`;
    latest[key] = (token.attrGet('start') > 1 && latest[key]) || ++count;
    return latest[key];
  };
}

/** Markdown as a document with real headings, lists and tables, for a file that has no lists yet. */
export function documentFromMarkdown(markdown) {
  const tree = treeOf(new MarkdownIt().parse(markdown, {}));
  const blocks = blocksOf(tree, {depth: 0, numIdFor: listNumbers()});
  return documentOf(blocks.length > 0 ? blocks : [buildParagraph()]);
}
