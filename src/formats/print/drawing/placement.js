import {EMU_PER_POINT, pointsOf} from '../../docx/units';
import {child, isTrue} from '../../xml/query';
import {vmlLength, vmlStyle} from './vml';

/*
 * Where something floats, in points:
 * x, y   `{from, share, offset}`. It lies `offset` into the area that `from` names, or else
 *        has that `share` of the spare room before it.
 * wrap   Text flows 'around' it, stays 'apart' above and below it, or else takes no notice.
 * gap    How far text keeps from its sides.
 * layer  Its z-index, which is negative behind the text.
 */

const AREAS = [
  [/^page$/, 'page'],
  [/^margin$/, 'margins'],
  [/^(left|top|inside|inner).?margin/i, 'before'],
  [/^(right|bottom|outside|outer).?margin/i, 'after'],
];

const SHARES = new Map(
  Object.entries({
    left: 0,
    top: 0,
    inside: 0,
    center: 0.5,
    right: 1,
    bottom: 1,
    outside: 1,
  }),
);

const WRAPS = [
  [/square|tight|through|around|auto/i, 'around'],
  [/topAndBottom|notBeside/i, 'apart'],
];

const USUAL_GAP = 9;
const LAYERS = 2 ** 30;

const lookUp = (table, name) =>
  table.find(([pattern]) => pattern.test(name))?.[1];

const axis = (from, align, offset) => ({
  from: lookUp(AREAS, from) ?? 'text',
  share: SHARES.get(align),
  offset,
});

function anchorPlacement(anchor) {
  const [x, y] = ['wp:positionH', 'wp:positionV'].map(name => {
    // A position in percent comes as a choice, whose fallback gives it as a length.
    const choices = anchor.children.map(choice => child(choice, 'mc:Fallback'));
    const position = [anchor, ...choices]
      .map(parent => child(parent, name))
      .find(Boolean);
    return axis(
      position?.attrs.relativeFrom,
      child(position, 'wp:align')?.text,
      pointsOf(child(position, 'wp:posOffset')?.text, EMU_PER_POINT),
    );
  });
  const {distL, behindDoc, relativeHeight} = anchor.attrs;
  const wrapping = anchor.children.find(({name}) => name.startsWith('wp:wrap'));
  return {
    x,
    y,
    wrap: lookUp(WRAPS, wrapping?.name),
    gap: pointsOf(distL, EMU_PER_POINT),
    layer: (relativeHeight % LAYERS || 0) - (isTrue(behindDoc) ? LAYERS : 0),
  };
}

function vmlPlacement(shape) {
  const style = vmlStyle(shape);
  const [fromX, fromY] = shape.attrs.from?.split(',') ?? [];
  const along = (direction, side, start) =>
    axis(
      style[`mso-position-${direction}-relative`],
      style[`mso-position-${direction}`],
      vmlLength(style[`margin-${side}`]) +
        vmlLength(style[side]) +
        vmlLength(start),
    );
  return {
    x: along('horizontal', 'left', fromX),
    y: along('vertical', 'top', fromY),
    wrap: lookUp(WRAPS, child(shape, 'w10:wrap')?.attrs.type),
    gap: USUAL_GAP,
    layer: Number(style['z-index']) || 0,
  };
}

/** Where a drawing floats, unless it stands in the line. */
export function placementOf(graphic) {
  const anchor = child(child(graphic, 'w:drawing') ?? graphic, 'wp:anchor');
  const shape = graphic.children.find(
    element => vmlStyle(element).position === 'absolute',
  );
  return anchor ? anchorPlacement(anchor) : shape && vmlPlacement(shape);
}

/** Where the attributes of a w:framePr put their paragraphs. */
export const framePlacement = attrs => ({
  x: axis(attrs['w:hAnchor'], attrs['w:xAlign'], pointsOf(attrs['w:x'])),
  y: axis(
    attrs['w:vAnchor'] ?? (attrs['w:y'] && 'margin'),
    attrs['w:yAlign'],
    pointsOf(attrs['w:y']),
  ),
  wrap: lookUp(WRAPS, attrs['w:wrap'] ?? 'around') ?? 'apart',
  gap: pointsOf(attrs['w:hSpace']),
  layer: 0,
});
