import JSZip from 'jszip';
import isEqual from 'lodash-es/isEqual';
import {FileError} from '../file_error';
import {MAX_PART_MB, MAX_PARTS, MAX_UNPACKED_MB, MB} from '../limits';
import {decodeXml, encodeXml} from '../xml/encoding';
import {countEntries} from './zip_directory';

const STORED = '\x00\x00';
const XML_PART = /\.(xml|rels)$/i;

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

function claimedSize(entry) {
  const size = entry._data.uncompressedSize ?? 0;
  // JSZip reads 2 GB and more as a negative number.
  if (size < 0 || size > MAX_PART_MB * MB) {
    throw new FileError('part-too-large');
  }
  return size;
}

/** Keeps no more than an entry claims to hold. Any more is only counted, to see where it is heading. */
function unpack(entry) {
  const bytes = new Uint8Array(claimedSize(entry));
  const stream = entry.internalStream('uint8array');
  let size = 0;
  return new Promise((resolve, reject) => {
    stream.on('data', (chunk, {percent}) => {
      size += chunk.length;
      if (size <= bytes.length) {
        bytes.set(chunk, size - chunk.length);
      } else if ((size * 100) / percent > MAX_PART_MB * MB) {
        stream.pause();
        reject(new FileError('part-too-large'));
      }
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(bytes));
    stream.resume();
  });
}

export async function openZip(bytes) {
  if (countEntries(bytes) > MAX_PARTS) {
    throw new FileError('too-many-parts');
  }
  const {zip, entryNamed} = await load(bytes);
  const counted = new Set();
  let total = 0;
  function withinLimits(entry) {
    total += counted.has(entry) ? 0 : claimedSize(entry);
    counted.add(entry);
    if (total > MAX_UNPACKED_MB * MB) {
      throw new FileError('parts-too-large');
    }
    return entry;
  }
  zip.file(XML_PART).forEach(withinLimits);

  const readBytes = async name => unpack(withinLimits(entryNamed(name)));
  return {
    has: name => Boolean(entryNamed(name)),
    readBytes,
    readText: async name => decodeXml(await readBytes(name)),
  };
}

async function checkHolds(zipped, parts) {
  const {entryNamed} = await load(zipped);
  for (const [name, meant] of parts) {
    const found = await unpack(entryNamed(name));
    if (!isEqual(typeof meant === 'string' ? decodeXml(found) : found, meant)) {
      throw new Error(`${name} did not unzip to what was written.`);
    }
  }
}

/**
 * The zip again with `parts` (name to text or bytes) put in, and read back to check them.
 * Nothing else is recompressed.
 */
export async function rezip(bytes, parts) {
  const {zip, entryNamed} = await load(bytes);
  // JSZip reuses an entry's compressed bytes only when asked for the method it has.
  zip.forEach((_, entry) => {
    const method = entry._data.compression?.magic ?? STORED;
    entry.options.compression = method === STORED ? 'STORE' : 'DEFLATE';
  });
  for (const [name, content] of parts) {
    const isText = typeof content === 'string';
    const data = isText ? encodeXml(content) : content;
    zip.file(entryNamed(name)?.name ?? name, data, {
      createFolders: false,
      compression: isText ? 'DEFLATE' : 'STORE',
      compressionOptions: {level: 1},
    });
  }
  const zipped = await zip.generateAsync({type: 'uint8array'});
  await checkHolds(zipped, parts);
  return zipped;
}
