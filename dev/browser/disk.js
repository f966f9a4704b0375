import {createStore, del, get, promisifyRequest, set, update} from 'idb-keyval';

const blobs = createStore('deckle-disk', 'files');

const within = folder => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

/** Blobs by path, in IndexedDB, so that they outlive a reload. */
export const disk = {
  async read(path) {
    const pieces = await get(path, blobs);
    if (!pieces) {
      throw new Error(`No such file: ${path}`);
    }
    return new Blob(pieces);
  },
  write: (path, blob) => set(path, [blob], blobs),
  append: (path, blob) =>
    update(path, (pieces = []) => [...pieces, blob], blobs),
  has: async path => Boolean(await get(path, blobs)),
  pathsUnder: folder =>
    blobs('readonly', store =>
      promisifyRequest(store.getAllKeys(within(folder))),
    ),
  remove: path => Promise.all([del(path, blobs), del(within(path), blobs)]),
};
