import { queryRow, queryRows } from '../../db/query.js';

/** Locks products in `id` order, the order of every writer, so that no two writers deadlock. */
export function lockProducts(db, storeId, productIds) {
  return queryRows(
    db,
    `SELECT id, stock, cost, counted_at, active, track_stock FROM products
     WHERE store_id = $1 AND id = ANY($2::uuid[])
     ORDER BY id
     FOR NO KEY UPDATE`,
    [storeId, productIds],
  );
}

export function findStockBalance(db, storeId, productId) {
  return queryRow(
    db,
    'SELECT id AS product_id, stock FROM products WHERE store_id = $1 AND id = $2',
    [storeId, productId],
  );
}

export function findAdjustment(db, productId, adjustmentId) {
  return queryRow(
    db,
    `SELECT delta, note FROM stock_moves
     WHERE reason = 'adjust' AND product_id = $1 AND document_id = $2`,
    [productId, adjustmentId],
  );
}

/** @param {'purchases' | 'stock_counts' | 'stock_transfers'} table */
export function findDocumentState(db, table, storeId, documentId) {
  return queryRow(
    db,
    `SELECT
       (SELECT content_hash FROM ${table} WHERE id = $2) AS posted_content_hash,
       (SELECT coalesce(max(number), 0) + 1 FROM ${table} WHERE store_id = $1) AS next_number`,
    [storeId, documentId],
  );
}

/** A move's balance is the current stock minus the deltas of all newer moves. */
export function listMoveRows(db, productId, { cursor, limit }) {
  return queryRows(
    db,
    `WITH cursor_move AS (
       SELECT at, id FROM stock_moves WHERE product_id = $1 AND id = $2 ORDER BY at DESC LIMIT 1
     ), page AS (
       SELECT * FROM stock_moves
       WHERE product_id = $1 AND ($2 IS NULL OR (at, id) < (SELECT at, id FROM cursor_move))
       ORDER BY at DESC, id DESC
       LIMIT $3
     ), newer_pages AS (
       SELECT coalesce(sum(delta), 0) AS delta FROM stock_moves
       WHERE product_id = $1 AND (at, id) >= (SELECT at, id FROM cursor_move)
     )
     SELECT page.id, page.product_id, page.delta, page.reason, page.note, page.at,
       page.user_id, users.name AS user_name, page.invoice_id, page.document_id,
       products.stock - newer_pages.delta + page.delta
         - sum(page.delta) OVER (ORDER BY page.at DESC, page.id DESC) AS balance,
       CASE page.reason
         WHEN 'purchase' THEN (SELECT number::text FROM purchases WHERE id = page.document_id)
         WHEN 'count' THEN (SELECT number::text FROM stock_counts WHERE id = page.document_id)
         WHEN 'transfer' THEN transfers.number::text
         ELSE (SELECT number FROM invoices WHERE id = page.invoice_id)
       END AS document_number,
       other_store.name AS other_store_name
     FROM page
     CROSS JOIN newer_pages
     JOIN products ON products.id = page.product_id
     JOIN users ON users.id = page.user_id
     LEFT JOIN stock_transfers AS transfers
       ON page.reason = 'transfer' AND transfers.id = page.document_id
     LEFT JOIN stores AS other_store ON other_store.id <> products.store_id AND other_store.id =
       CASE WHEN page.delta < 0 THEN transfers.destination_store_id ELSE transfers.store_id END
     ORDER BY page.at DESC, page.id DESC`,
    [productId, cursor, limit],
    { prepare: false },
  );
}
