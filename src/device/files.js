import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** The app's private files. Chunks are base64. */
export const files = {
  dataFolder: `${fs.DocumentDirectoryPath}/deckle`,
  cacheFolder: `${fs.CachesDirectoryPath}/deckle`,

  makeFolder: path => fs.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  exists: fs.exists,
  /** The names in a folder, or none if there is no such folder. */
  list: async path => ((await fs.exists(path)) ? fs.readdir(path) : []),
  size: async path => (await fs.stat(path)).size,
  hash: path => fs.hash(path, 'sha256'),

  readChunk: (path, position, length) =>
    fs.read(path, length, position, 'base64'),
  appendChunk: (path, base64) => fs.appendFile(path, base64, 'base64'),
  readText: path => fs.readFile(path, 'utf8'),
  writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
  appendText: (path, text) => fs.appendFile(path, text, 'utf8'),

  /** Removes a file or a whole folder, if it is there. */
  async remove(path) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },

  // iOS refuses to copy or move onto a file that exists.
  async copy(from, to) {
    await files.remove(to);
    await fs.copyFile(from, to);
  },

  async move(from, to) {
    await files.remove(to);
    await fs.moveFile(from, to);
  },

  copyTemplate: Platform.select({
    android: fs.copyFileAssets,
    ios: (name, to) =>
      fs.copyFile(`${fs.MainBundlePath}/templates/${name}`, to),
  }),
};
