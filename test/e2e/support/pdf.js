import {execFileSync} from 'node:child_process';
import {startApp} from './start_app';

/** Taps Export PDF, and gives the shared file's `name`, `bytes` and `pages`. Lengths are in points. */
export async function exportPdf(phone) {
  const {name, bytes} = await phone.download(() => phone.choose('Export PDF'));
  const output = execFileSync(
    process.execPath,
    [require.resolve('./read_pdf.mjs')],
    {
      input: bytes,
      maxBuffer: Infinity,
    },
  );
  const pages = JSON.parse(output).map(page => ({
    ...page,
    find: words => page.pieces.find(({text}) => text.includes(words)),
  }));
  return {name, bytes, pages};
}

/** The PDF that a file exports to in a fresh app. */
export async function printed(bytes, name) {
  const phone = await startApp();
  await phone.open(await bytes, name);
  return exportPdf(phone);
}
