// A stroke is the `[x, y]` points that a finger passed between touching and lifting.

export const PEN_WIDTH = 3;

/** Curves from midpoint to midpoint, which rounds off the corners between samples. */
function strokePath(points) {
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  const [endX, endY] = points.at(-1);
  // A canvas draws nothing for a line of no length, which the dot of an i would be.
  return `M${points[0].join(' ')}${curves.join('')}L${endX + 0.1} ${endY}`;
}

/** Strokes as the data of one SVG path. */
export const pathOf = strokes => strokes.map(strokePath).join('');

function extent(values) {
  const start = Math.floor(Math.min(...values) - PEN_WIDTH);
  return [start, Math.ceil(Math.max(...values) + PEN_WIDTH) - start];
}

/** The box that just holds all of the ink. */
export function boxOf(strokes) {
  const points = strokes.flat();
  const [x, width] = extent(points.map(point => point[0]));
  const [y, height] = extent(points.map(point => point[1]));
  return {x, y, width, height};
}
