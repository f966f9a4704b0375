import {tag} from '../../xml/write_xml';
import {EMU_PER_POINT} from '../units';

const emuSize = ({width, height}) => ({
  cx: Math.round(width * EMU_PER_POINT),
  cy: Math.round(height * EMU_PER_POINT),
});

function cropXml({crop}) {
  const [t, r, b, l] = crop?.map(share => Math.round(share * 100000)) ?? [];
  return crop ? tag('a:srcRect', {t, r, b, l}) : '';
}

function newDrawing(attrs, {additions, namespaces: {a, pic, r, wp}}) {
  const id = additions.nextDrawingId();
  const name = `Picture ${id}`;
  const size = emuSize(attrs);
  const image = tag('a:blip', {
    'xmlns:r': r,
    'r:embed': additions.embed(attrs),
  });
  const picture =
    `<pic:nvPicPr>${tag('pic:cNvPr', {id, name})}<pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill>${image}${cropXml(attrs)}<a:stretch><a:fillRect/></a:stretch></pic:blipFill>` +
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
  return tag(
    'w:drawing',
    {},
    tag(
      'wp:inline',
      {'xmlns:wp': wp, distT: 0, distB: 0, distL: 0, distR: 0},
      content,
    ),
  );
}

function resized(xml, attrs) {
  const size = emuSize(attrs);
  return xml
    .replace(/<\w+:ext(ent)?\s[^>]*>/g, extent =>
      extent.replace(
        /\b(c[xy])=(["'])\d+\2/g,
        (_, name) => `${name}="${size[name]}"`,
      ),
    )
    .replace(
      /(["';]\s*)(width|height):[^;"']+/g,
      (_, before, name) => `${before}${name}:${attrs[name]}pt`,
    );
}

const renumbered = (xml, {additions}) =>
  xml.replace(
    /(:docPr\b[^>]*?\sid=["'])\d+/,
    (_, before) => before + additions.nextDrawingId(),
  );

export function writePicture({attrs}, file) {
  if (!attrs.sourceXmlRef) {
    return newDrawing(attrs, file);
  }
  const source = file.source.slice(...attrs.sourceXmlRef);
  const xml = attrs.isResized ? resized(source, attrs) : source;
  return attrs.isCopy ? renumbered(xml, file) : xml;
}
