import {createRequire} from 'node:module';
import {text} from 'node:stream/consumers';

const {launchChromium} = createRequire(import.meta.url)(
  '../../scripts/chromium',
);

const LOOPBACK = /^(127\.0\.0\.1|::1|::ffff:127\.0\.0\.1)$/;

const isFromPreview = ({method, socket, headers}) =>
  method === 'POST' &&
  LOOPBACK.test(socket.remoteAddress) &&
  headers.origin === `http://${headers.host}`;

/** Stands in for the phone's printer: POST /print turns HTML into a PDF, with Chromium. */
export function printing() {
  let starting = null;

  async function start() {
    const browser = await launchChromium();
    browser.on('disconnected', () => (starting = null));
    return browser.newContext({javaScriptEnabled: false, offline: true});
  }

  async function print(html, size) {
    starting ??= start().catch(error => {
      starting = null;
      throw error;
    });
    const page = await (await starting).newPage();
    try {
      await page.setContent(html);
      const [width, height] = ['width', 'height'].map(
        side => `${size.get(side) / 72}in`,
      );
      return await page.pdf({width, height});
    } finally {
      await page.close();
    }
  }

  function serve({middlewares, httpServer}) {
    httpServer.on('close', () =>
      starting?.then(context => context.browser().close()),
    );
    middlewares.use('/print', async (request, response) => {
      if (!isFromPreview(request)) {
        response
          .writeHead(403)
          .end('Only the preview on this computer may print.');
        return;
      }
      try {
        const {searchParams} = new URL(request.url, request.headers.origin);
        const pdf = await print(await text(request), searchParams);
        response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
      } catch (error) {
        response
          .writeHead(500, {'Content-Type': 'text/plain'})
          .end(error.message);
      }
    });
  }

  return {
    name: 'printing',
    configureServer: serve,
    configurePreviewServer: serve,
  };
}
