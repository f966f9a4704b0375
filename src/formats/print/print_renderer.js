import {Fragment} from 'prosemirror-model';
import {isMarker, shownContent} from '../document/chips';
import {marks} from '../document/schema';
import {chipName} from '../layout/chip_names';
import {html} from '../layout/html';
import {HtmlRenderer} from '../layout/html_renderer';
import {escapeText} from '../xml/write_xml';
import {json} from './data_attributes';
import {absentHtml, drawingHtml, placedPicture} from './drawing/drawing_html';
import {framesIn, frameHtml} from './frames';
import {printableAddress} from './links';
import {pageFieldOf} from './page_fields';
import {paragraphPieces} from './paragraph_pieces';
import {ownStopOf} from './tab_stops';
import {tablePieces} from './table_pieces';

const BOOKMARK = /^<\w+:bookmarkStart\b[^>]*:name="([^"]*)"/;
const OWN_NOTE_MARK = /^<\w+:(foot|end)noteRef\b/;
// The phone's own fonts draw these scripts, and their marks need more room between lines.
const TALL_SCRIPT = /[\u0600-\u0eff][\u0600-\u0eff\u200c\u200d ]*/g;
const UNPRINTED = ['deletion', 'comment', 'section'];

/** Writes the nodes of one `part`, given as `{source, relationships, settings}`, for paper. */
export class PrintRenderer extends HtmlRenderer {
  sizeWritten = 0;
  ownNoteMark = '';

  constructor(styles, part, notes) {
    super(styles);
    this.part = part;
    this.notes = notes;
  }

  /** Blocks that stand apart from the body, such as a header's. */
  story(blocks) {
    return this.fragment(Fragment.from(blocks));
  }

  note(blocks, mark) {
    this.ownNoteMark = mark;
    return this.story(blocks);
  }

  /** Yields the HTML of blocks one element at a time, and only when it is asked for. */
  *pieces(blocks, context) {
    for (const {frame, members} of framesIn(blocks, context)) {
      const pieces = this.unframed(members, context);
      yield* frame ? [frameHtml(frame, [...pieces].join(''))] : pieces;
    }
  }

  *unframed(blocks, context) {
    for (const [index, block] of blocks.entries()) {
      if (block.isTextblock) {
        const neighbours = {
          previous: blocks[index - 1],
          next: blocks[index + 1],
        };
        yield* paragraphPieces(this, block, {...context, ...neighbours});
      } else if (block.isLeaf) {
        yield this.block_chip(block);
      } else {
        yield* tablePieces(this, block, context);
      }
    }
  }

  blocks(blocks, context) {
    return [...this.pieces(blocks, context)].join('');
  }

  inlines(content) {
    this.sizeWritten += content.reduce((size, node) => size + node.nodeSize, 2);
    return super.inlines(content);
  }

  block_chip(node) {
    const shown = this.fragment(shownContent(node));
    return html('div', {}, shown || absentHtml(chipName(node.attrs)));
  }

  chip(node) {
    const {kind, frame, detail} = node.attrs;
    if (UNPRINTED.includes(kind)) {
      return '';
    }
    if (kind === 'footnote' || kind === 'endnote') {
      return html(
        'span',
        {[`data-${kind}`]: detail},
        this.notes?.cite(node.attrs),
      );
    }
    if (kind === 'field') {
      return this.field(node);
    }
    return frame
      ? drawingHtml(this, node)
      : html('span', {'data-kind': kind}, this.fragment(shownContent(node)));
  }

  field(node) {
    const {content} = shownContent(node);
    const shown = content.filter(piece => !isMarker(piece));
    const {from, attributes} = pageFieldOf(node.attrs.detail, shown) || {};
    if (!attributes) {
      return this.inlines(content);
    }
    const [result] = [...shown.slice(from), ...content, node];
    const look = marks.run.isInSet(result.marks);
    return (
      this.inlines(shown.slice(0, from)) +
      html(
        'span',
        {...attributes, ...(look && this.markAttributes(look))},
        escapeText(result.text ?? '0'),
      )
    );
  }

  picture(node) {
    return placedPicture(this, node, super.picture(node));
  }

  text(node) {
    const text = escapeText(node.text.replace(/[\r\n\f]/g, ' ')).replace(
      TALL_SCRIPT,
      html('span', {class: 'run tall'}, '$&'),
    );
    const href = printableAddress(marks.link.isInSet(node.marks)?.attrs.href);
    return href ? html('a', {href}, text) : text;
  }

  tab(node) {
    return html(
      'span',
      {class: 'tab', 'data-stop': json(ownStopOf(node))},
      ' ',
    );
  }

  marker({attrs: {sourceXmlRef}}) {
    const xml = this.part.source.slice(...sourceXmlRef);
    const [, bookmark] = BOOKMARK.exec(xml) ?? [];
    if (bookmark) {
      return html('span', {'data-bookmark': bookmark, hidden: ''});
    }
    return OWN_NOTE_MARK.test(xml) ? this.ownNoteMark : '';
  }
}
