import {fromUint8Array, toUint8Array} from 'js-base64';
import {disk} from './disk';

const TEMPLATES = import.meta.glob('../../assets/templates/*.docx', {
  query: '?inline',
  import: 'default',
  eager: true,
});

const fromBase64 = base64 => new Blob([toUint8Array(base64)]);
const bytesOf = async blob => new Uint8Array(await blob.arrayBuffer());

export async function sha256(blob) {
  const digest = await crypto.subtle.digest('SHA-256', await bytesOf(blob));
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export const files = {
  dataFolder: '/data',
  cacheFolder: '/cache',

  async makeFolder() {},
  exists: async path =>
    (await disk.has(path)) || (await disk.pathsUnder(path)).length > 0,
  async list(folder) {
    const paths = await disk.pathsUnder(folder);
    return [
      ...new Set(paths.map(path => path.slice(folder.length).split('/')[1])),
    ];
  },
  size: async path => (await disk.read(path)).size,
  hash: async path => sha256(await disk.read(path)),

  readChunk: async (path, position, length) =>
    fromUint8Array(
      await bytesOf((await disk.read(path)).slice(position, position + length)),
    ),
  appendChunk: (path, base64) => disk.append(path, fromBase64(base64)),
  readText: async path => (await disk.read(path)).text(),
  writeText: (path, text) => disk.write(path, new Blob([text])),
  appendText: (path, text) => disk.append(path, new Blob([text])),

  remove: disk.remove,
  copy: async (from, to) => disk.write(to, await disk.read(from)),
  async move(from, to) {
    await files.copy(from, to);
    await disk.remove(from);
  },

  copyTemplate: (name, to) =>
    disk.write(
      to,
      fromBase64(TEMPLATES[`../../assets/templates/${name}`].split(',')[1]),
    ),
};
