import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// `next` is the lowest number that is left after removing full blocks and single issued numbers.
const SELECT_RANGES = `
  SELECT ranges.id, ranges.store_id, ranges.period, ranges.prefix,
    ranges.start_number AS start, ranges.end_number AS end,
    lower(int4multirange(int4range(ranges.start_number, NULL)) - issued.spans) AS next,
    size - blocks.reserved_count + blocks.unissued_count AS remaining,
    size - blocks.reserved_count AS unreserved_count
  FROM number_ranges ranges,
    LATERAL (SELECT ranges.end_number - ranges.start_number + 1 AS size) range_size,
    LATERAL (
      SELECT coalesce(sum(end_number - start_number + 1), 0) AS reserved_count,
        coalesce(sum(unissued_count), 0) AS unissued_count
      FROM number_blocks WHERE range_id = ranges.id
    ) blocks,
    LATERAL (
      SELECT coalesce(range_agg(span), '{}') AS spans
      FROM (
        SELECT int4range(start_number, end_number + 1) AS span
        FROM number_blocks WHERE range_id = ranges.id AND unissued_count = 0
        UNION ALL
        SELECT int4range(serial, serial + 1)
        FROM number_blocks, unnest(issued_numbers) serial
        WHERE range_id = ranges.id AND unissued_count > 0
      ) issued_spans
    ) issued`;

export function listRanges(db, storeId) {
  return queryRows(
    db,
    `${SELECT_RANGES} WHERE ranges.store_id = $1
     ORDER BY ranges.period DESC, ranges.created_at, ranges.prefix, ranges.start_number`,
    [storeId],
  );
}

export function findRange(db, storeId, rangeId) {
  return queryRow(db, `${SELECT_RANGES} WHERE ranges.store_id = $1 AND ranges.id = $2`, [
    storeId,
    rangeId,
  ]);
}

/** Blocks reservations from the range, then reads it in a statement that sees the earlier ones. */
export async function lockRange(db, storeId, rangeId) {
  await executeStatement(
    db,
    `SELECT FROM number_ranges WHERE store_id = $1 AND id = $2 FOR UPDATE`,
    [storeId, rangeId],
  );
  return findRange(db, storeId, rangeId);
}

/** Returns another range of any store of this store's owner that shares a number, or null. */
export function findOverlappingRange(db, storeId, { id = null, period, prefix, start, end }) {
  return queryRow(
    db,
    `SELECT ranges.id, ranges.store_id, stores.name AS store_name, ranges.period, ranges.prefix,
       ranges.start_number AS start, ranges.end_number AS end
     FROM stores JOIN number_ranges ranges ON ranges.store_id = stores.id
     WHERE stores.owner_id = (SELECT owner_id FROM stores WHERE id = $1)
       AND ranges.id IS DISTINCT FROM $2 AND ranges.period = $3 AND ranges.prefix = $4
       AND ranges.end_number >= $5 AND ranges.start_number <= $6
     ORDER BY ranges.start_number
     LIMIT 1`,
    [storeId, id, period, prefix, start, end],
  );
}

/** Returns false if `id` is taken. */
export async function insertRange(db, storeId, { id, period, prefix, start, end }, now) {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO number_ranges (id, store_id, period, prefix, start_number, end_number, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    [id, storeId, period, prefix, start, end, now],
  );
  return rowCount === 1;
}

export function saveRange(db, { id, period, prefix, start, end }) {
  return executeStatement(
    db,
    `UPDATE number_ranges SET period = $2, prefix = $3, start_number = $4, end_number = $5
     WHERE id = $1`,
    [id, period, prefix, start, end],
  );
}

export function removeRange(db, rangeId) {
  return executeStatement(db, `DELETE FROM number_ranges WHERE id = $1`, [rangeId]);
}
