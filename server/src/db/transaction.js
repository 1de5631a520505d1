/** Runs `callback(db)` in one transaction and returns its result. Any error rolls it back. */
export async function withTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    const { command } = await client.query('COMMIT');
    // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and reports no error.
    if (command !== 'COMMIT') throw new Error('callback ignored a failed statement');
    return result;
  } catch (error) {
    try {
      await client.query('ROLLBACK');
    } catch (connectionError) {
      rollbackError = connectionError;
    }
    throw error;
  } finally {
    // Given an error, the pool closes the connection instead of reusing it.
    client.release(rollbackError);
  }
}
