import fs from 'node:fs/promises';
import {DOCUMENTS} from './documents';
import {drawPictures} from './draw_pictures';
import {pack} from './pack';

const FOLDER = 'assets/templates';

async function makeTemplates() {
  for (const [name, design] of Object.entries(DOCUMENTS)) {
    await fs.writeFile(`${FOLDER}/${name}.docx`, await pack(design));
  }
  await drawPictures(FOLDER, 'assets/template_pictures');
}

makeTemplates();
