import {createStore, promisifyRequest} from 'idb-keyval';

// A file is a run of pieces, so that adding to it costs the same at any length.
const pieces = createStore('deckle-disk', 'files');

const piecesOf = path => IDBKeyRange.bound([path], [path, Infinity]);
const piecesUnder = folder =>
  IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

const ask = request =>
  pieces('readonly', store => promisifyRequest(request(store)));

const change = edit =>
  pieces('readwrite', store => {
    edit(store);
    return promisifyRequest(store.transaction);
  });

const unflushed = new Map();

/** Blobs by path, in IndexedDB, so that they outlive a reload. */
export const disk = {
  async read(path) {
    const found = unflushed.has(path)
      ? [unflushed.get(path)]
      : await ask(store => store.getAll(piecesOf(path)));
    if (found.length === 0) {
      throw new Error(`No such file: ${path}`);
    }
    return new Blob(found);
  },

  write(path, blob) {
    unflushed.delete(path);
    return change(store => {
      store.delete(piecesOf(path));
      store.put(blob, [path, 0]);
    });
  },

  /** As a real disk's cache does, lets a file be read before it has been written out. */
  writeBehind(path, blob) {
    disk.write(path, blob).then(() => unflushed.delete(path));
    unflushed.set(path, blob);
  },

  append: (path, blob) =>
    change(store => {
      store.openKeyCursor(piecesOf(path), 'prev').onsuccess = ({target}) =>
        store.put(blob, [path, (target.result?.key[1] ?? 0) + 1]);
    }),

  has: async path =>
    unflushed.has(path) ||
    Boolean(await ask(store => store.getKey(piecesOf(path)))),

  async pathsUnder(folder) {
    const keys = await ask(store => store.getAllKeys(piecesUnder(folder)));
    return [...new Set(keys.map(([path]) => path))];
  },

  remove: path =>
    change(store => {
      store.delete(piecesOf(path));
      store.delete(piecesUnder(path));
    }),
};
