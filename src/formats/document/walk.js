/** Every node below `parent` that passes the test, in document order. */
export function findAll(parent, test) {
  const found = [];
  parent.descendants(node => {
    if (test(node)) {
      found.push(node);
    }
  });
  return found;
}

/** The paragraphs in a range, those in tables too, as `{node, pos}`. */
export function paragraphsIn(doc, from = 0, to = doc.content.size) {
  const found = [];
  doc.nodesBetween(from, to, (node, pos) => {
    if (node.isTextblock) {
      found.push({node, pos});
    }
    return !node.isTextblock;
  });
  return found;
}
