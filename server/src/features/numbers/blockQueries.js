import { NUMBER_BLOCK_SIZE } from '@palmtill/domain';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

/** Serializes the reservations of one store and period. Returns the ids of the locked ranges. */
export async function lockPeriodRanges(db, storeId, period) {
  const ranges = await queryRows(
    db,
    `SELECT id FROM number_ranges WHERE store_id = $1 AND period = $2
     ORDER BY id FOR NO KEY UPDATE`,
    [storeId, period],
  );
  return ranges.map((range) => range.id);
}

/** Like `lockPeriodRanges`, for every store and every period from `firstPeriod` on. */
export async function lockRangesFromPeriod(db, firstPeriod) {
  const ranges = await queryRows(
    db,
    `SELECT id FROM number_ranges WHERE period >= $1 ORDER BY id FOR NO KEY UPDATE`,
    [firstPeriod],
  );
  return ranges.map((range) => range.id);
}

/** Lists the parts of the ranges that no block covers, in the order in which they are used. */
export function listUnreservedSpans(db, rangeIds) {
  return queryRows(
    db,
    `SELECT ranges.id AS range_id, ranges.prefix, lower(span) AS start, upper(span) - 1 AS end
     FROM number_ranges ranges,
       unnest(
         int4multirange(int4range(ranges.start_number, ranges.end_number + 1)) - (
           SELECT coalesce(range_agg(int4range(start_number, end_number + 1)), '{}')
           FROM number_blocks WHERE range_id = ranges.id
         )
       ) span
     WHERE ranges.id = ANY($1)
     ORDER BY ranges.created_at, ranges.prefix, span`,
    [rangeIds],
  );
}

/** Counts each period's unissued numbers by holder: nobody, `deviceId`, and the other devices. */
export function listPeriodCounts(db, { storeId, deviceId }, periods) {
  return queryRows(
    db,
    `SELECT periods.period,
       coalesce(sum(ranges.end_number - ranges.start_number + 1), 0)
         - coalesce(sum(blocks.reserved_count), 0) AS unreserved_count,
       coalesce(sum(blocks.device_count), 0) AS device_count,
       coalesce(sum(blocks.other_device_count), 0) AS other_device_count
     FROM unnest($3::text[]) periods (period)
     LEFT JOIN number_ranges ranges ON ranges.store_id = $1 AND ranges.period = periods.period
     CROSS JOIN LATERAL (
       SELECT sum(end_number - start_number + 1) AS reserved_count,
         sum(unissued_count) FILTER (WHERE device_id = $2) AS device_count,
         sum(unissued_count) FILTER (WHERE device_id <> $2) AS other_device_count
       FROM number_blocks WHERE range_id = ranges.id
     ) blocks
     GROUP BY periods.period
     ORDER BY periods.period`,
    [storeId, deviceId, periods],
  );
}

export function findDeviceBlock(db, { storeId, deviceId }, blockId) {
  return queryRow(
    db,
    `SELECT blocks.id, blocks.range_id, ranges.period, ranges.prefix,
       blocks.start_number AS start, blocks.end_number AS end
     FROM number_blocks blocks JOIN number_ranges ranges ON ranges.id = blocks.range_id
     WHERE blocks.id = $1 AND ranges.store_id = $2 AND blocks.device_id = $3`,
    [blockId, storeId, deviceId],
  );
}

/** Returns false if `id` is taken. */
export async function insertDeviceBlock(db, deviceId, { id, rangeId, start, end }, now) {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO number_blocks (id, range_id, device_id, start_number, end_number, reserved_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [id, rangeId, deviceId, start, end, now],
  );
  return rowCount === 1;
}

/** Inserts a block that belongs to no device and whose numbers are all issued. */
export function insertIssuedBlock(db, { rangeId, start, end }, now) {
  return executeStatement(
    db,
    `INSERT INTO number_blocks (id, range_id, start_number, end_number, issued_numbers, reserved_at)
     VALUES (gen_random_uuid(), $1, $2, $3, ARRAY(SELECT generate_series($2::int, $3::int)), $4)`,
    [rangeId, start, end, now],
  );
}

/** Covers the span with blocks that belong to no device and whose numbers are all unissued. */
export function insertWithheldBlocks(db, { rangeId, start, end }, now) {
  return executeStatement(
    db,
    `INSERT INTO number_blocks (id, range_id, start_number, end_number, reserved_at)
     SELECT gen_random_uuid(), $1, block_start, least(block_start + ${NUMBER_BLOCK_SIZE} - 1, $3), $4
     FROM generate_series($2::int, $3::int, ${NUMBER_BLOCK_SIZE}) block_start`,
    [rangeId, start, end, now],
  );
}

/** Returns false unless the number is unissued, and in the device's block or a withheld one. */
export async function appendIssuedNumber(db, { storeId, deviceId }, { period, prefix, serial }) {
  // The lower bound on start_number limits the index scan to one block.
  const rowCount = await executeStatement(
    db,
    `UPDATE number_blocks blocks SET issued_numbers = issued_numbers || $5::int
     FROM number_ranges ranges
     WHERE ranges.id = blocks.range_id
       AND ranges.store_id = $1 AND ranges.period = $3 AND ranges.prefix = $4
       AND (blocks.device_id = $2 OR blocks.device_id IS NULL)
       AND blocks.start_number > $5 - ${NUMBER_BLOCK_SIZE}
       AND $5 BETWEEN blocks.start_number AND blocks.end_number
       AND $5 <> ALL (blocks.issued_numbers)`,
    [storeId, deviceId, period, prefix, serial],
  );
  return rowCount === 1;
}

/** Frees the block's numbers from `next` on. It never frees an issued number or grows the block. */
export function shortenBlock(db, blockId, next) {
  return executeStatement(
    db,
    `UPDATE number_blocks
     SET end_number = least(
       end_number,
       greatest($2 - 1, start_number - 1, (SELECT max(serial) FROM unnest(issued_numbers) serial))
     )
     WHERE id = $1`,
    [blockId, next],
  );
}
