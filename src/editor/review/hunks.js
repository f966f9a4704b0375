import {blocksOf} from '../../formats/document/groups';

const keyOf = node => node.attrs.id ?? node.attrs.sourceXmlRef?.[0];

function placedChildren(parent, start) {
  const placed = [];
  parent.forEach((node, offset) =>
    placed.push({
      node,
      from: start + offset,
      to: start + offset + node.nodeSize,
    }),
  );
  return placed;
}

/** One level as a list of `{original, node, from, to}`, where either node may be missing. */
function align(current, originals) {
  const indexes = new Map(originals.map((node, index) => [keyOf(node), index]));
  const pairs = [];
  let next = 0;
  const dropUntil = (index, pos) => {
    while (next < index) {
      pairs.push({original: originals[next++], from: pos, to: pos});
    }
  };
  for (const placed of current) {
    const index = indexes.get(keyOf(placed.node));
    dropUntil(index, placed.from);
    pairs.push({
      ...placed,
      original: index === next ? originals[next++] : undefined,
    });
  }
  dropUntil(originals.length, current.at(-1).to);
  return pairs;
}

const isPaired = ({original, node}) => original && node;

/** What was split, joined or moved belongs together; a paragraph edited in place stands alone. */
function runsOfChange(pairs) {
  const runs = [[]];
  for (const pair of pairs) {
    const isSame = isPaired(pair) && pair.node.eq(pair.original);
    const last = runs.at(-1).at(-1);
    if (last && (isSame || (isPaired(pair) && isPaired(last)))) {
      runs.push([]);
    }
    if (!isSame) {
      runs.at(-1).push(pair);
    }
  }
  return runs.filter(run => run.length > 0);
}

function hunksAmong(current, originals) {
  return runsOfChange(align(current, originals)).flatMap(run => {
    const [{original, node, from}] = run;
    if (
      run.length === 1 &&
      isPaired(run[0]) &&
      !node.isTextblock &&
      node.sameMarkup(original)
    ) {
      return hunksAmong(placedChildren(node, from + 1), original.children);
    }
    const side = name => run.map(pair => pair[name]).filter(Boolean);
    return {
      from,
      to: run.at(-1).to,
      before: side('original'),
      after: side('node'),
    };
  });
}

/** Where a document differs from the original: each range, with the nodes it had `before` and has `after`. */
export const hunksOf = (doc, original) =>
  hunksAmong(
    placedChildren(doc, 0).flatMap(({node, from}) =>
      placedChildren(node, from + 1),
    ),
    blocksOf(original),
  );

export const revertHunk = (tr, {from, to, before}) =>
  before.length > 0
    ? tr.replaceWith(from, to, before)
    : tr.deleteRange(from, to);
