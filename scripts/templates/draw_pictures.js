import {execFileSync} from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {TEMPLATES} from '../../src/stores/templates/catalogue';
import {fillSample} from './fill_sample';
import SAMPLES from './samples.json';

const PIXELS = '432';

const samplePhoto = async () => ({
  dataUrl: `data:image/png;base64,${await fs.readFile('scripts/templates/portrait.png', 'base64')}`,
  width: 98,
  height: 126,
});

/** Renders the top square of each template's first page, filled with its sample. */
export async function drawPictures(documentsFolder, picturesFolder) {
  const scratch = await fs.mkdtemp(path.join(os.tmpdir(), 'deckle-'));
  const photo = await samplePhoto();
  for (const template of TEMPLATES) {
    const bytes = await fs.readFile(
      path.join(documentsFolder, template.bodyAsset),
    );
    await fs.writeFile(
      path.join(scratch, template.bodyAsset),
      await fillSample(template, bytes, SAMPLES[template.id], photo),
    );
  }
  execFileSync(
    'soffice',
    [
      `-env:UserInstallation=${pathToFileURL(path.join(scratch, 'profile'))}`,
      ...['--headless', '--convert-to', 'pdf'],
      ...TEMPLATES.map(template => template.bodyAsset),
    ],
    {cwd: scratch},
  );
  for (const {id} of TEMPLATES) {
    execFileSync('pdftoppm', [
      ...['-png', '-singlefile', '-W', PIXELS, '-H', PIXELS],
      ...['-scale-to-x', PIXELS, '-scale-to-y', '-1'],
      path.join(scratch, `${id}.pdf`),
      path.join(picturesFolder, id),
    ]);
  }
  await fs.rm(scratch, {recursive: true});
}
