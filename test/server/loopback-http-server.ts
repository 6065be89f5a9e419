import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

interface LoopbackHttpServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an HTTP server on an ephemeral loopback port. */
export async function startLoopbackHttpServer(
  handleRequest: RequestListener,
): Promise<LoopbackHttpServer> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
