import JSZip from 'jszip';

const STORED = '\x00\x00';

// Part names ignore case, and some producers write them with backslashes.
const keyOf = name =>
  name.replaceAll('\\', '/').replace(/^\//, '').toLowerCase();

async function load(bytes) {
  const zip = await JSZip.loadAsync(bytes, {createFolders: false});
  const entries = new Map(
    Object.values(zip.files).map(entry => [keyOf(entry.name), entry]),
  );
  return {zip, entryNamed: name => entries.get(keyOf(name))};
}

// `ignoreBOM` keeps a part's BOM in its text, so that it is written back.
const decoder = new TextDecoder('utf-8', {fatal: true, ignoreBOM: true});

export async function openZip(bytes) {
  const {entryNamed} = await load(bytes);
  const readBytes = name => entryNamed(name).async('uint8array');
  return {
    has: name => Boolean(entryNamed(name)),
    readBytes,
    readText: async name => decoder.decode(await readBytes(name)),
  };
}

/** The zip again with `parts` (name to text or bytes) put in. Nothing else is recompressed. */
export async function rezip(bytes, parts) {
  const {zip, entryNamed} = await load(bytes);
  // JSZip reuses an entry's compressed bytes only when asked for the method it has.
  zip.forEach((_, entry) => {
    const method = entry._data.compression?.magic ?? STORED;
    entry.options.compression = method === STORED ? 'STORE' : 'DEFLATE';
  });
  for (const [name, content] of parts) {
    const isText = typeof content === 'string';
    zip.file(
      entryNamed(name)?.name ?? name,
      isText ? new TextEncoder().encode(content) : content,
      {
        createFolders: false,
        compression: isText ? 'DEFLATE' : 'STORE',
        compressionOptions: {level: 1},
      },
    );
  }
  return zip.generateAsync({type: 'uint8array'});
}
