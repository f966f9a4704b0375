/** We write `w:`. In a part that calls the namespace something else, `xml` declares it. */
export const declaringWordPrefix = (xml, {root, namespaces}) =>
  root.attrs['xmlns:w'] === namespaces.w
    ? xml
    : xml.replace(
        /^<w:\w+\b(?![^>]* xmlns:w=)/,
        `$& xmlns:w="${namespaces.w}"`,
      );

const PREFIX_IN_USE = /<([\w.-]+):|\s([\w.-]+):[\w.-]+=["']/g;

/**
 * Some producers declare a prefix where it is first used, not on the root. Content that an
 * edit has taken from under that declaration gets one of its own.
 */
export function declaringLocalPrefixes(xml, {root, source}) {
  const used = new Set(
    Array.from(xml.matchAll(PREFIX_IN_USE), match => match[1] ?? match[2]),
  );
  const declarations = [...used]
    .filter(prefix => !prefix.startsWith('xml'))
    .map(prefix => `xmlns:${prefix}`)
    .filter(name => !root.attrs[name] && !xml.includes(`${name}=`))
    .map(name => new RegExp(`\\s${name}=(["']).*?\\1`).exec(source)?.[0]);
  return xml.replace(/^<[\w:]+/, start => start + declarations.join(''));
}
