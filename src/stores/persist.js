import {applySnapshot, onSnapshot} from 'mobx-state-tree';

const VERSION = 1;

/** Loads a store's snapshot from under `key`, and from then on keeps it there. */
export async function persist(store, key) {
  const {storage} = store.env.device;
  const stored = await storage.getItem(key);
  if (stored) {
    applySnapshot(store, JSON.parse(stored).data);
  }
  onSnapshot(store, data =>
    storage.setItem(key, JSON.stringify({version: VERSION, data})),
  );
}
