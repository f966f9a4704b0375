const AI_PATH = '/forward/ai';
const REPORT_PATH = '/forward/reports';

function forwardTo(url, headers) {
  const {origin, pathname, search} = new URL(url);
  return {
    target: origin,
    changeOrigin: true,
    rewrite: () => pathname + search,
    headers,
    // Another site that is open in the browser must not get to spend the key.
    bypass: request =>
      request.headers['sec-fetch-site']?.endsWith('-site') ? false : undefined,
  };
}

/**
 * Forwards the preview's calls to the endpoints, and adds the key on the way.
 * The page learns which are set from /endpoints.js, so no bundle holds any setting.
 */
export function forwarding({aiUrl, aiModel, aiKey, reportUrl}) {
  const proxy = {
    ...(aiUrl && {
      [AI_PATH]: forwardTo(
        `${aiUrl}/chat/completions`,
        aiKey && {Authorization: `Bearer ${aiKey}`},
      ),
    }),
    ...(reportUrl && {[REPORT_PATH]: forwardTo(reportUrl)}),
  };
  const endpoints = {
    aiUrl: aiUrl && AI_PATH,
    aiModel,
    reportUrl: reportUrl && REPORT_PATH,
  };
  function serveEndpoints({middlewares}) {
    middlewares.use('/endpoints.js', (_, response) =>
      response
        .setHeader('Content-Type', 'text/javascript')
        .end(`window.endpoints = ${JSON.stringify(endpoints)};`),
    );
  }
  return {
    name: 'forwarding',
    // The preview server takes its proxy from here too.
    config: () => ({server: {proxy}}),
    configureServer: serveEndpoints,
    configurePreviewServer: serveEndpoints,
    transformIndexHtml: () => [{tag: 'script', attrs: {src: '/endpoints.js'}}],
  };
}
