import {tag} from '../../xml/write_xml';
import {EMU_PER_POINT} from '../units';

function newDrawing(attrs, {additions, namespaces: {a, pic, r, wp}}) {
  const id = additions.nextDrawingId();
  const name = `Picture ${id}`;
  const size = {
    cx: Math.round(attrs.width * EMU_PER_POINT),
    cy: Math.round(attrs.height * EMU_PER_POINT),
  };
  const image = tag('a:blip', {
    'xmlns:r': r,
    'r:embed': additions.embed(attrs),
  });
  const picture =
    `<pic:nvPicPr>${tag('pic:cNvPr', {id, name})}<pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill>${image}<a:stretch><a:fillRect/></a:stretch></pic:blipFill>` +
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/>${tag('a:ext', size)}</a:xfrm>` +
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>';
  const data = tag(
    'a:graphicData',
    {uri: pic},
    tag('pic:pic', {'xmlns:pic': pic}, picture),
  );
  const content =
    tag('wp:extent', size) +
    tag('wp:docPr', {id, name, descr: attrs.description || null}) +
    tag('a:graphic', {'xmlns:a': a}, data);
  return tag('w:drawing', {}, tag('wp:inline', {'xmlns:wp': wp}, content));
}

export const writePicture = ({attrs}, file) =>
  attrs.sourceXmlRef
    ? file.source.slice(...attrs.sourceXmlRef)
    : newDrawing(attrs, file);
