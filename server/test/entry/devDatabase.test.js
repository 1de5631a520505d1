import { expect, onTestFinished, test, vi } from 'vitest';
import { queryServer, quoteDatabaseName } from '../../dev/database.js';
import { markDevDatabaseComplete, prepareDevDatabase } from '../../dev/devDatabase.js';
import { startHttpServer, stopHttpServer } from '../../src/http/httpServer.js';
import { createTestDatabase } from '../support/database.js';

async function createSettings() {
  return { databaseUrl: await createTestDatabase(), hasDemoData: false };
}

async function findClosedPort() {
  const httpServer = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 });
  const { port } = httpServer.address();
  await stopHttpServer(httpServer);
  return port;
}

test('a complete dev database is kept', async () => {
  const settings = await createSettings();
  await markDevDatabaseComplete(settings);

  expect(await prepareDevDatabase(settings)).toEqual({ isNew: false });
});

test('a dev database built from another version of a migration is replaced', async () => {
  const settings = await createSettings();
  await queryServer(
    `COMMENT ON DATABASE ${quoteDatabaseName(settings.databaseUrl)}
     IS 'Palmtill development database: empty 00000000'`,
  );

  expect(await prepareDevDatabase(settings)).toEqual({ isNew: true });
});

test('a database that the dev server did not create is never dropped', async () => {
  const settings = await createSettings();

  await expect(prepareDevDatabase(settings)).rejects.toThrow('was not created by the dev server');
});

test('an unreachable PostgreSQL is reported without its password', async () => {
  const address = `127.0.0.1:${await findClosedPort()}`;
  vi.stubEnv('DATABASE_URL', `postgres://postgres:secret@${address}/`);
  onTestFinished(() => vi.unstubAllEnvs());

  await expect(queryServer('SELECT 1')).rejects.toMatchObject({
    message: `Cannot connect to PostgreSQL at ${address} (connect ECONNREFUSED ${address}). Start it, or set DATABASE_URL.`,
  });
});
