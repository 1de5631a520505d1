import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { runMigrations } from '../src/db/migrate.js';
import { listMigrationFileNames, MIGRATIONS_DIRECTORY } from '../src/db/migrationStatus.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  queryServer,
  quoteDatabaseName,
} from './database.js';

// The database's comment marks it as disposable and records what it was built from.
const COMMENT_PREFIX = 'Palmtill development database:';

const DEMO_LOADER_URL = new URL('demo/loadDemoData.js', import.meta.url);

function hashFile(path) {
  return createHash('sha256').update(readFileSync(path)).digest('hex').slice(0, 8);
}

/** A new migration extends this text. Editing a migration or the demo's steps changes it. */
function buildComment({ hasDemoData }) {
  const demoHash = hasDemoData ? hashFile(DEMO_LOADER_URL) : 'empty';
  const migrationHashes = listMigrationFileNames().map((fileName) =>
    hashFile(join(MIGRATIONS_DIRECTORY, fileName)),
  );
  return [COMMENT_PREFIX, demoHash, ...migrationHashes].join(' ');
}

async function findComment(databaseUrl) {
  const [database] = await queryServer(
    `SELECT coalesce(shobj_description(oid, 'pg_database'), '') AS comment
     FROM pg_database WHERE datname = $1`,
    [getDatabaseName(databaseUrl)],
  );
  return database?.comment ?? null;
}

function saveComment(databaseUrl, comment) {
  return queryServer(
    `COMMENT ON DATABASE ${quoteDatabaseName(databaseUrl)} IS ${pg.escapeLiteral(comment)}`,
  );
}

/**
 * Migrates the development database. It is first replaced if it is missing or incomplete, or if an
 * applied migration was edited; then `isNew` is true and the caller loads its data.
 */
export async function prepareDevDatabase(settings) {
  const { databaseUrl } = settings;
  const comment = await findComment(databaseUrl);
  if (comment !== null && !comment.startsWith(COMMENT_PREFIX)) {
    throw new Error(
      `Database ${quoteDatabaseName(databaseUrl)} was not created by the dev server. Drop it, or set DATABASE_NAME to another name.`,
    );
  }

  const isNew = comment === null || !buildComment(settings).startsWith(comment);
  if (isNew) {
    await dropDatabase(databaseUrl);
    await createDatabase(databaseUrl);
    await saveComment(databaseUrl, `${COMMENT_PREFIX} incomplete`);
  }
  await runMigrations(databaseUrl);
  return { isNew };
}

export async function markDevDatabaseComplete(settings) {
  await saveComment(settings.databaseUrl, buildComment(settings));
}
