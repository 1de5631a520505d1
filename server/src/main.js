import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { assertMigrated } from './db/migrationStatus.js';
import { createPool } from './db/pool.js';
import { parseSellerAllowlist } from './einvoice/sellerAllowlist.js';
import { createTurnkeyGateway } from './einvoice/turnkeyGateway.js';
import { createGoogleKeySet } from './features/auth/googleIdToken.js';
import { startUploadWorker } from './features/uploads/worker.js';
import { createContractValidator } from './http/contractValidator.js';
import { startHttpServer, stopHttpServer } from './http/httpServer.js';
import { createLogger } from './logger.js';
import { createMailTransport } from './mailTransport.js';
import { runEntryPoint, waitForShutdownSignal } from './process.js';

function createDependencies(config, logger, turnkeyPool) {
  return {
    config,
    logger,
    clock: systemClock,
    pool: createPool(config.databaseUrl, logger),
    contractValidator: createContractValidator(),
    googleKeySet: createGoogleKeySet(),
    mailTransport: createMailTransport(config.smtpUrl),
    sellerAllowlist: parseSellerAllowlist(config.sellerAllowlistText),
    turnkeyGateway: createTurnkeyGateway({ directory: config.turnkeyDirectory, pool: turnkeyPool }),
  };
}

async function main() {
  const config = readConfig(process.env);
  const logger = createLogger({ level: config.logLevel });
  const turnkeyPool = createPool(config.turnkeyDatabaseUrl, logger);
  const dependencies = createDependencies(config, logger, turnkeyPool);
  await assertMigrated(dependencies.pool);

  const shutdownSignal = waitForShutdownSignal();
  const httpServer = await startHttpServer(createApp(dependencies), config);
  const worker = startUploadWorker(dependencies);
  logger.info({ host: config.host, port: httpServer.address().port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await Promise.all([stopHttpServer(httpServer), worker.stop()]);
  await Promise.all([dependencies.pool.end(), turnkeyPool.end()]);
}

await runEntryPoint(main);
