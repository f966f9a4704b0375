import memoize from 'lodash-es/memoize';
import {readProps} from '../docx/props';
import {cascade, layersOf} from '../docx/styles/cascade';
import {
  columnCount,
  continuesMerge,
  rowSpan,
  slotsOf,
} from '../docx/table_grid';
import {pointsOf, TWIPS_PER_POINT} from '../docx/units';
import {childrenNamed, isOn, valueOf} from '../xml/query';
import {border, sideOf, SIDES} from './borders';
import {shading} from './colors';
import {css} from './css';
import {ParagraphLayout} from './paragraph_layout';
import {alignmentOf} from './paragraph_style';
import {regionsOf} from './table_regions';

const USUAL_WIDTH = 450;
const USUAL_MARGINS = {top: '0', bottom: '0', left: '108', right: '108'};
const INNER_LINES = {
  top: 'insideH',
  bottom: 'insideH',
  left: 'insideV',
  right: 'insideV',
};

/** Each grid column's width in points. Some producers leave the grid out, or make it up. */
function columnWidths(table) {
  const count = columnCount(table);
  const given = table.attrs.grid
    .slice(0, count)
    .map(width => width / TWIPS_PER_POINT);
  const isUsable = given.length === count && given.some(width => width > 10);
  return isUsable ? given : Array(count).fill(USUAL_WIDTH / count);
}

/** How a table looks. It holds for as long as the table's own attributes do. */
export class TableLayout {
  constructor(styles, table) {
    const own = readProps(table.attrs.props);
    this.styles = styles;
    this.chain = styles.chain(valueOf(own['w:tblStyle']) ?? styles.tableStyle);
    this.properties = cascade([...layersOf(this.chain, 'w:tblPr'), own]);
    this.widths = columnWidths(table);
    this.attributes = {
      dir: isOn(this.properties['w:bidiVisual']) ? 'rtl' : 'ltr',
      'data-align': alignmentOf(this.properties),
    };
  }

  paragraphsIn = memoize(
    regions => {
      const conditional = this.chain.flatMap(style =>
        childrenNamed(style, 'w:tblStylePr'),
      );
      const matching = regions.flatMap(region =>
        conditional.filter(({attrs}) => attrs['w:type'] === region),
      );
      return new ParagraphLayout(this.styles, [...this.chain, ...matching]);
    },
    regions => regions.join(),
  );

  cellStyle = memoize(
    (regions, edges, exceptions, props) => {
      const {theme} = this.styles;
      const table = cascade([this.properties, readProps(exceptions)]);
      const cell = cascade([
        ...layersOf(this.paragraphsIn(regions).tableStyles, 'w:tcPr'),
        readProps(props),
      ]);
      const sides = Object.entries(SIDES).flatMap(([side, cssSide]) => {
        const line =
          sideOf(cell['w:tcBorders'], side) ??
          sideOf(table['w:tblBorders'], edges[side] ? side : INNER_LINES[side]);
        const margin =
          sideOf(cell['w:tcMar'], side) ?? sideOf(table['w:tblCellMar'], side);
        return [
          [`border-${cssSide}`, border(line, theme)],
          [`--${side}`, pointsOf(margin?.attrs['w:w'] ?? USUAL_MARGINS[side])],
        ];
      });
      return {
        'data-align': valueOf(cell['w:vAlign']),
        style: css({
          ...Object.fromEntries(sides),
          ...shading(cell['w:shd'] ?? table['w:shd'], theme),
        }),
      };
    },
    (regions, edges, exceptions, props) =>
      [regions, Object.values(edges), exceptions, props].join(),
  );

  /**
   * The cells of one row, each as its slot and `{rows, attributes, paragraphs}`. `rows` is
   * how many it covers: 0 where it only continues a merge. `paragraphs` lays out its content.
   */
  cellsOf(table, rowIndex) {
    const row = table.child(rowIndex);
    return slotsOf(row).map((slot, index) => {
      const span = slot.merge ? rowSpan(table, rowIndex, slot.from) : 1;
      const edges = {
        top: rowIndex === 0,
        bottom: rowIndex + span === table.childCount,
        left: index === 0,
        right: index === row.childCount - 1,
      };
      const regions = regionsOf(this.properties, {
        row: rowIndex,
        column: index,
        edges,
      });
      return {
        ...slot,
        rows:
          slot.merge && continuesMerge(table, rowIndex, slot.from) ? 0 : span,
        attributes: this.cellStyle(
          regions,
          edges,
          row.attrs.exceptions,
          slot.cell.attrs.props,
        ),
        paragraphs: this.paragraphsIn(regions),
      };
    });
  }
}

export const rowAttributes = row => ({
  style: css({
    '--height': pointsOf(valueOf(readProps(row.attrs.props)['w:trHeight'])),
  }),
});
