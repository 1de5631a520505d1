import { toColumns } from '../../db/columns.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const SELECT_SUMMARIES = `
  SELECT stock_counts.id, number, posted_at, users.name AS user_name, category_name,
    totals.started_at, totals.line_count, totals.difference_cost
  FROM stock_counts
  JOIN users ON users.id = stock_counts.user_id
  CROSS JOIN LATERAL (
    SELECT min(counted_at) AS started_at, count(*) AS line_count,
      coalesce(sum((counted_qty - expected_qty) * unit_cost), 0) AS difference_cost
    FROM stock_count_lines WHERE stock_count_id = stock_counts.id
  ) AS totals
  WHERE store_id = $1`;

export function listCountSummaries(db, storeId, { cursor, limit }) {
  return queryRows(
    db,
    `${SELECT_SUMMARIES}
       AND ($2::uuid IS NULL OR number < (SELECT number FROM stock_counts WHERE id = $2))
     ORDER BY number DESC
     LIMIT $3`,
    [storeId, cursor, limit],
  );
}

export function findCountSummary(db, storeId, stockCountId) {
  return queryRow(db, `${SELECT_SUMMARIES} AND stock_counts.id = $2`, [storeId, stockCountId]);
}

export function listCountLines(db, stockCountId) {
  return queryRows(
    db,
    `SELECT product_id, products.name, counted_qty, expected_qty, unit_cost
     FROM stock_count_lines JOIN products ON products.id = product_id
     WHERE stock_count_id = $1
     ORDER BY products.name`,
    [stockCountId],
  );
}

/**
 * Pairs each of `lines` with `expectedQty`, the stock at its `countedAt`: the current stock minus
 * the later moves. So a sale made during the count is not mistaken for a difference.
 */
export function compareLinesWithStock(db, storeId, lines) {
  return queryRows(
    db,
    `SELECT lines.product_id, products.name, lines.counted_qty, lines.counted_at,
       products.cost AS unit_cost,
       products.stock - (
         SELECT coalesce(sum(delta), 0) FROM stock_moves
         WHERE product_id = lines.product_id AND at > lines.counted_at
       ) AS expected_qty
     FROM unnest($2::uuid[], $3::integer[], $4::timestamptz[])
       AS lines (product_id, counted_qty, counted_at)
     JOIN products ON products.id = lines.product_id
     WHERE products.store_id = $1 AND products.active AND products.track_stock
     ORDER BY products.name`,
    [storeId, ...toColumns(lines, ['productId', 'qty', 'countedAt'])],
    { prepare: false },
  );
}

export function insertCount(db, header, { categoryName, lines }) {
  const { id, storeId, number, contentHash, postedAt, userId } = header;
  const lineKeys = ['productId', 'countedAt', 'countedQty', 'expectedQty', 'unitCost'];
  const lineColumns = toColumns(lines, lineKeys);
  return executeStatement(
    db,
    `WITH header AS (
       INSERT INTO stock_counts
         (id, store_id, number, content_hash, posted_at, user_id, category_name)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
     ), lines AS (
       INSERT INTO stock_count_lines
         (stock_count_id, product_id, counted_at, counted_qty, expected_qty, unit_cost)
       SELECT $1, *
       FROM unnest($8::uuid[], $9::timestamptz[], $10::integer[], $11::bigint[], $12::integer[])
       RETURNING product_id, counted_at
     )
     UPDATE products SET counted_at = greatest(products.counted_at, lines.counted_at)
     FROM lines WHERE products.id = lines.product_id`,
    [id, storeId, number, contentHash, postedAt, userId, categoryName, ...lineColumns],
    { prepare: false },
  );
}
