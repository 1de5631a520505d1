import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { runMigrations } from '../src/db/migrate.js';
import { MIGRATIONS_DIRECTORY } from '../src/db/migrationStatus.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  queryServer,
  quoteDatabaseName,
} from './database.js';

// The database's comment marks it as disposable and records what it was built from.
const COMMENT_PREFIX = 'Palmtill development database:';

/** Appending a migration extends this text. Editing a migration changes it. */
function buildComment({ hasDemoData }) {
  const migrationHashes = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName)))
    .map((content) => createHash('sha256').update(content).digest('hex').slice(0, 8));
  return [COMMENT_PREFIX, hasDemoData ? 'demo' : 'empty', ...migrationHashes].join(' ');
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
