/** A number with its noun: "1 change", "2,000 changes". */
export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;
