import { randomBytes } from 'node:crypto';
import { dropDatabase, getDatabaseUrl, queryServer, recreateDatabase } from '../../dev/database.js';

async function dropDatabasesWithPrefix(prefix) {
  const rows = await queryServer('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [
    prefix,
  ]);
  for (const { datname } of rows) await dropDatabase(getDatabaseUrl(datname));
}

/** Migrates one template database per run. Workers copy it, and the teardown drops them all. */
export default async function setup(project) {
  const templateName = `palmtill_test_${randomBytes(4).toString('hex')}`;
  const teardown = () => dropDatabasesWithPrefix(templateName);
  try {
    await recreateDatabase(getDatabaseUrl(templateName));
  } catch (error) {
    await teardown();
    throw error;
  }
  project.provide('templateDatabaseName', templateName);
  return teardown;
}
