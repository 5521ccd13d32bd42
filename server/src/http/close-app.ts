import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and waits up to SHUTDOWN_TIMEOUT_MS for requests in flight. */
export async function closeApp(app: FastifyInstance): Promise<void> {
  // app.close() alone leaves a keep-alive connection open if it becomes idle after the call.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
