import {
  dropDatabase,
  getDatabaseUrl,
  queryServer,
  recreateDatabase,
} from '../server/dev/database.js';
import { createDevDependencies } from '../server/dev/dependencies.js';
import { createTurnkeySimulator } from '../server/dev/turnkey/simulator.js';
import { createApp } from '../server/src/app.js';
import { queryRows } from '../server/src/db/query.js';
import { reportUnusedNumbers } from '../server/src/features/unusedNumbers/service.js';
import { runUploadCycle } from '../server/src/features/uploads/worker.js';
import { createContractValidator } from '../server/src/http/contractValidator.js';
import { startHttpServer, stopHttpServer } from '../server/src/http/httpServer.js';
import { createLogger } from '../server/src/logger.js';

const CONNECTION_ERROR_PATTERN = /terminat|not queryable|after calling end|ECONNRESET|EPIPE/;

/**
 * Starts the real server and the Turnkey simulator on databases of their own. `onUnexpectedError`
 * receives each logged error that a dropped database connection does not explain.
 */
export async function startBackend({ clock, onUnexpectedError }) {
  const databaseName = `${process.env.DATABASE_NAME ?? 'palmtill'}_simulation_${process.pid}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await recreateDatabase(databaseUrl);
  const turnkey = await createTurnkeySimulator({
    databaseUrl,
    clock,
    reset: true,
    allowNumberReuse: false,
  });
  const logger = createLogger({ level: 'error', destination: { write: checkLogLine } });
  const contractValidator = createContractValidator();
  const options = {
    databaseUrl,
    clock,
    logger,
    contractValidator,
    turnkeyGateway: turnkey.gateway,
  };
  let dependencies = createDevDependencies(options);
  let app = createApp(dependencies);
  const httpServer = await startHttpServer(
    (request, response) => (app ? app(request, response) : request.socket.destroy()),
    { host: '127.0.0.1', port: 0 },
  );

  function checkLogLine(line) {
    const { err, msg } = JSON.parse(line);
    const message = err?.message ?? msg;
    if (!CONNECTION_ERROR_PATTERN.test(message)) onUnexpectedError(message);
  }

  function dropConnections() {
    const sql = 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1';
    return queryServer(sql, [databaseName]);
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    turnkey,
    dropConnections,
    getDependencies: () => dependencies,
    queryRows: (sql, values) => queryRows(dependencies.pool, sql, values),

    /** Cuts off every request and transaction in flight, as killing the process would. */
    async restartServer() {
      app = null;
      httpServer.closeAllConnections();
      await Promise.all([dependencies.pool.end(), dropConnections()]);
      dependencies = createDevDependencies(options);
      app = createApp(dependencies);
    },

    async runUploads() {
      try {
        await reportUnusedNumbers(dependencies);
        await runUploadCycle(dependencies);
      } catch (error) {
        logger.error({ err: error }, 'Upload cycle failed');
      }
      await turnkey.processMessages();
    },

    async stopBackend() {
      await stopHttpServer(httpServer);
      await Promise.all([dependencies.pool.end(), turnkey.destroy()]);
      await dropDatabase(databaseUrl);
    },
  };
}
