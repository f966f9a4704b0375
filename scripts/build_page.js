const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {buildSync} = require('esbuild');

const ROOT = path.resolve(__dirname, '..');
const OUTPUT = path.join(ROOT, 'generated/editor_page.json');

const sha256 = (text, encoding) =>
  createHash('sha256').update(text).digest(encoding);

/** The page runs its one script and can reach nothing: no network, no files, no frames. */
const policyFor = script =>
  [
    "default-src 'none'",
    `script-src 'sha256-${sha256(script, 'base64')}'`,
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

const pageHtml = (script, css) => `<!doctype html><html lang="en"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policyFor(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, user-scalable=no">
<title>Document</title><style>${css}</style></head><body><script>${script}</script></body></html>`;

/**
 * Bundles src/editor into the one HTML string that the WebView loads, with a hash that
 * names the build. Gives the paths of its sources.
 */
function buildPage({minify = true} = {}) {
  const {outputFiles, metafile} = buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['src/editor/index.js'],
    outdir: 'generated',
    target: ['chrome100', 'safari15.5'],
    loader: {'.woff2': 'dataurl'},
    legalComments: 'none',
    bundle: true,
    metafile: true,
    write: false,
    minify,
  });
  const output = extension =>
    outputFiles.find(file => file.path.endsWith(extension)).text;
  const html = pageHtml(output('.js'), output('.css'));
  fs.mkdirSync(path.dirname(OUTPUT), {recursive: true});
  fs.writeFileSync(
    OUTPUT,
    JSON.stringify({build: sha256(html, 'hex').slice(0, 16), html}),
  );
  return Object.keys(metafile.inputs).map(input => path.join(ROOT, input));
}

module.exports = {buildPage};
