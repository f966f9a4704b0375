const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');

/** Writes JSON for the app to import. A file that would not change is left, so nothing reloads. */
function writeGenerated(name, value) {
  const file = path.join(ROOT, 'generated', name);
  const json = JSON.stringify(value);
  if (!fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== json) {
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, json);
  }
}

module.exports = {ROOT, writeGenerated};
