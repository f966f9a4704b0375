const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {ROOT, writeGenerated} = require('./generated');

const ENV_FILE = path.join(ROOT, '.env');

/** The services' settings. The environment's come before those in `.env`. */
function readEndpoints() {
  const file = fs.existsSync(ENV_FILE) ? fs.readFileSync(ENV_FILE, 'utf8') : '';
  const env = {...parseEnv(file), ...process.env};
  const setting = name => env[name]?.trim() || undefined;
  function address(name) {
    const url = setting(name);
    if (url && !(/^https?:\/\//i.test(url) && URL.canParse(url))) {
      throw new Error(`${name} must be an http:// or https:// address.`);
    }
    return url;
  }
  return {
    aiUrl: address('DECKLE_AI_URL')?.replace(/(\/chat\/completions)?\/*$/, ''),
    aiModel: setting('DECKLE_AI_MODEL'),
    aiKey: setting('DECKLE_AI_KEY'),
    reportUrl: address('DECKLE_REPORT_URL'),
  };
}

/** Writes what a phone build may know, which is all but the key. */
function buildEndpoints() {
  const {aiUrl, aiModel, reportUrl} = readEndpoints();
  writeGenerated('endpoints.json', {aiUrl, aiModel, reportUrl});
}

module.exports = {buildEndpoints, readEndpoints};
