import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {nullIfCancelled} from './photos';

// iOS fits the result into 200 by 200 unless it is given a size: here A4 at 300 dpi.
// Android would stretch the result to a size.
const FULL_DETAIL = Platform.select({
  ios: {width: 2480, height: 3508, compressImageQuality: 1},
});

/** Has the user crop a photo. Resolves to the path of a new file, or to null if they back out. */
export async function cropPhoto(path) {
  const cropped = await ImagePicker.openCropper({
    path: `file://${encodeURI(path)}`,
    mediaType: 'photo',
    freeStyleCropEnabled: true,
    cropperToolbarTitle: 'Crop the page',
    cropperChooseText: 'Done',
    ...FULL_DETAIL,
  }).catch(nullIfCancelled);
  // Android gives a URL, and iOS a bare path.
  return cropped && cropped.path.replace('file://', '');
}
