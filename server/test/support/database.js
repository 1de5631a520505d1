import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { getDatabaseUrl, queryServer } from '../../dev/database.js';
import { queryRows } from '../../src/db/query.js';

/** Creates an empty, migrated database that is dropped after the run, and returns its URL. */
export async function createTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await queryServer(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  await queryServer(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  return getDatabaseUrl(databaseName);
}

export async function listTableNames(pool) {
  const rows = await queryRows(
    pool,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  return rows.map((row) => row.tablename);
}

export async function clearDatabase(pool) {
  const tableNames = await listTableNames(pool);
  await pool.query(`TRUNCATE ${tableNames.join(', ')}`);
}
