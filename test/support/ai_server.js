import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {CANNED, paragraphsOf} from './ai_answers';

/** A chat completion. `content` is its text, or an answer to write as JSON. */
export const completion = (content, {refusal, end = 'stop', usage} = {}) => ({
  body: {
    choices: [
      {
        finish_reason: end,
        message: {
          content:
            content instanceof Object ? JSON.stringify(content) : content,
          refusal,
        },
      },
    ],
    usage,
  },
});

function cannedReply({messages, response_format: format}) {
  const answer = format && CANNED[format.json_schema.name];
  return answer
    ? completion(answer(paragraphsOf(messages.at(-1).content)))
    : {};
}

/**
 * An AI service and a report endpoint on loopback. Each request is noted in `requests`, and
 * takes the next of `replies` (`{status, headers, body}`, or 'hang'), or else a canned one.
 */
export async function startAiServer() {
  const requests = [];
  const replies = [];
  const server = http.createServer(async (request, response) => {
    const {method, url, headers} = request;
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (method === 'OPTIONS') {
      response.setHeader('Access-Control-Allow-Headers', '*').end();
      return;
    }
    const body = await json(request);
    const noted = {url, headers, body, closed: once(response, 'close')};
    requests.push(noted);
    server.emit('noted', noted);
    const reply = replies.shift() ?? cannedReply(body);
    if (reply !== 'hang') {
      response
        .writeHead(reply.status ?? 200, reply.headers)
        .end(JSON.stringify(reply.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    replies,
    /** The request that `action` leads to. */
    async hears(action) {
      const [[request]] = await Promise.all([once(server, 'noted'), action()]);
      return request;
    },
    reset() {
      requests.length = replies.length = 0;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
