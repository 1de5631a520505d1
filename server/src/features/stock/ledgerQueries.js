import { toColumns } from '../../db/columns.js';
import { queryRows } from '../../db/query.js';

const MOVE_KEYS = [
  'productId',
  'delta',
  'reason',
  'note',
  'userId',
  'at',
  'invoiceId',
  'documentId',
];

/**
 * Locks the tracked products of `moves` in `id` order, inserts their moves and updates their stock.
 * Returns `{ id, countedAt }` for those that have ever been counted.
 */
export function insertMovesAndUpdateStock(db, { storeId, now }, moves) {
  return queryRows(
    db,
    `WITH locked AS (
       SELECT id, counted_at FROM products
       WHERE id = ANY($3::uuid[]) AND store_id = $1 AND track_stock
       ORDER BY id
       FOR NO KEY UPDATE
     ), inserted AS (
       INSERT INTO stock_moves (product_id, delta, reason, note, user_id, at, invoice_id, document_id)
       SELECT product_id, delta, reason, note, user_id, at, invoice_id, document_id
       FROM unnest(
         $3::uuid[], $4::bigint[], $5::stock_move_reason[], $6::text[], $7::uuid[],
         $8::timestamptz[], $9::uuid[], $10::uuid[]
       ) AS moves (product_id, delta, reason, note, user_id, at, invoice_id, document_id)
       WHERE product_id IN (SELECT id FROM locked)
       RETURNING product_id, delta
     ), updated AS (
       UPDATE products SET stock = stock + totals.delta, updated_at = $2
       FROM (SELECT product_id, sum(delta) AS delta FROM inserted GROUP BY product_id) AS totals
       WHERE products.id = totals.product_id
     )
     SELECT id, counted_at FROM locked WHERE counted_at IS NOT NULL`,
    [storeId, now, ...toColumns(moves, MOVE_KEYS)],
  );
}

/**
 * Adds each move's delta to the expected quantity of the first count of its product after `at`.
 * Returns each changed count line, with the sum of those deltas as `delta`.
 */
export function addMovesToExpectedQuantities(db, moves) {
  return queryRows(
    db,
    `WITH totals AS (
       SELECT next_count.stock_count_id, moves.product_id, sum(moves.delta)::bigint AS delta
       FROM unnest($1::uuid[], $2::bigint[], $3::timestamptz[]) AS moves (product_id, delta, at)
       CROSS JOIN LATERAL (
         SELECT stock_count_id FROM stock_count_lines
         WHERE product_id = moves.product_id AND counted_at > moves.at
         ORDER BY counted_at
         LIMIT 1
       ) AS next_count
       GROUP BY next_count.stock_count_id, moves.product_id
       HAVING sum(moves.delta) <> 0
     )
     UPDATE stock_count_lines AS lines SET expected_qty = expected_qty + totals.delta
     FROM totals JOIN stock_counts ON stock_counts.id = totals.stock_count_id
     WHERE lines.stock_count_id = totals.stock_count_id AND lines.product_id = totals.product_id
     RETURNING lines.stock_count_id, lines.product_id, lines.counted_at, stock_counts.user_id,
       totals.delta`,
    toColumns(moves, ['productId', 'delta', 'at']),
  );
}
