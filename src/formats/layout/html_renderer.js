import memoize from 'lodash-es/memoize';
import {isNoteReference, shownContent} from '../document/chips';
import {escapeText} from '../xml/write_xml';
import {noteMark, chipName} from './chip_names';
import {css, pt} from './css';
import {html, voidHtml} from './html';
import {ListCounter} from './list_counter';
import {ParagraphLayout} from './paragraph_layout';
import {pictureHtml} from './picture_html';
import {runStyle} from './run_style';
import {rowAttributes, TableLayout} from './table_layout';

/** Writes nodes as HTML that nobody edits. Each type of node has the method of its name. */
export class HtmlRenderer {
  constructor(styles) {
    this.styles = styles;
    this.bodyLayout = new ParagraphLayout(styles);
  }

  runAttributes = memoize(props => ({
    class: 'run',
    style: css(runStyle(this.styles.ownRun(props), this.styles.theme)),
  }));

  /** A link is no anchor, so that nothing in a document can navigate. */
  markAttributes({type, attrs}) {
    if (type.name === 'run') {
      return this.runAttributes(attrs.props);
    }
    return {
      class: type.name,
      'data-href': attrs.href,
      'data-anchor': attrs.anchor,
    };
  }

  /** A fragment of blocks, whose lists are counted from its start, or of inline nodes. */
  fragment(content) {
    return content.firstChild?.isBlock
      ? this.blocks(content.content, {
          layout: this.bodyLayout,
          labels: new ListCounter(this.styles).labelsIn(content),
        })
      : this.inlines(content.content);
  }

  blocks(blocks, context) {
    return blocks
      .map((block, index) =>
        this[block.type.name](block, {
          ...context,
          previous: blocks[index - 1],
          next: blocks[index + 1],
        }),
      )
      .join('');
  }

  inlines(content) {
    const marked = node =>
      node.marks.reduceRight(
        (inner, mark) => html('span', this.markAttributes(mark), inner),
        this[node.type.name](node),
      );
    return content.map(marked).join('');
  }

  // A div, since a text box puts paragraphs inside a paragraph.
  paragraph(node, {layout, labels, previous, next}) {
    const attributes = layout.attributes(node, {
      previous,
      next,
      label: labels.get(node),
    });
    return html(
      'div',
      {class: 'paragraph', ...attributes},
      this.inlines(node.children) || '<br>',
    );
  }

  table(table, {labels}) {
    const layout = new TableLayout(this.styles, table);
    const width = layout.widths.reduce((sum, column) => sum + column);
    const columns = layout.widths.map(column =>
      voidHtml('col', {style: `width:${(100 * column) / width}%`}),
    );
    const rows = table.children.map((row, index) =>
      this.row(row, layout.cellsOf(table, index), labels),
    );
    return html(
      'table',
      {...layout.attributes, style: css({width: pt(width)})},
      [...columns, ...rows].join(''),
    );
  }

  row(row, cells, labels) {
    const skipped =
      cells[0].from > 0 ? html('td', {colspan: cells[0].from}) : '';
    const cellHtml = ({cell, from, to, rows, attributes, paragraphs}) =>
      html(
        'td',
        {...attributes, colspan: to - from, rowspan: rows},
        this.blocks(cell.children, {layout: paragraphs, labels}),
      );
    return html(
      'tr',
      rowAttributes(row),
      skipped +
        cells
          .filter(({rows}) => rows > 0)
          .map(cellHtml)
          .join(''),
    );
  }

  chip(node) {
    const shown = this.fragment(shownContent(node)) || noteMark(node.attrs);
    const {kind, detail} = node.attrs;
    const name = chipName(node.attrs);
    return html(
      'span',
      {
        class: 'chip',
        'data-kind': kind,
        'data-note': isNoteReference(node) ? detail : null,
      },
      shown || (name && html('span', {class: 'chip-name'}, name)),
    );
  }

  block_chip(node) {
    return html('div', {class: 'block-chip'}, this.chip(node));
  }

  /** The attributes that load a picture. A part's image is left for whoever shows it to fetch. */
  pictureSource({part, dataUrl}) {
    return {src: dataUrl, 'data-part': part};
  }

  picture({attrs}) {
    return pictureHtml(attrs, this.pictureSource(attrs));
  }

  break({attrs: {kind}}) {
    return kind === 'line'
      ? '<br>'
      : html('span', {class: 'break', 'data-kind': kind});
  }

  text(node) {
    return escapeText(node.text);
  }

  symbol({attrs}) {
    return html('span', {}, escapeText(attrs.character));
  }

  tab() {
    return html('span', {class: 'tab'}, '\t');
  }

  marker() {
    return '';
  }
}
