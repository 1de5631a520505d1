import { executeStatement, queryRow, queryRows } from '../../db/query.js';

/**
 * Lists the ranges of the given periods whose reports do not cover exactly their unissued numbers.
 * Comparing counts suffices, because an issued number never becomes unused again.
 */
export function listRangesToReport(db, { firstPeriod, lastPeriod }) {
  return queryRows(
    db,
    `SELECT id, store_id, start_number AS start, end_number AS end
     FROM number_ranges ranges
     WHERE period BETWEEN $1 AND $2
       AND end_number - start_number + 1 <>
         (SELECT coalesce(sum(cardinality(issued_numbers)), 0)
          FROM number_blocks WHERE range_id = ranges.id)
         + (SELECT coalesce(sum(unused_count), 0)
            FROM unused_number_reports WHERE range_id = ranges.id)`,
    [firstPeriod, lastPeriod],
  );
}

/** Locks the range. Returns false if another transaction holds it. */
export async function claimRange(db, rangeId) {
  const rowCount = await executeStatement(
    db,
    `SELECT FROM number_ranges WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED`,
    [rangeId],
  );
  return rowCount === 1;
}

export async function listIssuedNumbers(db, rangeId) {
  const blocks = await queryRows(
    db,
    `SELECT issued_numbers FROM number_blocks WHERE range_id = $1`,
    [rangeId],
  );
  return blocks.flatMap((block) => block.issuedNumbers);
}

/** Returns the range's reports, and keeps workers from sending them until the transaction ends. */
export function lockReports(db, rangeId) {
  return queryRows(
    db,
    `SELECT reports.id, reports.segment_start, reports.unused_count,
            uploads.file_name IS NOT NULL AS has_open_attempt,
            uploads.state = 'uploaded' OR uploads.has_unknown_outcome OR reports.is_correction
              AS may_be_on_platform
     FROM unused_number_reports reports
     JOIN uploads ON uploads.document_id = reports.id AND uploads.message_type = 'E0402'
     WHERE reports.range_id = $1
     FOR UPDATE OF uploads`,
    [rangeId],
  );
}

export function deleteReport(db, reportId) {
  return executeStatement(
    db,
    `WITH deleted_upload AS (
       DELETE FROM uploads WHERE document_id = $1 AND message_type = 'E0402'
     )
     DELETE FROM unused_number_reports WHERE id = $1`,
    [reportId],
  );
}

/** Returns the new report's id. */
export async function insertReport(db, rangeId, report) {
  const { segmentStart, intervals, unusedCount, isCorrection } = report;
  const { id } = await queryRow(
    db,
    `INSERT INTO unused_number_reports
       (range_id, segment_start, intervals, unused_count, is_correction)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [rangeId, segmentStart, JSON.stringify(intervals), unusedCount, isCorrection],
  );
  return id;
}

export function findReports(db, reportIds) {
  return queryRows(
    db,
    `SELECT reports.id, reports.intervals, ranges.period, ranges.prefix
     FROM unused_number_reports reports JOIN number_ranges ranges ON ranges.id = reports.range_id
     WHERE reports.id = ANY ($1::uuid[])`,
    [reportIds],
  );
}

/** `isSettled` means that every report of the period that is not uploaded is settled. */
export function summarizeReportsByPeriod(db, storeId) {
  return queryRows(
    db,
    `SELECT ranges.period, sum(reports.unused_count) AS unused_count,
            min(uploads.state) AS upload_state,
            every(uploads.settled_at IS NOT NULL) FILTER (WHERE uploads.state <> 'uploaded')
              IS TRUE AS is_settled
     FROM number_ranges ranges
     JOIN unused_number_reports reports ON reports.range_id = ranges.id
     JOIN uploads ON uploads.document_id = reports.id AND uploads.message_type = 'E0402'
     WHERE ranges.store_id = $1
     GROUP BY ranges.period
     ORDER BY ranges.period DESC`,
    [storeId],
  );
}
