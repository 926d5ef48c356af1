import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts an HTTP server on a free port. `url` has no trailing slash. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close };
}
