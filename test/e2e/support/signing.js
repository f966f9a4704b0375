/** Draws on the signature pad with a finger. Each stroke is a list of `[x, y]`. */
export async function drawSignature({control, page}, strokes) {
  const pad = control('Signature pad', 'img');
  // This waits for the sheet to stop moving.
  await pad.click({trial: true});
  const corner = await pad.boundingBox();
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...points) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y]) => ({x: corner.x + x, y: corner.y + y})),
    });

  for (const [first, ...rest] of strokes) {
    await touch('touchStart', first);
    for (const point of rest) {
      await touch('touchMove', point);
    }
    await touch('touchEnd');
  }
}
