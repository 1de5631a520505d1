import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createDevDependencies } from '../../dev/dependencies.js';
import { createApp } from '../../src/app.js';
import { createContractValidator } from '../../src/http/contractValidator.js';
import { startHttpServer, stopHttpServer } from '../../src/http/httpServer.js';
import { clearDatabase, getWorkerDatabaseUrl } from './database.js';
import { createFakeClock, TEST_START_TIME } from './fakeClock.js';

// Shared by a worker's test files, because it compiles each operation's schemas on first use.
const contractValidator = createContractValidator({ validateResponses: true });

/**
 * Runs the real app on an empty database for the calling test file. The returned object has
 * `pool`, `databaseUrl`, `dependencies`, `httpServer` and an anonymous `client` once tests run.
 */
export function setUpTestServer(dependencyOverrides) {
  const server = { clock: createFakeClock(), sentMails: [] };

  beforeAll(async () => {
    server.databaseUrl = await getWorkerDatabaseUrl();
    server.dependencies = createDevDependencies({
      databaseUrl: server.databaseUrl,
      clock: server.clock,
      contractValidator,
      mailTransport: { sendMail: async (mail) => server.sentMails.push(mail) },
      ...dependencyOverrides,
    });
    server.pool = server.dependencies.pool;
    await clearDatabase(server.pool);
    const app = createApp(server.dependencies);
    server.httpServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
    server.client = supertest(server.httpServer);
  });

  beforeEach(() => {
    server.clock.set(TEST_START_TIME);
    server.sentMails = [];
  });

  afterAll(async () => {
    await stopHttpServer(server.httpServer);
    await server.pool.end();
  });

  return server;
}
