/** Keeps the last result for each node, for as long as the other arguments stay the same. */
export function remembering(compute) {
  const results = new WeakMap();
  return (node, ...inputs) => {
    let last = results.get(node);
    if (!last?.inputs.every((input, index) => input === inputs[index])) {
      last = {inputs, result: compute(node, ...inputs)};
      results.set(node, last);
    }
    return last.result;
  };
}
