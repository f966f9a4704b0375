import {fromUint8Array} from 'js-base64';
import {chooseFile} from './file_dialogs';

export async function pickPhoto() {
  const file = await chooseFile('image/*');
  return (
    file &&
    `data:${file.type};base64,${fromUint8Array(new Uint8Array(await file.arrayBuffer()))}`
  );
}
