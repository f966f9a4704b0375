import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {Faults} from './faults';
import {memoryScanner} from './memory_scanner';

const failure = (code, message = code) =>
  Object.assign(new Error(message), {code});

/** All that outlives the app. Give one to a second device to restart. */
const memoryDisk = () => ({
  /** The app's private files: Buffers by path. */
  files: new Map(),
  folders: new Set(['/data', '/cache']),
  /** The user's own files: `{name, bytes, isReadOnly}` by URI. */
  documents: new Map(),
  /** AsyncStorage. */
  records: new Map(),
});

function memoryFiles({files, folders}) {
  const isWithin = (path, folder) => `${path}/`.startsWith(`${folder}/`);
  const within = folder =>
    [...files.keys(), ...folders].filter(path => isWithin(path, folder));
  function read(path) {
    if (!files.has(path)) {
      throw failure('ENOENT', `No such file: ${path}`);
    }
    return files.get(path);
  }
  function write(path, bytes) {
    if (!folders.has(path.replace(/\/[^/]*$/, ''))) {
      throw failure('ENOENT', `No folder for ${path}`);
    }
    files.set(path, Buffer.from(bytes));
  }
  const append = (path, bytes) =>
    write(path, Buffer.concat([files.get(path) ?? Buffer.of(), bytes]));

  const calls = {
    dataFolder: '/data',
    cacheFolder: '/cache',
    makeFolder: path =>
      path
        .split('/')
        .forEach((_, index, names) =>
          folders.add(names.slice(0, index + 1).join('/')),
        ),
    exists: path => within(path).length > 0,
    list: folder =>
      [
        ...new Set(
          within(folder).map(path => path.slice(folder.length).split('/')[1]),
        ),
      ].filter(Boolean),
    size: path => read(path).length,
    hash: path => createHash('sha256').update(read(path)).digest('hex'),
    readChunk: (path, position, length) =>
      read(path).toString('base64', position, position + length),
    appendChunk: (path, base64) => append(path, Buffer.from(base64, 'base64')),
    readText: path => read(path).toString(),
    writeText: write,
    appendText: (path, text) => append(path, Buffer.from(text)),
    remove: path =>
      within(path).forEach(
        found => files.delete(found) || folders.delete(found),
      ),
    copy: (from, to) => write(to, read(from)),
    move(from, to) {
      write(to, read(from));
      files.delete(from);
    },
    copyTemplate: (name, to) =>
      write(to, fs.readFileSync(`assets/templates/${name}`)),
  };
  return {calls, read, write};
}

function memoryDocuments({documents}, {read, write}, user) {
  function find(uri) {
    if (!documents.has(uri)) {
      throw failure('unavailable');
    }
    return documents.get(uri);
  }
  return {
    pick: () => user.picks.shift() ?? null,
    saveAs(path, suggested) {
      const name = user.names.length > 0 ? user.names.shift() : suggested.name;
      return name && user.has(name, read(path));
    },
    share(path, {mimeType}) {
      const name = path.split('/').at(-1);
      user.shared.push({name, mimeType, bytes: read(path)});
    },
    onIncoming(listener) {
      user.sharesIn = listener;
    },
    copyIn(uri, path, maxBytes) {
      if (find(uri).bytes.length > maxBytes) {
        throw failure('too-large');
      }
      write(path, find(uri).bytes);
    },
    canWrite: uri => documents.has(uri) && !find(uri).isReadOnly,
    overwrite(uri, path) {
      find(uri).bytes = read(path);
    },
    release() {},
  };
}

function memoryUser({documents}) {
  return {
    /** Answers for the open picker: what `has` gave. */
    picks: [],
    /** Answers for the save picker: a name, or null to back out. Else it takes the suggestion. */
    names: [],
    /** Answers for the photo picker. */
    photos: [],
    shared: [],
    toasts: [],
    urls: [],
    /** Puts a file among the user's own, and gives its `{uri, name}`. */
    has(name, bytes, {isReadOnly = false} = {}) {
      const uri = `content://${encodeURIComponent(name)}`;
      documents.set(uri, {name, bytes: Buffer.from(bytes), isReadOnly});
      return {uri, name};
    },
    reads: uri => documents.get(uri).bytes,
  };
}

/**
 * src/device, in memory. It also has `disk`, `user` (their files, their answers to pickers
 * and what they were shown) and `faults`.
 */
export function memoryDevice({disk = memoryDisk(), ...overrides} = {}) {
  const faults = new Faults();
  const user = memoryUser(disk);
  const files = memoryFiles(disk);
  return {
    disk,
    faults,
    user,
    files: faults.watch('files', files.calls),
    documents: faults.watch('documents', memoryDocuments(disk, files, user)),
    storage: faults.watch('storage', {
      getItem: key => disk.records.get(key) ?? null,
      getAllKeys: () => [...disk.records.keys()],
      setItem: (key, text) => disk.records.set(key, text),
      removeItem: key => disk.records.delete(key),
    }),
    ...faults.watch('scanner', memoryScanner(files.calls)),
    onBackPress: () => () => {},
    openUrl: async url => user.urls.push(url),
    pickPhoto: async () => user.photos.shift() ?? null,
    toast: message => user.toasts.push(message),
    watchConnection(listener) {
      user.goesOnline = listener;
    },
    ...overrides,
  };
}
