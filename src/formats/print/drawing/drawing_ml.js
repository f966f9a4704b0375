import {colord} from 'colord';
import {EMU_PER_POINT, pointsOf} from '../../docx/units';
import {child, childrenNamed, descendant, isTrue} from '../../xml/query';
import {USUAL_INSETS, WHOLE, within} from './boxes';

const GROUPS = ['wpg:wgp', 'wpg:grpSp', 'wpc:wpc'];
const SHAPES = ['wps:wsp', 'pic:pic'];
const THEME_NAMES = {tx1: 'dk1', tx2: 'dk2', bg1: 'lt1', bg2: 'lt2'};
const STEPS = {
  'a:moveTo': 'M',
  'a:lnTo': 'L',
  'a:cubicBezTo': 'C',
  'a:quadBezTo': 'Q',
  'a:close': 'Z',
};
const PER_WHOLE = 100000;
const PER_DEGREE = 60000;

const settingsOf = element =>
  element.children.find(({name}) => /:(grpS|s)pPr$/.test(name));
const transformOf = element => child(settingsOf(element), 'a:xfrm');

function boxOf(offset, extent) {
  const {x = 0, y = 0, cx = 0, cy = 0} = {...offset?.attrs, ...extent?.attrs};
  return {x: Number(x), y: Number(y), width: Number(cx), height: Number(cy)};
}

/** The colour inside an element such as a:solidFill. */
function colorIn(parent, theme) {
  const [element] = parent?.children ?? [];
  if (!element) {
    return null;
  }
  const {val, lastClr} = element.attrs;
  const digits =
    element.name === 'a:schemeClr'
      ? theme.color(THEME_NAMES[val] ?? val)
      : (lastClr ?? val);
  const share = (name, usual) =>
    (child(element, `a:${name}`)?.attrs.val ?? usual * PER_WHOLE) / PER_WHOLE;
  const color = colord(element.name === 'a:prstClr' ? val : `#${digits}`);
  const {l, ...hue} = color.toHsl();
  const tint = share('tint', 1);
  const lightness =
    l * share('lumMod', 1) * share('shade', 1) * tint +
    100 * (share('lumOff', 0) + 1 - tint);
  return color.isValid()
    ? colord({...hue, l: lightness, a: share('alpha', 1)}).toHex()
    : null;
}

/** What `settings` paint with, or else the shape's style does. A gradient gives its first colour. */
function paintOf(settings, styled, theme) {
  const own = settings?.children.find(({name}) => name.endsWith('Fill'));
  if (!own) {
    return styled?.attrs.idx > 0 ? colorIn(styled, theme) : null;
  }
  return colorIn(
    own.name === 'a:solidFill' ? own : descendant(own, 'a:gs'),
    theme,
  );
}

/** A shape's own outlines, as SVG paths in a box of `width` by `height`. */
const pathsOf = settings =>
  childrenNamed(
    descendant(child(settings, 'a:custGeom'), 'a:pathLst'),
    'a:path',
  ).map(path => ({
    width: Number(path.attrs.w),
    height: Number(path.attrs.h),
    steps: path.children
      .filter(step => step.name in STEPS)
      .map(
        step =>
          STEPS[step.name] +
          step.children.map(({attrs}) => `${attrs.x} ${attrs.y}`),
      )
      .join(''),
  }));

function shapeOf(element, box, theme) {
  const settings = settingsOf(element);
  const style = child(element, 'wps:style');
  const line = child(settings, 'a:ln');
  const body = child(element, 'wps:bodyPr')?.attrs ?? {};
  const text = child(child(element, 'wps:txbx'), 'w:txbxContent');
  const preset = child(settings, 'a:prstGeom')?.attrs.prst;
  const {rot = 0, flipH, flipV} = transformOf(element)?.attrs ?? {};
  return {
    element,
    box,
    outline: /connector\d/i.test(preset) ? 'line' : preset,
    paths: pathsOf(settings),
    fill: paintOf(settings, child(style, 'a:fillRef'), theme),
    stroke: paintOf(line, child(style, 'a:lnRef'), theme),
    strokeWidth: pointsOf(line?.attrs.w, EMU_PER_POINT) || 0.75,
    flips: [flipH, flipV].map(isTrue),
    rotation: rot / PER_DEGREE || 0,
    text,
    ink: colorIn(child(style, 'a:fontRef'), theme),
    insets: ['lIns', 'tIns', 'rIns', 'bIns'].map((name, side) =>
      name in body ? pointsOf(body[name], EMU_PER_POINT) : USUAL_INSETS[side],
    ),
    textAlign: {ctr: 'center', b: 'end'}[body.anchor],
    turn: {vert: 'tbRl', vert270: 'btLr'}[body.vert],
    isOneLine: body.wrap === 'none',
  };
}

/** The shapes and pictures of a drawing in DrawingML, from back to front, out of their groups. */
export function drawingMlShapes(graphic, theme) {
  const canvas = boxOf(null, descendant(graphic, 'wp:extent'));

  function shapesOf(element, box) {
    if (!GROUPS.includes(element.name)) {
      return SHAPES.includes(element.name)
        ? [shapeOf(element, box, theme)]
        : [];
    }
    const own = transformOf(element);
    const space = own
      ? boxOf(child(own, 'a:chOff'), child(own, 'a:chExt'))
      : canvas;
    return element.children.flatMap(member => {
      const place = transformOf(member);
      return shapesOf(
        member,
        within(box, space, boxOf(child(place, 'a:off'), child(place, 'a:ext'))),
      );
    });
  }

  return descendant(graphic, 'a:graphicData').children.flatMap(element =>
    shapesOf(element, WHOLE),
  );
}
