import {colord, extend} from 'colord';
import names from 'colord/plugins/names';
import {pointsOf} from '../../docx/units';
import {child} from '../../xml/query';
import {USUAL_INSETS, WHOLE, within} from './boxes';

extend([names]);

const PIXELS_TO_THE_POINT = 96 / 72;
const TEXT_BOX = '#_x0000_t202';
const CONNECTOR = '#_x0000_t32';

const OUTLINES = new Map([
  ['v:rect', 'rect'],
  ['v:roundrect', 'roundRect'],
  ['v:oval', 'ellipse'],
  ['v:line', 'line'],
  [TEXT_BOX, 'rect'],
  [CONNECTOR, 'line'],
]);

const isOff = value => /^f/.test(value);
const pairOf = (text, read = Number) =>
  text.split(',').map(part => read(part.trim()));

export const vmlLength = length => pointsOf(length, PIXELS_TO_THE_POINT);

export const vmlStyle = ({attrs: {style = ''}}) =>
  Object.fromEntries(
    style.split(';').map(entry => entry.split(':').map(part => part.trim())),
  );

/** A colour such as "#4f81bd [3204]", with an opacity such as ".5" or "32768f". */
function colorOf(text, opacity = '1') {
  const color = colord(text.split(' ')[0]);
  const alpha = parseFloat(opacity) / (opacity.endsWith('f') ? 65536 : 1);
  return color.isValid() ? color.alpha(alpha).toHex() : null;
}

/** A shape's `{x, y, width, height}`, and whether it is a line that rises. */
export function vmlBox(shape) {
  const {left, top, width, height, flip = ''} = vmlStyle(shape);
  if (shape.name !== 'v:line') {
    const [x, y, across, down] = [left, top, width, height].map(vmlLength);
    return {x, y, width: across, height: down, isFlipped: flip.length === 1};
  }
  const [[x1, y1], [x2, y2]] = ['from', 'to'].map(end =>
    pairOf(shape.attrs[end] ?? '0,0', vmlLength),
  );
  return {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    width: Math.abs(x2 - x1),
    height: Math.abs(y2 - y1),
    isFlipped: flip.length === 1,
  };
}

function shapeOf(element, box) {
  const {
    type,
    filled,
    fillcolor = 'white',
    stroked,
    strokecolor = 'black',
    strokeweight = '1',
  } = element.attrs;
  const style = vmlStyle(element);
  const textBox = child(element, 'v:textbox');
  const insets = textBox?.attrs.inset?.split(',') ?? [];
  return {
    element,
    box,
    outline:
      OUTLINES.get(element.name) ?? OUTLINES.get(type) ?? (textBox && 'rect'),
    fill:
      !isOff(filled) &&
      colorOf(fillcolor, child(element, 'v:fill')?.attrs.opacity),
    stroke: !isOff(stroked) && colorOf(strokecolor),
    strokeWidth: vmlLength(strokeweight),
    flips: [false, vmlBox(element).isFlipped],
    rotation: Number(style.rotation) || 0,
    text: child(textBox, 'w:txbxContent'),
    insets: USUAL_INSETS.map((usual, side) =>
      insets[side] ? vmlLength(insets[side].trim()) : usual,
    ),
    textAlign: {middle: 'center', bottom: 'end'}[style['v-text-anchor']],
    wordArt: child(element, 'v:textpath')?.attrs.string,
  };
}

function shapesOf(element, box) {
  if (element.name !== 'v:group') {
    return [shapeOf(element, box)];
  }
  const [x, y] = pairOf(element.attrs.coordorigin ?? '0,0', vmlLength);
  const [width, height] = pairOf(
    element.attrs.coordsize ?? '1000,1000',
    vmlLength,
  );
  return vmlElementsIn(element).flatMap(member =>
    shapesOf(
      member,
      within(box, {x, y: y ?? 0, width, height}, vmlBox(member)),
    ),
  );
}

export const vmlElementsIn = parent =>
  parent.children.filter(
    ({name, attrs}) => name.startsWith('v:') && attrs.style,
  );

/** The shapes of a drawing in VML, as `drawingMlShapes` gives them. */
export const vmlShapes = graphic =>
  vmlElementsIn(graphic).flatMap(element => shapesOf(element, WHOLE));
