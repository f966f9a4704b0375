const fs = require('node:fs');
const path = require('node:path');
const {packages: locked} = require('../package-lock.json');
const {ROOT, writeGenerated} = require('./generated');

const NOTICE_FILE =
  /^((un)?licen[cs]e|copy(ing|right)|notice)\b(?!.*\.[cm]?js$)/i;

function noticeIn(folder) {
  return fs
    .readdirSync(folder, {withFileTypes: true})
    .filter(entry => entry.isFile() && NOTICE_FILE.test(entry.name))
    .map(({name}) => fs.readFileSync(path.join(folder, name), 'utf8'))
    .join('\n\n');
}

/** Lines are joined, so that the screen can wrap them to its own width. */
const paragraphsOf = text =>
  text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/**
 * Lists every production dependency, direct or not, with its notice.
 * Most notices differ by one line, so each paragraph is kept once.
 */
function buildLicences() {
  const indexes = new Map();
  const indexOf = paragraph =>
    indexes.get(paragraph) ?? indexes.set(paragraph, indexes.size).size - 1;
  const found = new Map();
  for (const [place, entry] of Object.entries(locked)) {
    const folder = path.join(ROOT, place);
    if (place && !entry.dev && !entry.devOptional && fs.existsSync(folder)) {
      const {version, license: licence = 'See its notice'} = entry;
      const name = place.split('node_modules/').at(-1);
      const text =
        noticeIn(folder) || 'This package ships no notice of its own.';
      const notice = paragraphsOf(text).map(indexOf);
      found.set(`${name} ${version}`, {name, version, licence, notice});
    }
  }
  writeGenerated('licences.json', {
    packages: [...found.keys()].sort().map(key => found.get(key)),
    paragraphs: [...indexes.keys()],
  });
}

module.exports = {buildLicences};
