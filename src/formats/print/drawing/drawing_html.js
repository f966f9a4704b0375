import {shownContent} from '../../document/chips';
import {picturesIn} from '../../docx/read/read_picture';
import {chipName} from '../../layout/chip_names';
import {fill} from '../../layout/colors';
import {css, pt} from '../../layout/css';
import {html} from '../../layout/html';
import {pictureHtml} from '../../layout/picture_html';
import {parseXml} from '../../xml/parse_xml';
import {child, descendant} from '../../xml/query';
import {flag, json} from '../data_attributes';
import {drawingMlShapes} from './drawing_ml';
import {placementOf} from './placement';
import {shapeSvg} from './shape_svg';
import {vmlBox, vmlElementsIn, vmlShapes} from './vml';

const percent = fraction => `${(100 * fraction).toFixed(3)}%`;

/** The editor keeps little of a drawing but its size, so the rest is read from its source. */
function graphicOf({part}, {attrs: {sourceXmlRef}}) {
  const element = parseXml(part.source.slice(...sourceXmlRef));
  return child(element, 'mc:Choice') ?? element;
}

/** Takes content out of the line, if it has a placement. The page it lands on positions it. */
export const anchorHtml = (placement, content) =>
  placement
    ? html(
        'span',
        {
          class: 'anchor',
          'data-placement': json(placement),
          style: css({'z-index': placement.layer}),
        },
        content,
      )
    : content;

/** Holds the place of what cannot be drawn. */
export const absentHtml = name => html('span', {class: 'absent'}, name);

export function placedPicture(renderer, node, picture) {
  const {width, height, float, sourceXmlRef} = node.attrs;
  const style = css({
    '--width': width,
    '--aspect': String(width / height || 1),
  });
  return anchorHtml(
    float && sourceXmlRef && placementOf(graphicOf(renderer, node)),
    html('span', {class: 'fitted', style}, picture),
  );
}

function textHtml(renderer, chip, shape) {
  const [offset] = chip.attrs.sourceXmlRef;
  const {text, insets, textAlign, turn, isOneLine} = shape;
  const shown = shownContent(chip);
  const blocks = shown.content.filter(({attrs: {sourceXmlRef}}) => {
    const start = sourceXmlRef?.[0] - offset;
    return text.start <= start && start < text.end;
  });
  const [left, top, right, bottom] = insets;
  const style = css({
    padding: [top, right, bottom, left].map(pt).join(' '),
    '--auto': shape.ink ?? (shape.fill && fill(shape.fill)['--auto']),
  });
  return html(
    'div',
    {
      class: 'shape-text',
      'data-align': textAlign,
      'data-turn': turn,
      'data-one-line': flag(isOneLine),
      style,
    },
    html(
      'div',
      {class: 'story'},
      shown.firstChild?.isText
        ? renderer.fragment(shown)
        : renderer.story(blocks),
    ),
  );
}

function shapeHtml(renderer, chip, shape, size) {
  const {x, y, width, height} = shape.box;
  const [picture] = picturesIn(shape.element, renderer.part);
  const drawn =
    picture?.attrs.part &&
    pictureHtml(picture.attrs, renderer.pictureSource(picture.attrs));
  const backdrop = picture
    ? drawn || absentHtml(chipName(chip.attrs))
    : shapeSvg(shape, width * size.width, height * size.height);
  const style = css({
    left: percent(x),
    top: percent(y),
    width: percent(width),
    height: percent(height),
    transform: shape.rotation !== 0 && `rotate(${shape.rotation}deg)`,
  });
  return html(
    'div',
    {class: 'shape', style},
    backdrop + (shape.text ? textHtml(renderer, chip, shape) : ''),
  );
}

/** A chip that has a frame: a text box, a shape, a group of them, or something else of that size. */
export function drawingHtml(renderer, chip) {
  const graphic = graphicOf(renderer, chip);
  const [vml] = vmlElementsIn(graphic);
  if (vml?.attrs['o:hr']) {
    return html('span', {class: 'drawing rule'});
  }
  const size = vml ? vmlBox(vml) : chip.attrs.frame;
  const shapes =
    !vml && descendant(graphic, 'a:graphicData')
      ? drawingMlShapes(graphic, renderer.styles.theme)
      : vmlShapes(graphic);
  if (shapes.length === 0 && (chip.attrs.shown || !size.width)) {
    return html(
      'span',
      {class: 'drawing unsized'},
      renderer.fragment(shownContent(chip)),
    );
  }
  const content = shapes
    .map(shape => shapeHtml(renderer, chip, shape, size))
    .join('');
  const style = css({'--width': size.width, height: pt(size.height)});
  return anchorHtml(
    placementOf(graphic),
    html(
      'span',
      {class: 'drawing', style},
      content || absentHtml(chipName(chip.attrs)),
    ),
  );
}
