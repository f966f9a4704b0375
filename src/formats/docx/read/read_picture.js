import {nodes} from '../../document/schema';
import {child, descendant} from '../../xml/query';
import {EMU_PER_POINT, pointsOf} from '../units';

const DRAWABLE = /\.(png|jpe?g|jfif|gif|bmp|webp)$/i;
const WRAPS_TEXT = ['wp:wrapSquare', 'wp:wrapTight', 'wp:wrapThrough'];
const MIDDLE_OF_PAGE = 230;

/** 'left' or 'right' where text flows around a picture, 'apart' where it floats otherwise. */
function floatOf(graphic, width) {
  const anchor = descendant(graphic, 'wp:anchor');
  if (!anchor) {
    return null;
  }
  const position = child(anchor, 'wp:positionH');
  const centre =
    pointsOf(child(position, 'wp:posOffset')?.text, EMU_PER_POINT) + width / 2;
  const side =
    child(position, 'wp:align')?.text ??
    (centre > MIDDLE_OF_PAGE ? 'right' : 'left');
  const isWrapped =
    WRAPS_TEXT.some(name => child(anchor, name)) && width < MIDDLE_OF_PAGE;
  return isWrapped && (side === 'left' || side === 'right') ? side : 'apart';
}

/** How much is cut from the top, right, bottom and left, as fractions. */
function cropOf(picture) {
  const attrs = descendant(picture, 'a:srcRect')?.attrs ?? {};
  const crop = ['t', 'r', 'b', 'l'].map(
    side =>
      parseFloat(attrs[side]) / (attrs[side]?.endsWith('%') ? 100 : 100000) ||
      0,
  );
  return crop.some(Boolean) ? crop : null;
}

const emuSize = ({cx, cy} = {}) => ({
  width: pointsOf(cx, EMU_PER_POINT),
  height: pointsOf(cy, EMU_PER_POINT),
});

function vmlSize({attrs: {style}}) {
  const length = name =>
    pointsOf(new RegExp(`(?:^|;)\\s*${name}:([^;]+)`).exec(style)?.[1]);
  return {width: length('width'), height: length('height')};
}

/** The size and float of a whole drawing, in DrawingML or in the older VML. */
export function frameOf(graphic) {
  const extent = descendant(graphic, 'wp:extent');
  const shape = graphic.children.find(({attrs}) => attrs.style);
  const size = extent || !shape ? emuSize(extent?.attrs) : vmlSize(shape);
  const isPlaced = /position:\s*absolute/.test(shape?.attrs.style);
  return {...size, float: isPlaced ? 'apart' : floatOf(graphic, size.width)};
}

const READERS = {
  'pic:pic': picture => ({
    id: descendant(picture, 'a:blip')?.attrs['r:embed'],
    crop: cropOf(picture),
    ...emuSize(child(descendant(picture, 'a:xfrm'), 'a:ext')?.attrs),
  }),
  'v:shape': shape =>
    child(shape, 'v:imagedata')?.attrs['r:id'] && {
      id: child(shape, 'v:imagedata').attrs['r:id'],
      description: shape.attrs.alt ?? '',
      ...vmlSize(shape),
    },
};

/** The pictures in a drawing, outside its text boxes. One that no phone can draw has no part. */
export function picturesIn(element, context) {
  const {id, ...attrs} = READERS[element.name]?.(element) || {};
  if ('width' in attrs) {
    const part = context.relationships.get(id)?.part;
    return [
      nodes.picture.create({...attrs, part: DRAWABLE.test(part) ? part : null}),
    ];
  }
  return element.name === 'w:txbxContent'
    ? []
    : element.children.flatMap(inner => picturesIn(inner, context));
}
