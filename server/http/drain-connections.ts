import { setTimeout } from 'node:timers';

import type { FastifyInstance } from 'fastify';

/** The app abandons a request after this long. */
const DRAIN_TIMEOUT_MS = 20_000;

/**
 * Makes `close()` end every connection once the running requests have finished. It would otherwise
 * wait for keep-alive timeouts, and indefinitely for a connection that never sent a request.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const nodeServer = server.server;
  let runningRequestCount = 0;
  let isClosing = false;

  function closeConnectionsIfDrained(): void {
    if (isClosing && runningRequestCount === 0) {
      nodeServer.closeAllConnections();
    }
  }

  nodeServer.on('request', (_request, response) => {
    runningRequestCount += 1;
    response.once('close', () => {
      runningRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });

  server.addHook('preClose', async () => {
    isClosing = true;
    closeConnectionsIfDrained();
    setTimeout(() => nodeServer.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
}
