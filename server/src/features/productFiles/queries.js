import { executeStatement, queryRow } from '../../db/query.js';

export function findProductImport(db, storeId, id) {
  const sql = `SELECT counts FROM product_imports WHERE store_id = $1 AND id = $2`;
  return queryRow(db, sql, [storeId, id]);
}

export function insertProductImport(db, { storeId, id, counts, now }) {
  return executeStatement(
    db,
    `INSERT INTO product_imports (store_id, id, counts, imported_at) VALUES ($1, $2, $3, $4)`,
    [storeId, id, counts, now],
  );
}
