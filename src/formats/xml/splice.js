/** Applies `{from, to, xml}` edits, which must not overlap, and keeps every other character. */
export function splice(source, edits) {
  const inOrder = [...edits].sort((a, b) => a.from - b.from || a.to - b.to);
  const pieces = [];
  let copied = 0;
  for (const {from, to, xml} of inOrder) {
    if (from < copied) {
      throw new RangeError(`Edits overlap at ${from}`);
    }
    pieces.push(source.slice(copied, from), xml);
    copied = to;
  }
  return pieces.join('') + source.slice(copied);
}

export const insertion = (at, xml) => ({from: at, to: at, xml});

export const removal = (from, to) => ({from, to, xml: ''});

/** The edit that adds `xml` as an element's last content, even if it was `<empty/>`. */
export function appending(source, element, xml) {
  if (element.contentEnd < element.end) {
    return insertion(element.contentEnd, xml);
  }
  const [name] = source.slice(element.start + 1, element.end).split(/[\s/]/);
  return {from: element.end - 2, to: element.end, xml: `>${xml}</${name}>`};
}
