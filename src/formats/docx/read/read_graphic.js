import {nodes} from '../../document/schema';
import {child, descendant, descendants} from '../../xml/query';
import {EMU_PER_POINT, pointsOf} from '../units';
import {asShown, rangeOf, sealedContext} from './context';

const KINDS = {'c:chart': 'chart', 'dgm:relIds': 'diagram'};

function kindOf(graphic) {
  const telling = Object.keys(KINDS).find(name => descendant(graphic, name));
  return KINDS[telling] ?? (graphic.name === 'w:object' ? 'object' : 'shape');
}

function pictureAttrs(graphic, {relationships}) {
  const picture = child(descendant(graphic, 'a:graphicData'), 'pic:pic');
  const extent = descendant(graphic, 'wp:extent')?.attrs;
  const id = descendant(picture, 'a:blip')?.attrs['r:embed'];
  return (
    picture && {
      part: relationships.get(id)?.part ?? null,
      width: pointsOf(extent?.cx, EMU_PER_POINT),
      height: pointsOf(extent?.cy, EMU_PER_POINT),
      description: descendant(graphic, 'wp:docPr')?.attrs.descr ?? '',
    }
  );
}

/** Reads a drawing of any kind: a picture if that is all it is, or else a chip. */
export function readGraphic(element, context) {
  const graphic = child(element, 'mc:Choice') ?? element;
  const sourceXmlRef = rangeOf(element);
  const boxed = descendants(graphic, 'w:txbxContent').flatMap(
    box => box.children,
  );
  const picture = boxed.length === 0 && pictureAttrs(graphic, context);
  if (picture) {
    return nodes.picture.create({sourceXmlRef, ...picture});
  }
  return nodes.chip.create({
    sourceXmlRef,
    inRun: true,
    kind: boxed.length > 0 ? 'textbox' : kindOf(graphic),
    shown: asShown(context.readBlocks(boxed, sealedContext(context))),
  });
}
