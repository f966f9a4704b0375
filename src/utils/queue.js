/** Gives a function that runs async jobs one after another. One that fails stops no other. */
export function createQueue() {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
