import {nodes, schema, withAttrs} from '../../document/schema';
import {child, descendant, descendants} from '../../xml/query';
import {asShown, rangeOf, sealedContext} from './context';
import {frameOf, picturesIn} from './read_picture';

const KINDS = {
  'c:chart': 'chart',
  'dgm:relIds': 'diagram',
  'w:txbxContent': 'textbox',
};

const isRule = (graphic, {width, height}) =>
  descendant(graphic, 'v:rect')?.attrs['o:hr'] || (width > 36 && height < 4);

function kindOf(graphic, frame, pictures) {
  const telling = Object.keys(KINDS).find(name => descendant(graphic, name));
  if (telling || graphic.name === 'w:object') {
    return KINDS[telling] ?? 'object';
  }
  if (
    pictures.length === 1 &&
    !['wps:wsp', 'v:group'].some(name => descendant(graphic, name))
  ) {
    return 'picture';
  }
  return isRule(graphic, frame) ? 'rule' : 'shape';
}

function shownIn(graphic, pictures, context) {
  const boxed = descendants(graphic, 'w:txbxContent').flatMap(
    box => box.children,
  );
  const blocks = context.readBlocks(boxed, sealedContext(context));
  const drawable = pictures.filter(picture => picture.attrs.part);
  return blocks.length > 0 && drawable.length > 0
    ? [nodes.paragraph.create(null, drawable), ...blocks]
    : [...drawable, ...blocks];
}

/** Reads a drawing of any kind: a picture if that is all it is, or else a chip. */
export function readGraphic(element, context) {
  const graphic = child(element, 'mc:Choice') ?? element;
  const sourceXmlRef = rangeOf(element);
  // Word writes an emoji as a choice, with the character itself as the fallback.
  const character = child(child(element, 'mc:Fallback'), 'w:t')?.text;
  if (character) {
    return nodes.symbol.create({
      xml: context.source.slice(...sourceXmlRef),
      character,
    });
  }
  const frame = frameOf(graphic);
  const pictures = picturesIn(graphic, context);
  const kind = kindOf(graphic, frame, pictures);
  if (kind === 'picture' && pictures[0].attrs.part) {
    const {descr = pictures[0].attrs.description} =
      descendant(graphic, 'wp:docPr')?.attrs ?? {};
    return withAttrs(pictures[0], {sourceXmlRef, description: descr, ...frame});
  }
  const wordArt = descendant(graphic, 'v:textpath')?.attrs.string;
  const shown = wordArt
    ? [schema.text(wordArt)]
    : shownIn(graphic, pictures, context);
  return nodes.chip.create({
    sourceXmlRef,
    inRun: true,
    kind,
    frame,
    shown: asShown(shown),
  });
}
