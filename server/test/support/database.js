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

let workerDatabaseUrl;

/** Returns the database that this worker's test files use in turn. One per file is far slower. */
export async function getWorkerDatabaseUrl() {
  workerDatabaseUrl ??= await createTestDatabase();
  return workerDatabaseUrl;
}

/** Foreign keys are checked at the end of a statement, so the order of its parts does not matter. */
export function combineStatements(statements) {
  const parts = statements.map((statement, index) => `part_${index} AS (${statement})`);
  return `WITH ${parts.join(', ')} SELECT`;
}

export async function clearDatabase(pool) {
  const tables = await queryRows(
    pool,
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'migrations'
     ORDER BY name`,
  );
  await queryRows(pool, combineStatements(tables.map(({ name }) => `DELETE FROM ${name}`)));
}
