import { withTransaction } from './transaction.js';

/** Runs `callback(db)` in a read-only transaction whose statements all see the same data. */
export function withSnapshot(pool, callback) {
  return withTransaction(pool, async (db) => {
    await db.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return callback(db);
  });
}
