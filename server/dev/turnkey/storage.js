import { mkdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createPool } from '../../src/db/pool.js';
import { getSourceDirectory } from '../../src/einvoice/turnkeyFiles.js';
import { createLogger } from '../../src/logger.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  queryServer,
} from '../database.js';
import { SIMULATED_MESSAGE_TYPES } from './documents.js';

/** Names a database and a directory after the app's database, so that no two servers share them. */
export function getStorageLocation(appDatabaseUrl) {
  const name = `${getDatabaseName(appDatabaseUrl)}_turnkey`;
  return { databaseUrl: getDatabaseUrl(name), directory: path.join(os.tmpdir(), name) };
}

export async function deleteStorage({ databaseUrl, directory }) {
  await dropDatabase(databaseUrl);
  await rm(directory, { recursive: true, force: true });
}

/** Creates whatever is missing of the directories, the database and its tables. Returns a pool. */
export async function openStorage({ databaseUrl, directory }) {
  for (const messageType of SIMULATED_MESSAGE_TYPES) {
    await mkdir(getSourceDirectory(directory, messageType), { recursive: true });
  }
  const databases = await queryServer('SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (databases.length === 0) await createDatabase(databaseUrl);
  const pool = createPool(databaseUrl, createLogger({ level: 'error' }));
  await pool.query(await readFile(new URL('schema.sql', import.meta.url), 'utf8'));
  return pool;
}
