import {fromUint8Array} from 'js-base64';
import {newId} from '../../src/utils/ids';
import {disk} from './disk';
import {chooseFile} from './file_dialogs';

const TEMPORARY = '/temporary';

/** Writes an image to a temporary path, as the phone's camera and cropper do. */
export async function keepPhoto(blob) {
  const path = `${TEMPORARY}/${newId()}`;
  await disk.write(path, blob);
  return path;
}

export const leftoverPhotos = async () => [TEMPORARY];

export async function pickPhoto() {
  const file = await chooseFile('image/*');
  return (
    file &&
    `data:${file.type};base64,${fromUint8Array(new Uint8Array(await file.arrayBuffer()))}`
  );
}
