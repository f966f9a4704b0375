import sortedLastIndex from 'lodash-es/sortedLastIndex';

// In twips. Edges that are closer than this were meant to line up.
const NARROWEST = 20;
const UNDEFINED_CELL = {width: 1440, borders: {}};

/** A row's cells, each with its content and edges. Cells merged sideways become one. */
export function placeCells(row, contents) {
  const placed = [];
  let right = row.left;
  contents.forEach((content, index) => {
    const cell = row.cells[index] ?? UNDEFINED_CELL;
    const left = right;
    right += Math.max(cell.width, NARROWEST);
    if (cell.isMerged && placed.at(-1)?.isMerged && content.isEmpty) {
      placed.at(-1).right = right;
    } else {
      placed.push({...cell, ...content, left, right});
    }
  });
  return placed;
}

/** In a .doc every row has edges of its own. A .docx needs one grid that has them all. */
export function gridOf(cells) {
  const edges = [];
  const all = cells.flatMap(({left, right}) => [left, right]);
  for (const edge of all.sort((a, b) => a - b)) {
    if (edges.length === 0 || edge - edges.at(-1) >= NARROWEST) {
      edges.push(edge);
    }
  }
  return {
    left: edges[0],
    right: edges.at(-1),
    widths: edges.slice(1).map((edge, index) => edge - edges[index]),
    columnsBetween: (left, right) =>
      sortedLastIndex(edges, right) - sortedLastIndex(edges, left),
  };
}
