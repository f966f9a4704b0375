import memoize from 'lodash-es/memoize';
import {
  buildParagraph,
  buildTable,
  buildText,
} from '../../formats/document/build';
import {isSafeLink} from '../../formats/document/links';
import {runPropsOf, withRunProps} from '../../formats/document/runs';
import {marks, nodes, schema} from '../../formats/document/schema';
import {changeProps} from '../../formats/docx/props';
import {runChanges} from '../../formats/docx/run_format';
import {DEEPEST_LEVEL} from '../../formats/docx/styles/numbering';
import {linkFormat} from '../commands/links';
import {formatOf} from './html_format';
import {gridOf} from './html_grid';

const UNSEEN = /^(SCRIPT|STYLE|TEMPLATE|NOSCRIPT|IFRAME|OBJECT|TITLE|XML|svg)$/;
const BLOCKS =
  /^(P|DIV|H\d|LI|[OUD]L|D[DT]|PRE|BLOCKQUOTE|SECTION|ARTICLE|HEADER|FOOTER|FIG\w+|CAPTION|TR|HR)$/;
const ALIGNMENTS = {center: 'center', right: 'right', justify: 'both'};

const styleOf = element => element.getAttribute('style') ?? '';

// HTML holds an empty paragraph open with this, and a space at either end of what was copied.
const isSpacer = node => node.text === '\u00a0';

/** A paragraph's content without the last break or space, which a browser would not show. */
function asShown(inlines, isPreformatted) {
  const last = inlines.at(-1);
  const ending =
    last.isText && !isPreformatted
      ? buildText(last.text.replace(/ $/, ''), last.marks)
      : [last].filter(node => node.type !== nodes.break);
  const content = [...inlines.slice(0, -1), ...ending];
  return content.every(isSpacer)
    ? []
    : content.map(node =>
        isSpacer(node) ? schema.text(' ', node.marks) : node,
      );
}

/** Reads pasted HTML into blocks. Pictures are left out, so nothing is ever fetched. */
class HtmlReader {
  blocks = [];
  inlines = [];

  /** `markSet` is the look at the caret, and `makeList(kind)` gives a fresh list. */
  constructor(target) {
    this.target = target;
  }

  // Word writes its lists as plain paragraphs, with a style that names the list and level.
  wordList = memoize((_id, label) =>
    this.target.makeList(/[\da-z][.)]/i.test(label) ? 'decimal' : 'bullet'),
  );

  marksFor({href, ...format}) {
    const props = changeProps(
      'w:rPr',
      runPropsOf(this.target.markSet),
      runChanges(format),
    );
    return withRunProps(href ? [marks.link.create({href})] : [], props);
  }

  addText(text, context) {
    const last = this.inlines.at(-1);
    const isAfterSpace = !last || !last.isText || last.text.endsWith(' ');
    const collapsed = text.replace(/[ \t\r\n]+/g, ' ');
    const shown = context.isPreformatted
      ? text
      : collapsed.slice(isAfterSpace && collapsed.startsWith(' ') ? 1 : 0);
    this.inlines.push(...buildText(shown, this.marksFor(context.format)));
  }

  endParagraph({look, isPreformatted}) {
    if (this.inlines.length > 0) {
      this.blocks.push(
        buildParagraph(asShown(this.inlines, isPreformatted), look),
      );
    }
    this.inlines = [];
  }

  lookOf(element, {look}) {
    const [, heading] = /^H(\d)$/.exec(element.nodeName) ?? [];
    const [, listId, wordLevel] =
      /mso-list:\s*(l\d+) level(\d)/.exec(styleOf(element)) ?? [];
    const kind = {UL: 'bullet', OL: 'decimal'}[element.nodeName];
    const level = Math.min((look.list?.level ?? -1) + 1, DEEPEST_LEVEL);
    return {
      ...look,
      align: ALIGNMENTS[element.style.textAlign || element.align] ?? look.align,
      ...(heading && {
        style: this.target.styles.idNamed(`heading ${Math.min(heading, 3)}`),
      }),
      ...(kind && {list: {...this.target.makeList(kind, level), level}}),
      ...(listId && {
        list: {
          ...this.wordList(
            listId,
            element.querySelector('[style*=Ignore]')?.textContent,
          ),
          level: wordLevel - 1,
        },
      }),
    };
  }

  addTable(table, context) {
    const blocksIn = cell =>
      cell
        ? new HtmlReader(this.target).read(cell, {...context, look: {}})
        : [];
    const rows = gridOf(table).map(cells => cells.map(blocksIn));
    if (table.caption) {
      this.add(table.caption, context);
    }
    if (rows.length > 0) {
      // Word would join two tables that touch.
      this.blocks.push(
        ...(this.blocks.at(-1)?.isTextblock === false
          ? [buildParagraph()]
          : []),
        buildTable(rows),
      );
    }
  }

  addElement(element, outer) {
    const {nodeName} = element;
    const href =
      nodeName === 'A' &&
      isSafeLink(element.getAttribute('href')) &&
      element.href;
    const isBlock = BLOCKS.test(nodeName) || nodeName === 'TABLE';
    const context = {
      format: {
        ...outer.format,
        ...formatOf(element),
        ...(href && {href, color: null, ...linkFormat(this.target.styles)}),
      },
      look: isBlock ? this.lookOf(element, outer) : outer.look,
      isPreformatted:
        outer.isPreformatted ||
        nodeName === 'PRE' ||
        /^pre/.test(element.style?.whiteSpace),
    };
    if (isBlock) {
      this.endParagraph(outer);
    }
    if (nodeName === 'TABLE') {
      this.addTable(element, context);
    } else if (nodeName === 'BR') {
      this.inlines.push(nodes.break.create());
    } else {
      element.childNodes.forEach(node => this.add(node, context));
    }
    if (isBlock) {
      this.endParagraph(context);
    }
  }

  add(node, context) {
    if (node.nodeType === node.TEXT_NODE) {
      this.addText(node.data, context);
    } else if (
      node.nodeType === node.ELEMENT_NODE &&
      !UNSEEN.test(node.nodeName) &&
      !node.hidden
    ) {
      if (!/display:\s*none|mso-list:\s*Ignore/.test(styleOf(node))) {
        this.addElement(node, context);
      }
    }
  }

  read(root, context) {
    this.addElement(root, context);
    this.endParagraph(context);
    return this.blocks;
  }
}

// A parsed document is inert: it runs no script and loads nothing.
export const readHtml = (html, target) =>
  new HtmlReader(target).read(
    new DOMParser().parseFromString(html, 'text/html').body,
    {format: {}, look: {}},
  );
