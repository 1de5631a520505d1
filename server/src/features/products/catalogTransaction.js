import { withTransaction } from '../../db/transaction.js';
import { lockOwner } from '../stores/queries.js';

/**
 * Runs `callback(db)` while no other transaction edits a catalog of this owner, so that checks of
 * names, codes and limits stay true until the commit. Sales are not blocked by this lock.
 */
export function withCatalogTransaction(pool, owner, callback) {
  return withTransaction(pool, async (db) => {
    await lockOwner(db, owner.userId);
    return callback(db);
  });
}
