import { executeStatement, queryRows } from '../../db/query.js';

export function saveHold(db, { storeId, period, count, expiresAt }) {
  return executeStatement(
    db,
    `INSERT INTO number_holds (store_id, period, number_count, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (store_id, period) DO UPDATE SET number_count = $3, expires_at = $4`,
    [storeId, period, count, expiresAt],
  );
}

export function listUnexpiredHolds(db, storeId, now) {
  return queryRows(
    db,
    `SELECT period, number_count FROM number_holds WHERE store_id = $1 AND expires_at > $2`,
    [storeId, now],
  );
}
