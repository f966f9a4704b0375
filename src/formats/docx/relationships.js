import {parseXml} from '../xml/parse_xml';

export const relationshipsPartOf = part =>
  part.replace(/[^/]*$/, '_rels/$&.rels');

function resolvePart(zip, from, target) {
  const {pathname} = new URL(target.replace(/^[/\\]+/, '/'), `file:///${from}`);
  const encoded = pathname.slice(1);
  // A part's name is a URI, yet most producers store it in the zip unescaped.
  const decoded = new URLSearchParams(
    `name=${encoded.replace(/[+&]/g, encodeURIComponent)}`,
  ).get('name');
  return [decoded, encoded].find(zip.has) ?? null;
}

/**
 * A part's relationships by id, as `{kind, part, url}`. `part` is null for an outside
 * target or a missing one. The package's own relationships are those of the part ''.
 */
export async function readRelationships(zip, from) {
  const name = relationshipsPartOf(from);
  const entries = zip.has(name)
    ? parseXml(await zip.readText(name)).children
    : [];
  return new Map(
    entries.map(({attrs: {Id, Type = '', Target = '', TargetMode}}) => {
      const isOutside = TargetMode === 'External' || Target.includes(':');
      return [
        Id,
        {
          kind: Type.split('/').at(-1),
          part: isOutside ? null : resolvePart(zip, from, Target),
          url: isOutside ? Target : null,
        },
      ];
    }),
  );
}

export const partOfKind = (relationships, kind) =>
  [...relationships.values()].find(entry => entry.kind === kind && entry.part)
    ?.part;

/** The root of the related part of a kind such as 'styles', if the file has one. */
export async function readRelatedXml({zip, relationships}, kind) {
  const part = partOfKind(relationships, kind);
  return part && parseXml(await zip.readText(part));
}
