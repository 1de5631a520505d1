import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { isTransientFailure } from '../../src/db/errors.js';
import { assertMigrated } from '../../src/db/migrationStatus.js';
import { queryRow } from '../../src/db/query.js';
import { withTransaction } from '../../src/db/transaction.js';
import { findStore } from '../../src/features/stores/queries.js';
import { createOwner } from '../factories/accounts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('a row has camelCase keys, numbers for sums and text for days', async () => {
  const row = await queryRow(
    server.pool,
    `SELECT count(*) AS row_count, sum(3000000000) AS sales_total, date '2027-01-08' AS day`,
  );

  expect(row).toEqual({ rowCount: 1, salesTotal: 3_000_000_000, day: '2027-01-08' });
});

test('an error rolls the transaction back', async () => {
  const { store } = await createOwner(server, { name: 'Corner Tea' });

  const transaction = withTransaction(server.pool, async (db) => {
    await db.query(`UPDATE stores SET name = 'Renamed'`);
    throw new Error('Refused');
  });

  await expect(transaction).rejects.toThrow('Refused');
  expect(await findStore(server.pool, store.id)).toMatchObject({ name: 'Corner Tea' });
});

test('a transaction whose failed statement was caught does not report success', async () => {
  const transaction = withTransaction(server.pool, (db) =>
    Promise.allSettled([db.query('SELECT 1 / 0')]),
  );

  await expect(transaction).rejects.toThrow('callback ignored a failed statement');
});

test('a connection that the database host closes is a transient failure', async () => {
  const listener = createServer((socket) => socket.resume().end()).listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const client = new pg.Client({ host: '127.0.0.1', port: listener.address().port, user: 'test' });

  await expect(client.connect()).rejects.toSatisfy(isTransientFailure);
});

test('the pool recovers from a connection that is dropped inside a transaction', async () => {
  const transaction = withTransaction(server.pool, (db) =>
    db.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(transaction).rejects.toMatchObject({ code: '57P01' });
  expect(await queryRow(server.pool, 'SELECT 1 AS value')).toEqual({ value: 1 });
});

test('a pending migration is named', async () => {
  const transaction = withTransaction(server.pool, async (db) => {
    await db.query(`DELETE FROM migrations WHERE name = '001_accounts'`);
    await assertMigrated(db);
  });

  await expect(transaction).rejects.toThrow('Migration 001_accounts.sql is pending.');
});
