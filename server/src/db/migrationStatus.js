import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { queryRow, queryRows } from './query.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function listMigrationFileNames() {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
}

async function listAppliedMigrations(db) {
  const { hasTable } = await queryRow(
    db,
    `SELECT to_regclass('migrations') IS NOT NULL AS has_table`,
  );
  const rows = hasTable ? await queryRows(db, 'SELECT name FROM migrations') : [];
  return rows.map((row) => row.name);
}

/** Throws if a migration is pending, so that the server never runs on an outdated schema. */
export async function assertMigrated(db) {
  const appliedNames = await listAppliedMigrations(db);
  const pendingFileName = listMigrationFileNames().find(
    (fileName) => !appliedNames.includes(basename(fileName, '.sql')),
  );
  if (pendingFileName) {
    throw new Error(`Migration ${pendingFileName} is pending. Run "npm run migrate".`);
  }
}
