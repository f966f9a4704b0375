/** Deals items, in order, into lists that each end once their sizes add up to `limit`. */
export function deal(items, sizeOf, limit) {
  const lists = [];
  let size = limit;
  for (const item of items) {
    if (size >= limit) {
      lists.push([]);
      size = 0;
    }
    lists.at(-1).push(item);
    size += sizeOf(item);
  }
  return lists;
}
