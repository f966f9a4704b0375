import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';

export const KEYS = {backspace: '\ue003', enter: '\ue007', delete: '\ue017'};

/** In the page: stands in for the app's end of the bridge. */
function host() {
  const waiting = new Map();
  window.ReactNativeWebView = {
    postMessage(message) {
      const [json, longAnswer] = message.split('\n');
      const {i: id, r: answer, e: error} = JSON.parse(json);
      waiting.get(id)?.(
        error
          ? Promise.reject(new Error(error.message))
          : (longAnswer ?? answer),
      );
    },
  };
  window.call = (name, ...args) =>
    new Promise(resolve => {
      const id = String(waiting.size);
      waiting.set(id, resolve);
      dispatchEvent(
        new MessageEvent('message', {
          data: JSON.stringify({t: 'q', i: id, m: name, a: args}),
        }),
      );
    });
}

async function listen(handler) {
  const server = http.createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {server, port: server.address().port};
}

async function startDriver() {
  const {server, port} = await listen();
  await once(server.close(), 'close');
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    stdio: 'ignore',
  });
  await once(driver, 'spawn');
  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/status`).catch(() => null))) {
    await sleep(50);
  }
  async function send(path, body, method = 'POST') {
    const {value} = await (
      await fetch(url + path, {method, body: JSON.stringify(body)})
    ).json();
    if (value?.error) {
      throw new Error(`${value.error}: ${value.message}`);
    }
    return value;
  }
  return {driver, send};
}

/** The editor page alone, in WebKitGTK: the engine of the iPhone's WebView. */
export async function openInWebKit(bytes) {
  const {html} = JSON.parse(
    fs.readFileSync('generated/editor_page.json', 'utf8'),
  );
  const page = html.replace(
    '<head>',
    () => `<head><script>(${host})()</script>`,
  );
  const {server, port} = await listen((_, response) =>
    response.setHeader('content-type', 'text/html; charset=utf-8').end(page),
  );
  const {driver, send} = await startDriver();
  const session = `/session/${(await send('/session', {capabilities: {}})).sessionId}`;
  const run = (script, ...args) =>
    send(`${session}/execute/sync`, {
      script: `return (${script})(...arguments)`,
      args,
    });

  await send(`${session}/url`, {url: `http://127.0.0.1:${port}`});
  await run(
    async (base64, size) => {
      document.body.style.width = '390px';
      const transfer = await window.call('beginTransfer', size);
      await window.call('writeChunk', transfer, 0, base64);
      await window.call('open', transfer, {name: 'Sample.docx'});
    },
    Buffer.from(bytes).toString('base64'),
    bytes.length,
  );

  return {
    run,
    type(text) {
      const actions = [...text].flatMap(value => [
        {type: 'keyDown', value},
        {type: 'keyUp', value},
      ]);
      return send(`${session}/actions`, {
        actions: [{type: 'key', id: 'keyboard', actions}],
      });
    },
    async save() {
      const base64 = await run(async () => {
        const transfer = await window.call('exportFile');
        return window.call('readChunk', transfer, 0, transfer.size);
      });
      return Buffer.from(base64, 'base64');
    },
    async close() {
      await send(session, undefined, 'DELETE');
      driver.kill();
      server.close();
    },
  };
}
