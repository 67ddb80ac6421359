import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

// Node's client adds these; a phone has its own transport headers.
const TRANSPORT_HEADERS = [
  'accept-encoding',
  'connection',
  'content-length',
  'host',
  'sec-fetch-mode',
];

/** Starts a loopback server that records requests and holds its response until the test sends it. */
export async function startHttpServer() {
  const requests: object[] = [];
  const server = createServer();
  const firstResponse = new Promise<ServerResponse>(resolve => {
    server.on('request', async (request, response) => {
      const headerEntries = Object.entries(request.headers).filter(
        ([name]) => !TRANSPORT_HEADERS.includes(name),
      );
      requests.push({
        method: request.method,
        url: request.url,
        headers: Object.fromEntries(headerEntries),
        body: await text(request),
      });
      resolve(response);
    });
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    waitForRequest: () => firstResponse,
    async sendResponse(status: number, body = '') {
      (await firstResponse).writeHead(status).end(body);
    },
    close() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
}

export type HttpServer = Awaited<ReturnType<typeof startHttpServer>>;
