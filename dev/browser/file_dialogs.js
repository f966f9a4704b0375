/** Resolves to the File that the user picks, or to null. */
export const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files[0] ?? null);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export function download(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), 10000);
}

/** Gives `listener` each File that is dropped anywhere on the page. */
export function onFileDrop(listener) {
  function take(event) {
    if (event.dataTransfer.types.includes('Files')) {
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'drop') {
        [...event.dataTransfer.files].forEach(listener);
      }
    }
  }
  const listenTo = target =>
    ['dragover', 'drop'].forEach(type =>
      target?.addEventListener(type, take, true),
    );
  // A frame keeps its events to itself.
  [window, ...Array.from(window.frames)].forEach(listenTo);
  document.addEventListener(
    'load',
    ({target}) => listenTo(target.contentWindow),
    true,
  );
}
