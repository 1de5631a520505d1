import { toColumns } from '../../db/columns.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const SELECT_SUMMARIES = `
  SELECT purchases.id, number, posted_at, users.name AS user_name, suppliers.name AS supplier_name,
    supplier_id, purchases.note, reversed_at, totals.line_count, totals.total,
    EXISTS (
      SELECT FROM purchases AS replacement WHERE replacement.replaced_purchase_id = purchases.id
    ) AS is_replaced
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

export function insertPurchase(db, header, purchase) {
  const { id, storeId, number, contentHash, postedAt, userId } = header;
  const fields = [
    purchase.supplierId,
    purchase.note,
    purchase.replacedPurchaseId,
    purchase.receivedAt,
  ];
  const lineColumns = toColumns(purchase.lines, ['productId', 'qty', 'unitCost']);
  return executeStatement(
    db,
    `WITH header AS (
       INSERT INTO purchases (
         id, store_id, number, content_hash, posted_at, user_id,
         supplier_id, note, replaced_purchase_id, received_at
       )
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     )
     INSERT INTO purchase_lines (purchase_id, product_id, qty, unit_cost, position)
     SELECT $1, * FROM unnest($11::uuid[], $12::integer[], $13::integer[]) WITH ORDINALITY`,
    [id, storeId, number, contentHash, postedAt, userId, ...fields, ...lineColumns],
  );
}

export function lockPurchase(db, storeId, purchaseId) {
  return queryRow(
    db,
    `SELECT id, received_at, reversed_at FROM purchases WHERE store_id = $1 AND id = $2
     FOR NO KEY UPDATE`,
    [storeId, purchaseId],
  );
}

export function markPurchaseReversed(db, purchaseId, now) {
  return executeStatement(db, 'UPDATE purchases SET reversed_at = $2 WHERE id = $1', [
    purchaseId,
    now,
  ]);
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
