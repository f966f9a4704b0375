import pickBy from 'lodash-es/pickBy';
import sum from 'lodash-es/sum';
import {Decoration, DecorationSet} from 'prosemirror-view';
import {css, pt} from '../../formats/layout/css';
import {ListCounter} from '../../formats/layout/list_counter';
import {ParagraphLayout} from '../../formats/layout/paragraph_layout';
import {rowAttributes, TableLayout} from '../../formats/layout/table_layout';
import {remembering} from './remembering';
import {columnNeeds, headingsOf, isLongTable} from './table_fit';

/**
 * Gives the nodes that are drawn their look, as decorations. A look depends on more than
 * the node: on the list items before it, the table around it and the room on screen.
 */
export class Decorator {
  constructor(styles) {
    this.styles = styles;
    this.bodyLayout = new ParagraphLayout(styles);
    this.noCounts = new ListCounter(styles);
  }

  countGroup = remembering((group, earlier) => {
    const counter = new ListCounter(this.styles, earlier);
    return {counter, labels: counter.labelsIn(group)};
  });

  // A table keeps its attributes through typing, so it does not change shape under the caret.
  measured = new WeakMap();

  measure(table) {
    if (!this.measured.has(table.attrs)) {
      const layout = new TableLayout(this.styles, table);
      this.measured.set(table.attrs, {
        layout,
        needs: columnNeeds(table, layout),
      });
    }
    return this.measured.get(table.attrs);
  }

  paragraphAttributes = remembering(
    (paragraph, layout, previous, next, label) => ({
      ...pickBy(layout.attributes(paragraph, {previous, next, label})),
      class: paragraph.attrs.lock ? 'paragraph locked' : 'paragraph',
    }),
  );

  /** `isDrawn(from, to)` says what is near enough to draw. `room` is the width in points. */
  decorate(doc, {isDrawn, lastDrawn, room}) {
    const found = [];
    const add = (node, pos, attributes) =>
      found.push(Decoration.node(pos, pos + node.nodeSize, attributes));
    let counter = this.noCounts;
    doc.nodesBetween(0, lastDrawn, (group, pos) => {
      const counted = this.countGroup(group, counter);
      counter = counted.counter;
      if (isDrawn(pos, pos + group.nodeSize)) {
        add(group, pos, {});
        this.blocks(group, pos + 1, {
          add,
          isDrawn,
          room,
          labels: counted.labels,
          layout: this.bodyLayout,
        });
      }
      return false;
    });
    return DecorationSet.create(doc, found);
  }

  blocks(parent, start, context) {
    parent.forEach((block, offset, index) => {
      if (block.isTextblock) {
        const neighbours = [
          parent.maybeChild(index - 1),
          parent.maybeChild(index + 1),
        ];
        const label = context.labels.get(block);
        context.add(
          block,
          start + offset,
          this.paragraphAttributes(block, context.layout, ...neighbours, label),
        );
      } else if (!block.isLeaf) {
        this.table(block, start + offset, context);
      }
    });
  }

  table(table, pos, context) {
    const {layout, needs} = this.measure(table);
    const width = sum(
      layout.widths.map((column, index) => Math.max(column, needs[index])),
    );
    const isLong = isLongTable(table);
    const isStacked =
      sum(needs) > context.room &&
      table.children.some(row => row.childCount > 1);
    const columns = layout.widths.map(
      (column, index) =>
        `minmax(min(${pt(needs[index])},${(100 * needs[index]) / sum(needs)}%),${column}fr)`,
    );
    context.add(table, pos, {
      ...layout.attributes,
      class: `${isStacked ? 'stacked' : 'gridded'} ${isLong ? 'long' : ''}`,
      style: isStacked
        ? ''
        : css({width: pt(width), '--columns': columns.join(' ')}),
    });

    const headings = isStacked ? headingsOf(table) : [];
    const roomIn = ({from, to}) =>
      isStacked
        ? context.room - 14
        : Math.max(
            sum(needs.slice(from, to)),
            sum(layout.widths.slice(from, to)) *
              Math.min(1, context.room / width),
          );
    table.forEach((row, offset, rowIndex) => {
      let cellPos = pos + offset + 2;
      if (isLong && !context.isDrawn(cellPos - 1, cellPos - 1 + row.nodeSize)) {
        return;
      }
      context.add(row, cellPos - 1, rowAttributes(row));
      for (const slot of layout.cellsOf(table, rowIndex)) {
        const heading =
          rowIndex > 0 &&
          headings.find(({from, to}) => from === slot.from && to === slot.to)
            ?.text;
        context.add(
          slot.cell,
          cellPos,
          cellAttributes(slot, {
            heading,
            rowIndex,
            isRowByRow: isLong && !isStacked,
          }),
        );
        this.blocks(slot.cell, cellPos + 1, {
          ...context,
          layout: slot.paragraphs,
          room: roomIn(slot),
        });
        cellPos += slot.cell.nodeSize;
      }
    });
  }
}

/** Where each row is a grid of its own, a merge is drawn by leaving out the lines inside it. */
function cellAttributes(
  {attributes, from, to, rows},
  {heading, rowIndex, isRowByRow},
) {
  const merging = isRowByRow
    ? {
        'border-top': rows === 0 && 'none',
        'border-bottom': rows !== 1 && 'none',
      }
    : {'grid-row': `${rowIndex + 1}/span ${rows || 1}`};
  return pickBy({
    ...attributes,
    class: rows === 0 && !isRowByRow && 'merged',
    'data-heading': heading,
    style:
      attributes.style +
      css({'grid-column': `${from + 1}/${to + 1}`, ...merging}),
  });
}
