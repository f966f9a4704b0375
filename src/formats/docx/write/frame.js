import {removal} from '../../xml/splice';

/*
 * The frame is what lies between blocks, rows and cells: the tags of content controls,
 * and markers such as bookmarks. A save leaves it in place, so no edit can unbalance it.
 */

/** The wrappers around a node, the innermost first. */
function wrappersOf(node, {frame}) {
  const chain = [];
  let wrapper = frame.wrappers.get(node.attrs.wrapper);
  for (; wrapper; wrapper = wrapper.outer) {
    chain.push(wrapper);
  }
  return chain;
}

const holds = ({start, end}, at) => start < at && at < end;

/** Where in the source each of the new nodes between two old ones goes. */
export function placeAmong(added, {previous, next, originals, outer}, file) {
  const limit = next?.attrs.sourceXmlRef[0] ?? Infinity;
  let at = previous?.attrs.sourceXmlRef[1] ?? 0;
  return added.map(node => {
    const own = wrappersOf(node, file);
    const foreign = neighbour =>
      wrappersOf(neighbour, file).filter(
        wrapper => wrapper.start > outer && !own.includes(wrapper),
      );
    const joinsNext = own[0] && holds(own[0], limit) && !holds(own[0], at);
    if (previous && !joinsNext) {
      const left = foreign(previous).filter(wrapper => wrapper.end <= limit);
      at = Math.max(at, left.at(-1)?.end ?? at);
    } else {
      const following = next ?? originals[0];
      const entered = foreign(following).at(-1);
      at = Math.max(at, entered?.start ?? following.attrs.sourceXmlRef[0]);
    }
    return at;
  });
}

/** The markers and the emptied wrappers in a stretch of the source, in their order. */
function frameWithin(from, to, {frame, source}) {
  const inside = ({start, end}) => from <= start && end <= to;
  return [
    ...frame.markers.filter(inside),
    ...[...frame.wrappers.values()].filter(inside),
  ]
    .sort((a, b) => a.start - b.start)
    .map(
      ({start, end, contentStart = end, contentEnd = end}) =>
        source.slice(start, contentStart) + source.slice(contentEnd, end),
    )
    .join('');
}

/**
 * What to cut for the nodes that are `gone`, with the frame to rescue from each cut.
 * A wrapper with no rows or cells left is cut too, since a table has no place for it.
 */
export function rescueFrame({gone, originals, tableEnd, edits, outer}, file) {
  const goneNodes = new Set(gone);
  const isEmptied = wrapper =>
    wrapper.start > outer &&
    !edits.some(edit => holds(wrapper, edit.from)) &&
    originals.every(
      node =>
        goneNodes.has(node) || !holds(wrapper, node.attrs.sourceXmlRef[0]),
    );
  const cuts = new Map();
  for (const node of gone) {
    const emptied = tableEnd && wrappersOf(node, file).filter(isEmptied).at(-1);
    const [from, to] = emptied
      ? [emptied.start, emptied.end]
      : node.attrs.sourceXmlRef;
    const rescued = node.isTextblock ? '' : frameWithin(from, to, file);
    cuts.set(from, {from, to, rescued});
  }
  return [...cuts.values()];
}

/** The edits that tell Word which controls no longer show their placeholder. */
export function filledPlaceholders(written, file) {
  const flags = written
    .filter(node => node.isTextblock && node.attrs.placeholder === null)
    .map(node => file.frame.wrappers.get(node.attrs.wrapper)?.placeholderFlag)
    .filter(Boolean);
  return [...new Set(flags)].map(range => removal(...range));
}
