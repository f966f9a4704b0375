const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Draws a photo afresh, which turns it upright, scales it down and leaves its metadata,
 * such as where it was taken, behind. Gives `{dataUrl, width, height}`, in pixels.
 */
export async function preparePhoto(dataUrl) {
  const image = Object.assign(new Image(), {src: dataUrl});
  await image.decode().catch(cause => {
    throw new Error('This picture can’t be read. Try a JPEG or PNG.', {cause});
  });
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(side =>
    Math.ceil(side * scale),
  );
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const type = dataUrl.startsWith('data:image/jpeg')
    ? 'image/jpeg'
    : 'image/png';
  return {dataUrl: canvas.toDataURL(type, JPEG_QUALITY), width, height};
}
