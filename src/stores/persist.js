import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import {applySnapshot, getSnapshot, getType, onSnapshot} from 'mobx-state-tree';
import {newId} from '../utils/ids';
import {createQueue} from '../utils/queue';

const writers = new WeakMap();

function upgrade(text, migrations) {
  const {version, data} = JSON.parse(text);
  if (!(version >= 1 && version <= migrations.length + 1) || !data) {
    throw new RangeError(`No record of a known version: ${version}`);
  }
  return migrations.slice(version - 1).reduce((old, next) => next(old), data);
}

/** The fields, and the items of lists, that are valid by themselves. */
function soundPartOf(data, type) {
  const fits = (value, name) => type.is({[name]: value});
  const withSoundItems = mapValues(data, (value, name) =>
    Array.isArray(value) ? value.filter(item => fits([item], name)) : value,
  );
  return pickBy(withSoundItems, fits);
}

/** Loads as much of a record as it can, and tells whether that was all of it. */
function load(store, text, migrations) {
  try {
    const type = getType(store);
    const data = upgrade(text, migrations);
    const isWhole = type.is(data);
    applySnapshot(store, isWhole ? data : soundPartOf(data, type));
    return isWhole;
  } catch {
    return false;
  }
}

function keep(store, key, version) {
  const inTurn = createQueue();
  let written = null;
  const write = () =>
    inTurn(async () => {
      const data = getSnapshot(store);
      if (data !== written) {
        const text = JSON.stringify({version, data});
        await store.env.device.storage.setItem(key, text);
        written = data;
      }
    });
  writers.set(store, write);
  // A write that fails is made good by the next, since each holds the whole record.
  onSnapshot(store, () => write().catch(() => {}));
}

/**
 * Loads a store's snapshot from under `key`, and from then on keeps it there.
 * When its shape changes, add a function to `migrations` that turns the old into the new.
 */
export async function persist(store, key, migrations = []) {
  const {storage} = store.env.device;
  // A record that storage will not even hand over stays where it is, and a spare is used.
  for (const place of [key, `${key}.spare`]) {
    try {
      const text = await storage.getItem(place);
      const isWhole = !text || load(store, text, migrations);
      if (!isWhole) {
        await storage.setItem(`${key}.unreadable.${newId()}`, text);
      }
      keep(store, place, migrations.length + 1);
      return isWhole ? undefined : await stored(store).catch(() => {});
    } catch {
      continue;
    }
  }
}

/** Resolves once the store, as it is now, is in storage. */
export async function stored(store) {
  if (!writers.has(store)) {
    throw new Error('This device’s storage can’t be used. Restart Deckle.');
  }
  await writers.get(store)();
}
