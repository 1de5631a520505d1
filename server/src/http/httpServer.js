import { once } from 'node:events';
import { createServer } from 'node:http';
import { createMessageClasses } from './messageClasses.js';

// Longer than a reverse proxy's idle timeout, so that it never reuses a connection we are closing.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Resolves to the listening server, or rejects if the address is unavailable. */
export async function startHttpServer(app, { host, port }) {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, ...createMessageClasses(app) };
  const server = createServer(options, app).listen(port, host);
  await once(server, 'listening');
  return server;
}

/** Refuses new connections and waits for the requests in flight, up to SHUTDOWN_TIMEOUT_MS. */
export async function stopHttpServer(server) {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
