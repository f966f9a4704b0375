import {preparePhoto} from '../prepare_photo';

/** The room that a template leaves for a photo, in points. */
const FRAME = {width: 120, height: 135};

async function framedPhoto(picked) {
  const {dataUrl, width, height} = await preparePhoto(picked);
  const scale = Math.min(FRAME.width / width, FRAME.height / height);
  return {
    dataUrl,
    width: width * scale,
    height: height * scale,
    description: 'Photo',
  };
}

export const templateCalls = ({transfers}) => ({
  /** Takes a transfer of a template, and gives one of the filled document. */
  async fillTemplate(transfer, content, photoUrl) {
    const template = transfers.take(transfer);
    const {fillTemplate} = await import('../../formats/docx/fill_template');
    const photo = photoUrl && (await framedPhoto(photoUrl));
    return transfers.hold(await fillTemplate(template, {...content, photo}));
  },
});
