/** We write `w:`. In a part that calls the namespace something else, `xml` declares it. */
export const declaringWordPrefix = (xml, {root, namespaces}) =>
  root.attrs['xmlns:w'] === namespaces.w
    ? xml
    : xml.replace(
        /^<w:\w+\b(?![^>]* xmlns:w=)/,
        `$& xmlns:w="${namespaces.w}"`,
      );
