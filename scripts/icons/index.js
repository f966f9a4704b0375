import fs from 'node:fs/promises';
import path from 'node:path';
import {launchChromium} from '../chromium';
import {androidResources} from './android';
import {iosAssets} from './ios';
import {openSheet} from './sheet';

async function writeAll(folder, files) {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(folder, name);
    await fs.mkdir(path.dirname(file), {recursive: true});
    await fs.writeFile(file, await content);
  }
}

async function makeIcons() {
  const browser = await launchChromium();
  try {
    const svg = await fs.readFile('assets/icon/sheet.svg', 'utf8');
    const sheet = await openSheet(browser, svg);
    await writeAll('android/app/src/main/res', androidResources(sheet));
    await writeAll('ios/Deckle/Images.xcassets', iosAssets(sheet));
  } finally {
    await browser.close();
  }
}

makeIcons();
