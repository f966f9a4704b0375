import {withoutExtension} from '../../src/utils/file_names';
import {newId} from '../../src/utils/ids';
import {disk} from './disk';
import {chooseFile, download, onFileDrop} from './file_dialogs';
import {sha256} from './files';

const OWN = 'disk:/';
const LENT = 'lent:/';
const OPENABLE = '.docx,.doc,.txt,.md,.markdown,application/octet-stream';

const folderFor = (place, name) => `${place}/${encodeURIComponent(name)}`;
const nameOf = uri => decodeURIComponent(uri.split('/').at(-2));

/** A phone's picker gives a file the extension of its type, whatever is typed. */
function keepingExtension(typed, suggested) {
  const extension = suggested.slice(withoutExtension(suggested).length);
  const hasIt = typed.toLowerCase().endsWith(extension.toLowerCase());
  return hasIt ? typed : typed + extension;
}

const failure = code => Object.assign(new Error(code), {code});

/** A browser tells no path, so a file is one that is known if its name and bytes are. */
async function findOnDisk(file) {
  for (const uri of await disk.pathsUnder(folderFor(OWN, file.name))) {
    const known = await disk.read(uri);
    if (
      known.size === file.size &&
      (await sha256(known)) === (await sha256(file))
    ) {
      return uri;
    }
  }
}

function putOnDisk(place, file) {
  const uri = `${folderFor(place, file.name)}/${newId()}`;
  disk.writeBehind(uri, file);
  return uri;
}

let receive = null;

/** Hands the app a File, as a mail or chat app would. */
export const shareIn = file =>
  receive({uri: putOnDisk(LENT, file), name: file.name, isOnLoan: true});

export const deleteOwnFiles = () => disk.remove(OWN);

export const documents = {
  async pick() {
    const file = await chooseFile(OPENABLE);
    return (
      file && {
        uri: (await findOnDisk(file)) ?? putOnDisk(OWN, file),
        name: file.name,
      }
    );
  },

  async saveAs(path, suggested) {
    // eslint-disable-next-line no-alert -- it stands in for the system's save picker
    const answer = window.prompt('Save as', suggested.name);
    if (answer === null) {
      return null;
    }
    const name = answer
      ? keepingExtension(answer, suggested.name)
      : suggested.name;
    const uri = `${folderFor(OWN, name)}/saved`;
    await documents.overwrite(uri, path);
    return {uri, name};
  },

  share: async path => download(await disk.read(path), path.split('/').at(-1)),

  onIncoming(listener) {
    receive = listener;
    onFileDrop(shareIn);
  },

  async copyIn(uri, path, maxBytes) {
    const blob = await disk
      .read(uri)
      .catch(() => Promise.reject(failure('unavailable')));
    if (blob.size > maxBytes) {
      throw failure('too-large');
    }
    disk.writeBehind(path, blob);
  },

  canWrite: disk.has,

  async overwrite(uri, path) {
    await disk.write(uri, await disk.read(path));
    download(await disk.read(uri), nameOf(uri));
  },

  release: disk.remove,
};
