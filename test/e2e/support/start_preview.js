const {execFileSync, spawn} = require('node:child_process');
const path = require('node:path');

const VITE = path.resolve('node_modules/vite/bin/vite.js');

// No test may reach the services in a developer's own .env.
const NO_ENDPOINTS = {DECKLE_AI_URL: '', DECKLE_REPORT_URL: ''};

/** Builds and serves the optimised preview, unless DECKLE_PREVIEW_URL names one that runs. */
module.exports = async () => {
  if (process.env.DECKLE_PREVIEW_URL) {
    return;
  }
  const env = {
    ...process.env,
    ...NO_ENDPOINTS,
    NODE_ENV: 'production',
    NO_COLOR: '1',
  };
  execFileSync(process.execPath, [VITE, 'build'], {env});
  const server = spawn(
    process.execPath,
    [VITE, 'preview', '--port', '0', '--bypass-lock'],
    {
      env,
    },
  );
  globalThis.previewServer = server;
  process.env.DECKLE_PREVIEW_URL = await new Promise((resolve, reject) => {
    server.on('exit', code =>
      reject(new Error(`The preview exited with ${code}`)),
    );
    server.stdout.on('data', output => {
      const [url] = /http:\S+/.exec(output) ?? [];
      if (url) {
        resolve(url);
      }
    });
  });
};
