import ImagePicker from 'react-native-image-crop-picker';

/** Resolves to a photo from the library as a data URL, or to null if the user backs out. */
export async function pickPhoto() {
  try {
    const {mime, data} = await ImagePicker.openPicker({
      mediaType: 'photo',
      includeBase64: true,
      // iOS would otherwise give HEIC bytes under a .jpg name.
      forceJpg: true,
    });
    await ImagePicker.clean();
    return `data:${mime};base64,${data}`;
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  }
}
