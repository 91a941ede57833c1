import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Records reports and mails nothing. `PUT /answer/500` (or 200, 401, hang), or
 * `answerWith`, switches how it answers.
 */
export async function startFakeRelay() {
  const received = [];
  let answer = 200;
  const answerWith = value => {
    answer = value;
  };

  const server = createServer(async (request, response) => {
    const [, switchTo] = /^\/answer\/([2-5]\d\d|hang)$/.exec(request.url) ?? [];
    if (request.method === 'PUT' && switchTo) {
      answerWith(switchTo);
      response.end();
    } else if (request.method === 'POST' && request.url === '/reports') {
      received.push({
        headers: request.headers,
        body: await text(request).catch(() => null),
      });
      if (answer !== 'hang') {
        response.writeHead(Number(answer)).end();
      }
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    address: `http://127.0.0.1:${server.address().port}`,
    received,
    answerWith,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
