function dropOn(element, {name, base64}) {
  const bytes = Uint8Array.from(atob(base64), letter => letter.charCodeAt(0));
  const dataTransfer = new DataTransfer();
  dataTransfer.items.add(
    new File([bytes], name, {type: 'application/octet-stream'}),
  );
  element.dispatchEvent(
    new DragEvent('drop', {dataTransfer, bubbles: true, cancelable: true}),
  );
}

/** Drops a file on an element, which is how the preview takes one from another app. */
export const shareIn = (locator, name, bytes) =>
  locator.evaluate(dropOn, {
    name,
    base64: Buffer.from(bytes).toString('base64'),
  });
