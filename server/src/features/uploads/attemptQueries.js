import { executeStatement, queryRows } from '../../db/query.js';

// The share of unsent rows swings between none and all, so no generic plan suits these statements.
const UNPREPARED = { prepare: false };

/**
 * Locks up to `limit` due uploads that no other worker holds. An upload waits until every earlier
 * message of its invoice is accepted or settled. `isOriginalSettled` means that the invoice or the
 * allowance to which it refers was settled, and so is not on the platform.
 */
export function claimDueUploads(db, now, limit) {
  return queryRows(
    db,
    `SELECT id, store_id, message_type, document_id, invoice_id, failure_count,
            has_unknown_outcome, error_code, error_message,
            EXISTS (
              SELECT FROM uploads original
              WHERE original.document_id IN (uploads.invoice_id, uploads.document_id)
                AND original.id < uploads.id AND original.settled_at IS NOT NULL
            ) AS is_original_settled
     FROM uploads
     WHERE next_attempt_at <= $1
       AND NOT EXISTS (
         SELECT FROM uploads earlier
         WHERE earlier.store_id = uploads.store_id AND earlier.invoice_id = uploads.invoice_id
           AND earlier.id < uploads.id AND earlier.state <> 'uploaded' AND earlier.settled_at IS NULL
       )
     ORDER BY next_attempt_at, id
     LIMIT $2
     FOR UPDATE SKIP LOCKED`,
    [now, limit],
    UNPREPARED,
  );
}

/** Lists a page of the attempts that wait for Turnkey's result. */
export function listOpenAttempts(db, afterId, limit) {
  return queryRows(
    db,
    `SELECT id, message_type, file_name, file_missing_since
     FROM uploads WHERE file_name IS NOT NULL AND id > $1 ORDER BY id LIMIT $2`,
    [afterId, limit],
    UNPREPARED,
  );
}

/** Records `now` as the time at which the files of open `attempts` were first found missing. */
export function markFilesMissing(db, attempts, now) {
  return executeStatement(
    db,
    `UPDATE uploads SET file_missing_since = $2
     WHERE file_name = ANY ($1::text[]) AND file_missing_since IS NULL`,
    [attempts.map((attempt) => attempt.fileName), now],
    UNPREPARED,
  );
}

/** Locks and returns those of `uploadIds` that no other worker holds. */
export function claimUploads(db, uploadIds) {
  return queryRows(
    db,
    `SELECT id, file_name, failure_count, has_unknown_outcome
     FROM uploads WHERE id = ANY ($1::bigint[])
     FOR UPDATE SKIP LOCKED`,
    [uploadIds],
    UNPREPARED,
  );
}

/** Saves the attempt fields of claimed `uploads`. */
export function saveUploads(db, uploads) {
  return executeStatement(
    db,
    `UPDATE uploads
     SET state = saved.state, next_attempt_at = saved."nextAttemptAt", file_name = saved."fileName",
         failure_count = saved."failureCount", has_unknown_outcome = saved."hasUnknownOutcome",
         error_code = saved."errorCode", error_message = saved."errorMessage",
         file_missing_since = NULL
     FROM jsonb_to_recordset($2) AS saved (
       id bigint, state upload_state, "nextAttemptAt" timestamptz, "fileName" text,
       "failureCount" integer, "hasUnknownOutcome" boolean, "errorCode" text, "errorMessage" text
     )
     WHERE uploads.id = ANY ($1::bigint[]) AND uploads.id = saved.id`,
    [uploads.map((upload) => upload.id), JSON.stringify(uploads)],
    UNPREPARED,
  );
}
