import {html} from '../../layout/html';
import {escapeText} from '../../xml/write_xml';

const CORNERS = new Map(
  Object.entries({
    line: '0 0 1 1',
    triangle: '.5 0 1 1 0 1Z',
    rtTriangle: '0 0 1 1 0 1Z',
    diamond: '.5 0 1 .5 .5 1 0 .5Z',
    flowChartDecision: '.5 0 1 .5 .5 1 0 .5Z',
    rightArrow: '0 .25 .6 .25 .6 0 1 .5 .6 1 .6 .75 0 .75Z',
    leftArrow: '1 .25 .4 .25 .4 0 0 .5 .4 1 .4 .75 1 .75Z',
    downArrow: '.25 0 .25 .6 0 .6 .5 1 1 .6 .75 .6 .75 0Z',
    upArrow: '.25 1 .25 .4 0 .4 .5 0 1 .4 .75 .4 .75 1Z',
  }),
);

/** Path steps, whose numbers are x and y by turns, scaled along each. */
function scaled(steps, scales) {
  let count = 0;
  return steps.replace(/-?[\d.]+/g, number =>
    (number * scales[count++ % 2]).toFixed(2),
  );
}

function outlineSvg({outline, paths = [], text}, width, height) {
  const path = (steps, across = 1, down = 1) =>
    html('path', {d: scaled(steps, [width / across || 0, height / down || 0])});
  if (CORNERS.has(outline)) {
    return path(`M${CORNERS.get(outline)}`);
  }
  if (outline === 'ellipse') {
    return html('rect', {width, height, rx: width / 2, ry: height / 2});
  }
  // A shape of any other kind is still worth a box if it is the backdrop to text.
  if (/rect|process/i.test(outline) || (outline && text)) {
    return html('rect', {
      width,
      height,
      rx: /round/i.test(outline) ? Math.min(width, height) / 6 : 0,
    });
  }
  return paths.map(own => path(own.steps, own.width, own.height)).join('');
}

const wordArtSvg = (text, width, height) =>
  html(
    'text',
    {
      y: 0.85 * height,
      'font-size': height,
      textLength: width,
      lengthAdjust: 'spacingAndGlyphs',
      stroke: 'none',
    },
    escapeText(text),
  );

/** A shape's fill and outline, for a box of this size in points. */
export function shapeSvg(shape, width, height) {
  const {fill, stroke, strokeWidth, flips, wordArt} = shape;
  const [across, down] = flips.map(isFlipped => (isFlipped ? -1 : 1));
  return html(
    'svg',
    {
      // An SVG with no height is not drawn, and a level line has none.
      viewBox: `0 0 ${Math.max(width, 1)} ${Math.max(height, 1)}`,
      preserveAspectRatio: 'none',
      fill: fill || 'none',
      stroke: stroke || 'none',
      'stroke-width': strokeWidth,
      style: `transform:scale(${across},${down})`,
    },
    wordArt
      ? wordArtSvg(wordArt, width, height)
      : outlineSvg(shape, width, height),
  );
}
