import { queryRow, queryRows } from '../../db/query.js';
import { PRODUCT_COLUMNS } from './queries.js';

/** Returns the set of committed transactions, and an `epoch` that changes at every restart. */
export function getDatabaseSnapshot(db) {
  return queryRow(
    db,
    `SELECT pg_current_snapshot()::text AS snapshot,
            extract(epoch FROM pg_postmaster_start_time())::text AS epoch`,
  );
}

/**
 * Lists the products whose last write committed between the snapshots `since` and `until`, or all
 * active products if `since` is null.
 */
export function listChangedProducts(db, storeId, { since, until, afterId, limit }) {
  return queryRows(
    db,
    `SELECT ${PRODUCT_COLUMNS} FROM products
     WHERE store_id = $1 AND ($4::uuid IS NULL OR id > $4)
       AND CASE WHEN $2::pg_snapshot IS NULL THEN active
                ELSE change_xid >= pg_snapshot_xmin($2)
                     AND NOT pg_visible_in_snapshot(change_xid, $2)
                     AND pg_visible_in_snapshot(change_xid, $3::pg_snapshot) END
     ORDER BY id
     LIMIT $5`,
    [storeId, since, until, afterId, limit],
    { prepare: false },
  );
}
