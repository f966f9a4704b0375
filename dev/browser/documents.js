import {disk} from './disk';
import {chooseFile, download} from './file_dialogs';

const FOLDER = 'disk://';

export const documents = {
  async pick() {
    const file = await chooseFile(
      '.docx,.doc,.txt,.md,.markdown,application/octet-stream',
    );
    if (!file) {
      return null;
    }
    await disk.write(FOLDER + file.name, file);
    return {uri: FOLDER + file.name, name: file.name};
  },

  async saveAs(path, suggested) {
    // eslint-disable-next-line no-alert -- it stands in for the system's save picker
    const name = window.prompt('Save as', suggested.name);
    if (!name) {
      return null;
    }
    await documents.overwrite(FOLDER + name, path);
    return {uri: FOLDER + name, name};
  },

  share: async path => download(await disk.read(path), path.split('/').at(-1)),

  copyIn: async (uri, path) => disk.write(path, await disk.read(uri)),

  async overwrite(uri, path) {
    await disk.write(uri, await disk.read(path));
    download(await disk.read(uri), uri.slice(FOLDER.length));
  },
};
