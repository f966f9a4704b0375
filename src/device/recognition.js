import TextRecognition from '@react-native-ml-kit/text-recognition';

const NOWHERE = Array(4).fill({x: 0, y: 0});

// Corners give a tilted line's true height, which its upright frame does not.
function toLine({text, cornerPoints = NOWHERE}) {
  const [topLeft, topRight, , bottomLeft] = cornerPoints;
  return {
    text,
    left: topLeft.x,
    right: topRight.x,
    top: topLeft.y,
    bottom: bottomLeft.y,
  };
}

/**
 * Reads a picture's lines, in reading order, as `{text, left, right, top, bottom}`.
 * `script` is 'Latin', or 'Devanagari', which reads Latin too.
 */
export async function recognizeLines(path, script) {
  const {blocks} = await TextRecognition.recognize(
    `file://${encodeURI(path)}`,
    script,
  );
  return blocks.flatMap(block => block.lines).map(toLine);
}
