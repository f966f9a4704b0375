const {createHash} = require('node:crypto');
const path = require('node:path');
const {buildSync} = require('esbuild');
const {ROOT, writeGenerated} = require('./generated');
const {spellingData} = require('./spelling_data');

const sha256 = (text, encoding) =>
  createHash('sha256').update(text).digest(encoding);

/**
 * The page runs its one script and can reach nothing: no network, no files, no frames.
 * A worker that it starts from a blob is held to the same policy.
 */
const policyFor = script =>
  [
    "default-src 'none'",
    `script-src 'sha256-${sha256(script, 'base64')}'`,
    'worker-src blob:',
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

function bundle(entry, minify) {
  const {outputFiles, metafile} = buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir: 'generated',
    target: ['chrome100', 'safari15.5'],
    loader: {'.woff2': 'dataurl', '.woff': 'empty'},
    legalComments: 'none',
    bundle: true,
    metafile: true,
    write: false,
    minify,
  });
  const output = extension =>
    outputFiles.find(file => file.path.endsWith(extension))?.text;
  return {
    script: output('.js'),
    css: output('.css'),
    sources: Object.keys(metafile.inputs).map(input => path.join(ROOT, input)),
  };
}

/** The one HTML string that the WebView loads, with a hash that names the build. */
function buildEditor(minify) {
  const {script, css, sources} = bundle('src/editor/index.js', minify);
  // Inside a script, "<!--" can keep an HTML parser from seeing where the script ends.
  const html = pageHtml(script.replaceAll('<!--', '<\\x21--'), css);
  const build = sha256(html, 'hex').slice(0, 16);
  writeGenerated('editor_page.json', {html});
  writeGenerated('editor_build.json', {build});
  return sources;
}

/** The on-device assistant's worker, kept apart so that opening a file never loads it. */
function buildAssistant(minify) {
  writeGenerated('spelling.json', spellingData());
  const {script, sources} = bundle('src/editor/on_device/worker.js', minify);
  writeGenerated('assistant_worker.json', {script});
  return sources;
}

/** Bundles src/editor into generated/, and gives the paths of its sources. */
const buildPage = ({minify = true} = {}) => [
  ...buildEditor(minify),
  ...buildAssistant(minify),
];

module.exports = {buildPage};
