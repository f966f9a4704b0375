import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {files} from './files';

const TEMPORARY = fs.TemporaryDirectoryPath;

// The picker's own clean() misses Android's two folders, and up to Android 10 it
// would ask for a permission at launch.
const PICKER_FOLDERS = [
  `${TEMPORARY}/react-native-image-crop-picker`,
  ...Platform.select({
    android: [
      `${fs.ExternalCachesDirectoryPath}/temp`,
      `${fs.ExternalDirectoryPath}/Pictures`,
    ],
    ios: [],
  }),
];

/** The private paths at which the camera, the cropper and the picker leave images. */
export async function leftoverPhotos() {
  const shots = (await files.list(TEMPORARY))
    .filter(name => /\.jpe?g$/.test(name))
    .map(name => `${TEMPORARY}/${name}`);
  return [...shots, ...PICKER_FOLDERS];
}

export function nullIfCancelled(error) {
  if (error.code === 'E_PICKER_CANCELLED') {
    return null;
  }
  throw error;
}

/** Resolves to a photo from the library as a data URL, or to null if the user backs out. */
export async function pickPhoto() {
  const photo = await ImagePicker.openPicker({
    mediaType: 'photo',
    includeBase64: true,
    // iOS would otherwise give HEIC bytes under a .jpg name.
    forceJpg: true,
  })
    .catch(nullIfCancelled)
    .finally(() => Promise.allSettled(PICKER_FOLDERS.map(files.remove)));
  return photo && `data:${photo.mime};base64,${photo.data}`;
}
