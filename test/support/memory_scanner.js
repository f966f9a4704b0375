const TEMPORARY = '/cache/camera';

/** Lines as recognition gives them, from text that is laid out as on the page. */
export const linesOf = printed =>
  printed.split('\n').map((row, index) => ({
    text: row.trim(),
    left: 10 * row.search(/\S/),
    right: 10 * row.length,
    top: 30 * index,
    bottom: 30 * index + 20,
  }));

/** The camera, cropper and recogniser, over `files`. A photo's bytes are the text that it shows. */
export function memoryScanner(files) {
  let count = 0;
  function keep(printed) {
    const path = `${TEMPORARY}/${++count}.jpg`;
    files.makeFolder(TEMPORARY);
    files.writeText(path, printed);
    return path;
  }
  return {
    photograph: keep,
    cropPhoto: path => keep(files.readText(path)),
    recognizeLines: path => linesOf(files.readText(path)),
    leftoverPhotos: () => [TEMPORARY],
  };
}
