import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeOverrides() {
  const types = new pg.TypeOverrides();
  // Sums of whole NT$ and row counts stay far below Number.MAX_SAFE_INTEGER.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  // The default parser would turn a Taipei day into midnight in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);
  return types;
}

/** Creates a connection pool that survives dropped connections. */
export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeOverrides(),
    // Statements that are started together go out without waiting for each other's results.
    pipeline: true,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients only,
  // so each client needs a listener for the time it is checked out.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection failed'));
  });
  return pool;
}
