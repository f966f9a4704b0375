// Over 400 dpi at the size at which a signature is placed.
const PIXELS_PER_UNIT = 3;

export const signingCalls = () => ({
  /** Strokes an SVG path, and gives what lies in `box` as a transparent PNG's data URL. */
  drawSignature({path, box, color, penWidth}) {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: box.width * PIXELS_PER_UNIT,
      height: box.height * PIXELS_PER_UNIT,
    });
    const context = Object.assign(canvas.getContext('2d'), {
      strokeStyle: color,
      lineWidth: penWidth,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
    context.translate(-box.x, -box.y);
    context.stroke(new Path2D(path));
    return canvas.toDataURL('image/png');
  },
});
