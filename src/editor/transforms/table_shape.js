import sum from 'lodash-es/sum';
import {Fragment} from 'prosemirror-model';
import {buildCell, freshCopy} from '../../formats/document/build';
import {isMarker} from '../../formats/document/chips';
import {nodes, withAttrs} from '../../formats/document/schema';
import {findAll} from '../../formats/document/walk';
import {
  changeProps,
  readProps,
  withoutRevisions,
} from '../../formats/docx/props';
import {
  continuesMerge,
  gridCount,
  slotAt,
  slotsOf,
} from '../../formats/docx/table_grid';
import {tag, valueTag} from '../../formats/xml/write_xml';
import {duplicate} from './duplicate';

/* Tables with a row or column more or less. Each function takes a table and gives one. */

const USUAL_COLUMN = 2000;

const withChildren = (node, children) =>
  node.copy(Fragment.fromArray(children));

const inserted = (list, index, item) => [
  ...list.slice(0, index),
  item,
  ...list.slice(index),
];

const withProps = (node, changes) =>
  withAttrs(node, {
    props: changeProps(
      node.type === nodes.row ? 'w:trPr' : 'w:tcPr',
      node.attrs.props,
      changes,
    ),
  });

/** A row or cell with one of its counts of grid columns changed by `step`. */
function recounted(node, name, step, usual = 0) {
  const count = (gridCount(node.attrs.props, name) || usual) + step;
  return withProps(node, {[name]: count > usual && valueTag(name, count)});
}

const respanned = (cell, step) => recounted(cell, 'w:gridSpan', step, 1);

function emptyLike(cell, changes) {
  const paragraph = cell.children.find(block => block.isTextblock);
  const blocks = paragraph
    ? [
        withAttrs(freshCopy(paragraph), {
          wrapper: null,
          lock: null,
          placeholder: null,
        }),
      ]
    : [];
  return withProps(buildCell(blocks, withoutRevisions(cell.attrs.props)), {
    'w:cnfStyle': null,
    'w:hMerge': null,
    ...changes,
  });
}

/** A node with markers added to its first paragraph (`side` -1) or its last (1). */
export function withMarkers(node, markers, side) {
  if (markers.length === 0 || node.isLeaf) {
    return node;
  }
  if (node.isTextblock) {
    return withChildren(
      node,
      side < 0
        ? [...markers, ...node.children]
        : [...node.children, ...markers],
    );
  }
  const index = side < 0 ? 0 : node.childCount - 1;
  return node.copy(
    node.content.replaceChild(
      index,
      withMarkers(node.child(index), markers, side),
    ),
  );
}

/** Rows or cells without one of them, whose markers pass to a neighbour. */
function without(siblings, index) {
  const markers = findAll(siblings[index], isMarker);
  const heir = index > 0 ? index - 1 : 1;
  return siblings
    .map((node, at) =>
      at === heir ? withMarkers(node, markers, index - heir) : node,
    )
    .filter((_, at) => at !== index);
}

/** Adds a row like the one at `modelIndex`. A merge that it falls inside takes it in. */
export function withRow(table, index, modelIndex) {
  const model = table.child(modelIndex);
  const cells = slotsOf(model).map(({cell, from}) =>
    emptyLike(cell, {
      'w:vMerge': continuesMerge(table, index, from) && tag('w:vMerge'),
    }),
  );
  const row = nodes.row.create(
    {
      props: withoutRevisions(model.attrs.props),
      exceptions: withoutRevisions(model.attrs.exceptions),
    },
    cells,
  );
  const changes = {
    'w:cnfStyle': null,
    ...(index > modelIndex && {'w:tblHeader': null}),
  };
  return withChildren(
    table,
    inserted(table.children, index, withProps(row, changes)),
  );
}

/** A merge that began in the row begins in the next, and keeps its text. */
export function withoutRow(table, index) {
  const takeOver = ({cell, from}) => {
    const top =
      continuesMerge(table, index + 1, from) &&
      !continuesMerge(table, index, from) &&
      slotAt(table.child(index), from).cell;
    if (!top) {
      return cell;
    }
    const hidden = cell.children.filter(
      block => block.content.size > 0 || block.isLeaf,
    );
    const merged = withChildren(cell, [...duplicate(top.content), ...hidden]);
    return withProps(merged, {'w:vMerge': valueTag('w:vMerge', 'restart')});
  };
  const rows = table.children.map((row, at) =>
    at === index + 1 ? withChildren(row, slotsOf(row).map(takeOver)) : row,
  );
  return withChildren(table, without(rows, index));
}

function gridOf(table) {
  const columns = table.children.reduce(
    (most, row) => Math.max(most, slotsOf(row).at(-1).to),
    table.attrs.grid.length,
  );
  return Array.from(
    {length: columns},
    (_, index) => table.attrs.grid[index] || USUAL_COLUMN,
  );
}

/** The table on a new grid, with each cell's own width to match. */
function regridded(table, rows, grid) {
  const resized = ({cell, from, to}) => {
    const type = readProps(cell.attrs.props)['w:tcW']?.attrs['w:type'];
    const width = sum(grid.slice(from, to));
    const value = {dxa: width, pct: Math.round((5000 * width) / sum(grid))}[
      type
    ];
    return value
      ? withProps(cell, {'w:tcW': tag('w:tcW', {'w:w': value, 'w:type': type})})
      : cell;
  };
  return withChildren(
    withAttrs(table, {grid}),
    rows.map(row => withChildren(row, slotsOf(row).map(resized))),
  );
}

/** Adds a grid column at `column`, like the one at `modelColumn`. The table keeps its width. */
export function withColumn(table, column, modelColumn) {
  const rows = table.children.map(row => {
    const slots = slotsOf(row);
    if (column < slots[0].from || column > slots.at(-1).to) {
      return recounted(
        row,
        column < slots[0].from ? 'w:gridBefore' : 'w:gridAfter',
        1,
      );
    }
    const index = slots.filter(({to}) => to <= column).length;
    if (slots[index]?.from < column) {
      return row.copy(
        row.content.replaceChild(index, respanned(slots[index].cell, 1)),
      );
    }
    const {cell} = slotAt(row, modelColumn) ?? slots[index] ?? slots.at(-1);
    return withChildren(
      row,
      inserted(
        row.children,
        index,
        emptyLike(cell, {'w:gridSpan': null, 'w:vMerge': null}),
      ),
    );
  });
  const grid = gridOf(table);
  const wider = inserted(
    grid,
    column,
    Math.round(
      sum(grid) / Math.max(...table.children.map(row => row.childCount)),
    ),
  );
  return regridded(
    table,
    rows,
    wider.map(width => Math.round((width * sum(grid)) / sum(wider))),
  );
}

/** Removes a grid column. A cell that spans it narrows, and a row left with no cell goes. */
export function withoutColumn(table, column) {
  let rows = table.children.map(row => {
    const slots = slotsOf(row);
    const index = slots.findIndex(
      ({from, to}) => from <= column && column < to,
    );
    if (index < 0) {
      return recounted(
        row,
        column < slots[0].from ? 'w:gridBefore' : 'w:gridAfter',
        -1,
      );
    }
    const {cell, from, to} = slots[index];
    if (to - from > 1) {
      return row.copy(row.content.replaceChild(index, respanned(cell, -1)));
    }
    return slots.length > 1
      ? withChildren(row, without(row.children, index))
      : row;
  });
  for (let index = rows.length - 1; index >= 0; index--) {
    const [only, other] = slotsOf(table.child(index));
    if (!other && only.from === column && only.to === column + 1) {
      rows = without(rows, index);
    }
  }
  return regridded(
    table,
    rows,
    gridOf(table).filter((_, index) => index !== column),
  );
}
