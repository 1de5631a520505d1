import { executeStatement, queryRows } from '../../src/db/query.js';

/** Logs each of `filePaths` as processing (P), unless it is logged already. */
export function logFiles(db, messageType, filePaths, timestamp) {
  return executeStatement(
    db,
    `WITH detail AS (
       INSERT INTO turnkey_message_log_detail
       SELECT lpad((last.seqno + position)::text, 8, '0'), '00000', 'UpCast', 'G', file_path,
              gen_random_uuid(), $3
       FROM unnest($2::text[]) WITH ORDINALITY AS file (file_path, position),
            (SELECT coalesce(max(seqno), '0')::integer AS seqno FROM turnkey_message_log) last
       WHERE NOT EXISTS (
         SELECT FROM turnkey_message_log_detail WHERE right(filename, 39) = right(file_path, 39)
       )
       RETURNING *
     )
     INSERT INTO turnkey_message_log
     SELECT seqno, subseqno, uuid, $1, 'P', 'O', process_dts FROM detail`,
    [messageType, filePaths, timestamp],
  );
}

export function listUnfinishedFiles(db) {
  return queryRows(
    db,
    `SELECT seqno, message.message_type, message.message_dts AS logged_at,
            detail.filename AS source_path
     FROM turnkey_message_log message JOIN turnkey_message_log_detail detail USING (seqno, subseqno)
     WHERE message.status NOT IN ('C', 'E')
     ORDER BY seqno`,
  );
}

/** Maps those of `documentKeys` that the platform holds to the uploads that delivered them. */
export async function findAcceptedUploadIds(db, documentKeys) {
  const rows = await queryRows(
    db,
    `SELECT document_key, jsonb_agg(upload_id) AS upload_ids
     FROM accepted_messages WHERE document_key = ANY ($1::text[]) GROUP BY document_key`,
    [documentKeys],
  );
  return new Map(rows.map((row) => [row.documentKey, row.uploadIds]));
}

/** Saves statuses, error events and accepted messages atomically. An E code goes under -022. */
export function saveOutcomes(db, outcomes, timestamp) {
  return executeStatement(
    db,
    `WITH outcome AS (
       SELECT * FROM jsonb_to_recordset($1) AS outcome (
         seqno text, status text, "errorCode" text, "isAccepted" boolean, "documentKey" text,
         "uploadId" bigint, "messageType" text, "sellerTaxId" text, "documentNumber" text, xml text
       )
     ), updated_message AS (
       UPDATE turnkey_message_log message SET status = outcome.status
       FROM outcome WHERE message.seqno = outcome.seqno
     ), inserted_event AS (
       INSERT INTO turnkey_sysevent_log (eventdts, seqno, subseqno, uuid, errorcode, message1)
       SELECT $2, seqno, subseqno, uuid,
              CASE WHEN "errorCode" LIKE 'E%' THEN '-022' ELSE "errorCode" END,
              format('[%s] Simulated error', "errorCode")
       FROM outcome JOIN turnkey_message_log USING (seqno) WHERE outcome.status = 'E'
     )
     INSERT INTO accepted_messages
       (document_key, upload_id, message_type, seller_tax_id, document_number, xml)
     SELECT "documentKey", "uploadId", "messageType", "sellerTaxId", "documentNumber", xml
     FROM outcome WHERE "isAccepted" ORDER BY seqno`,
    [JSON.stringify(outcomes), timestamp],
  );
}

export function listAcceptedMessages(db) {
  return queryRows(
    db,
    `SELECT message_type, seller_tax_id, document_number, xml FROM accepted_messages ORDER BY id`,
  );
}
