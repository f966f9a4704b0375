import {startAiServer} from '../../support/ai_server';
import {startApp} from './start_app';

/**
 * Gives a server on loopback, which is ready once the file's tests begin.
 * Its `startApp` gives an app whose real AiClient talks to it.
 */
export function withAiServer() {
  const server = {
    startApp: () => startApp({prepare: pointAtServer}),
  };
  function pointAtServer(page) {
    const endpoints = {
      aiUrl: `${server.url}/v1`,
      aiModel: 'small',
      reportUrl: `${server.url}/reports`,
    };
    return page.route('**/endpoints.js', route =>
      route.fulfill({body: `endpoints = ${JSON.stringify(endpoints)}`}),
    );
  }
  beforeAll(async () => Object.assign(server, await startAiServer()));
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
