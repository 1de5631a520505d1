import pg from 'pg';
import { runMigrations } from '../src/db/migrate.js';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/';
const CONNECTION_TIMEOUT_MS = 5000;

function getServerUrl() {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  if (url.pathname.length <= 1) url.pathname = '/postgres';
  return url;
}

/** Returns the URL of the database `databaseName` on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName) {
  const url = getServerUrl();
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function connectToServer() {
  const url = getServerUrl();
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}

/** Runs a statement outside our databases, such as CREATE DATABASE, and returns its rows. */
export async function queryServer(sql, values) {
  const client = await connectToServer();
  try {
    const result = await client.query(sql, values);
    return result.rows;
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseUrl) {
  await queryServer(`DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}

export async function createDatabase(databaseUrl) {
  await queryServer(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

/** Replaces the database with an empty, migrated one. */
export async function recreateDatabase(databaseUrl) {
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
  await runMigrations(databaseUrl);
}
