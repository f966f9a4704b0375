import {disk} from './disk';

/** Has the preview's server print the HTML: see dev/vite/printing.mjs. */
export async function printToPdf(htmlPath, pdfPath, size) {
  const response = await fetch(`/print?${new URLSearchParams(size)}`, {
    method: 'POST',
    body: await disk.read(htmlPath),
  }).catch(cause => {
    throw new Error(
      'The preview prints on its server, which can’t be reached.',
      {cause},
    );
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  await disk.write(pdfPath, await response.blob());
}
