import { toColumns } from '../../db/columns.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const SELECT_SUMMARIES = `
  SELECT purchases.id, number, posted_at, users.name AS user_name, suppliers.name AS supplier_name,
    purchases.note, reversed_at, totals.line_count, totals.total
  FROM purchases
  JOIN users ON users.id = purchases.user_id
  LEFT JOIN suppliers ON suppliers.id = purchases.supplier_id
  CROSS JOIN LATERAL (
    SELECT count(*) AS line_count, sum(qty::bigint * unit_cost) AS total
    FROM purchase_lines WHERE purchase_id = purchases.id
  ) AS totals
  WHERE purchases.store_id = $1`;

export function listPurchaseSummaries(db, storeId, { cursor, limit }) {
  return queryRows(
    db,
    `${SELECT_SUMMARIES}
       AND ($2::uuid IS NULL OR number < (SELECT number FROM purchases WHERE id = $2))
     ORDER BY number DESC
     LIMIT $3`,
    [storeId, cursor, limit],
  );
}

export function findPurchaseSummary(db, storeId, purchaseId) {
  return queryRow(db, `${SELECT_SUMMARIES} AND purchases.id = $2`, [storeId, purchaseId]);
}

export function listPurchaseLines(db, purchaseId) {
  return queryRows(
    db,
    `SELECT product_id, products.name, qty, unit_cost
     FROM purchase_lines JOIN products ON products.id = product_id
     WHERE purchase_id = $1
     ORDER BY position`,
    [purchaseId],
  );
}

export function insertPurchase(db, header, { supplierId, note, lines }) {
  const { id, storeId, number, contentHash, postedAt, userId } = header;
  const lineColumns = toColumns(lines, ['productId', 'qty', 'unitCost']);
  return executeStatement(
    db,
    `WITH header AS (
       INSERT INTO purchases
         (id, store_id, number, content_hash, posted_at, user_id, supplier_id, note)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     )
     INSERT INTO purchase_lines (purchase_id, product_id, qty, unit_cost, position)
     SELECT $1, * FROM unnest($9::uuid[], $10::integer[], $11::integer[]) WITH ORDINALITY`,
    [id, storeId, number, contentHash, postedAt, userId, supplierId, note, ...lineColumns],
  );
}

/** Returns 1 if this call reversed the purchase, otherwise 0. */
export function markPurchaseReversed(db, storeId, purchaseId, now) {
  return executeStatement(
    db,
    'UPDATE purchases SET reversed_at = $3 WHERE store_id = $1 AND id = $2 AND reversed_at IS NULL',
    [storeId, purchaseId, now],
  );
}

/** Lists products at or below `lowStockThreshold`, with their net sales since `salesSince`. */
export function listRestockProducts(db, storeId, { lowStockThreshold, salesSince, limit }) {
  return queryRows(
    db,
    `SELECT id AS product_id, stock,
       (SELECT coalesce(-sum(delta), 0) FROM stock_moves
        WHERE product_id = products.id AND at >= $3 AND invoice_id IS NOT NULL) AS sold_qty,
       coalesce(
         (SELECT unit_cost FROM stock_receipts
          WHERE product_id = products.id AND purchase_id IS NOT NULL
          ORDER BY id DESC
          LIMIT 1),
         cost
       ) AS unit_cost
     FROM products
     WHERE store_id = $1 AND active AND track_stock AND stock <= $2
     ORDER BY sold_qty DESC, name
     LIMIT $4`,
    [storeId, lowStockThreshold, salesSince, limit],
  );
}
