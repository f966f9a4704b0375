import {startAiServer} from '../../support/ai_server';
import {startApp} from './start_app';

function pointAt({url}, page) {
  const endpoints = {
    aiUrl: `${url}/v1`,
    aiModel: 'small',
    reportUrl: `${url}/reports`,
  };
  return page.route('**/endpoints.js', route =>
    route.fulfill({body: `endpoints = ${JSON.stringify(endpoints)}`}),
  );
}

/**
 * Gives a server on loopback, which is ready once the file's tests begin. Its `startApp`
 * gives an app whose real AiClient talks to it, and lets `watch` see the page before it loads.
 */
export function withAiServer() {
  const server = {
    startApp: watch =>
      startApp({
        prepare(page) {
          watch?.(page);
          return pointAt(server, page);
        },
      }),
  };
  beforeAll(async () => Object.assign(server, await startAiServer()));
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
