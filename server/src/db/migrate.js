import { runner } from 'node-pg-migrate';
import { createLogger } from '../logger.js';
import { MIGRATIONS_DIRECTORY } from './migrationStatus.js';

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: createLogger({ level: 'error' }),
  });
  return migrations.map((migration) => migration.name);
}
