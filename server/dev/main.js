import { startUploadWorker } from '../src/features/uploads/worker.js';
import { startHttpServer, stopHttpServer } from '../src/http/httpServer.js';
import { createMailTransport } from '../src/mailTransport.js';
import { runEntryPoint, waitForShutdownSignal } from '../src/process.js';
import { getDatabaseUrl } from './database.js';
import { loadDemoData } from './demo/loadDemoData.js';
import { createDevDependencies } from './dependencies.js';
import { createDevApp } from './devApp.js';
import { markDevDatabaseComplete, prepareDevDatabase } from './devDatabase.js';
import { startSmtpSink } from './smtpSink.js';
import { createTurnkeySimulator } from './turnkey/simulator.js';

const WORKER_INTERVAL_MS = 500;

function readSettings(environment) {
  return {
    port: Number(environment.PORT || 3000),
    databaseUrl: getDatabaseUrl(environment.DATABASE_NAME || 'palmtill_dev'),
    hasDemoData: environment.DEMO_DATA !== 'off',
  };
}

/** Runs first, so that a second dev server does not touch the database that the first one uses. */
async function assertPortAvailable(port) {
  try {
    await stopHttpServer(await startHttpServer((request) => request.destroy(), { port }));
  } catch (error) {
    throw new Error(`Cannot listen on port ${port} (${error.code}). Free it, or set PORT.`, {
      cause: error,
    });
  }
}

async function main() {
  const settings = readSettings(process.env);
  const { port, databaseUrl } = settings;
  await assertPortAvailable(port);
  const { isNew } = await prepareDevDatabase(settings);

  const smtpSink = await startSmtpSink({
    onMail: ({ to, link }) => console.log(`Invite for ${to}: ${link}`),
  });
  const dependencies = createDevDependencies({
    databaseUrl,
    config: { publicUrl: `http://localhost:${port}` },
    mailTransport: createMailTransport(smtpSink.url),
  });
  const { clock, logger, pool } = dependencies;
  const simulator = await createTurnkeySimulator({ databaseUrl, clock, reset: isNew });

  if (settings.hasDemoData) await loadDemoData(dependencies, { isNew });
  await markDevDatabaseComplete(settings);

  const app = createDevApp(dependencies, { smtpSink, simulator });
  const httpServer = await startHttpServer(app, { port });
  simulator.start(logger);
  const worker = startUploadWorker(
    { ...dependencies, turnkeyGateway: simulator.gateway },
    { intervalMs: WORKER_INTERVAL_MS },
  );
  console.log(`The dev server is listening on http://localhost:${port}`);

  await waitForShutdownSignal();
  await Promise.all([stopHttpServer(httpServer), worker.stop()]);
  await Promise.all([simulator.close(), smtpSink.close(), pool.end()]);
}

await runEntryPoint(main);
