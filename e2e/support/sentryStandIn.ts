import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

/** Takes envelopes on loopback as Sentry's ingest does, and keeps every byte that it was sent. */
export async function startSentryStandIn() {
  const received: {head: string; body: string}[] = [];
  const server = createServer(async (request, response) => {
    received.push({head: [request.url, ...request.rawHeaders].join('\n'), body: await text(request)});
    response.writeHead(200, {'access-control-allow-origin': '*'}).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`,
    everything: () => JSON.stringify(received),
    /** An envelope is its own header, then a header and a payload for each item. */
    items: () =>
      received
        .flatMap(({body}) => body.split('\n').filter((_, line) => line > 0 && line % 2 === 0))
        .map(item => JSON.parse(item)),
    close() {
      server.close().closeAllConnections();
    },
  };
}
