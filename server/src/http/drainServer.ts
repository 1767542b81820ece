import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 25_000;

/** Refuses new connections, and waits up to `DRAIN_TIMEOUT_MS` for the requests in progress. */
export async function drainServer(httpServer: Server): Promise<void> {
  // `close` ends only the connections that are idle now; a busy one would then be kept alive.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
