import {once} from 'node:events';
import type {IncomingHttpHeaders} from 'node:http';
import {createServer} from 'node:https';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {Certificate} from '../certificate';

interface Call {
  path?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Another system of the lender's, on loopback. It keeps every call, whatever it answers. */
export async function startWebhookReceiver(certificate: Certificate) {
  const calls: Call[] = [];
  let answer: number | 'hang' = 204;
  const server = createServer(certificate, (request, reply) =>
    text(request).then(
      body => {
        calls.push({path: request.url, headers: request.headers, body});
        if (answer !== 'hang') {
          reply.writeHead(answer, {location: '/elsewhere'}).end();
        }
      },
      () => reply.destroy(),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;

  const hangUp = (socket: {destroy(): void}) => socket.destroy();
  return {
    url: `https://localhost:${port}/vereda`,
    calls,
    /** While down it keeps its port, and drops every connection. */
    answerWith(next: typeof answer | 'down') {
      server.off('connection', hangUp);
      if (next === 'down') {
        server.on('connection', hangUp);
      } else {
        answer = next;
      }
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
