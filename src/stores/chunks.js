const CHUNK_BYTES = 3 * 256 * 1024;
const READS_AHEAD = 3;

/** The `[position, length]` of each chunk of a file. */
const rangesOf = size =>
  Array.from({length: Math.ceil(size / CHUNK_BYTES)}, (_, index) => {
    const position = index * CHUNK_BYTES;
    return [position, Math.min(CHUNK_BYTES, size - position)];
  });

/** Hands each chunk from `read` to `write`, in order, while the next few are being read. */
export async function relayChunks(size, read, write) {
  const unread = rangesOf(size);
  const reading = [];
  while (unread.length + reading.length > 0) {
    for (const range of unread.splice(0, READS_AHEAD - reading.length)) {
      const chunk = read(...range);
      // It is awaited in its turn, unless an earlier one fails.
      chunk.catch(() => {});
      reading.push([chunk, range[0]]);
    }
    const [chunk, position] = reading.shift();
    await write(await chunk, position);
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
