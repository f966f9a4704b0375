const CHUNK_BYTES = 3 * 512 * 1024;
const CHUNKS_AT_ONCE = 6;

/** The `[position, length]` of each chunk of a file. */
const rangesOf = size =>
  Array.from({length: Math.ceil(size / CHUNK_BYTES)}, (_, index) => {
    const position = index * CHUNK_BYTES;
    return [position, Math.min(CHUNK_BYTES, size - position)];
  });

/** Runs `start(position, length)` on a few chunks at once, and `finish` on its results in order. */
export async function eachChunk(size, start, finish) {
  const waiting = rangesOf(size);
  const running = [];
  while (waiting.length + running.length > 0) {
    for (const range of waiting.splice(0, CHUNKS_AT_ONCE - running.length)) {
      const result = start(...range);
      // It is awaited in its turn, unless an earlier one fails.
      result.catch(() => {});
      running.push(result);
    }
    const next = await running.shift();
    await finish?.(next);
  }
}

/** Whether one private file is the beginning of another. */
export async function isStartOf(files, part, whole) {
  for (const range of rangesOf(await files.size(part))) {
    const [found, wanted] = await Promise.all(
      [part, whole].map(path => files.readChunk(path, ...range)),
    );
    if (found !== wanted) {
      return false;
    }
  }
  return true;
}
