import {createRoot} from 'react-dom/client';
import {Cropper} from './cropper';
import {disk} from './disk';
import {keepPhoto} from './photos';

const decode = blob =>
  createImageBitmap(blob).catch(cause => {
    throw new Error('This isn’t a picture. Try a JPEG or PNG.', {cause});
  });

/** Covers the app with the cropper, as the phone does, until it gives a Blob or null. */
async function showCropper(photo) {
  const phone = document.getElementById('phone');
  const app = phone.firstElementChild;
  const cover = phone.appendChild(document.createElement('div'));
  const root = createRoot(cover);
  Object.assign(app, {inert: true, ariaHidden: true});
  const cropped = await new Promise(resolve =>
    root.render(<Cropper photo={photo} onClose={resolve} />),
  );
  Object.assign(app, {inert: false, ariaHidden: null});
  root.unmount();
  cover.remove();
  return cropped;
}

export async function cropPhoto(path) {
  const photo = await decode(await disk.read(path));
  const cropped = await showCropper(photo);
  photo.close();
  return cropped && keepPhoto(cropped);
}
