import { executeStatement, queryRow, queryRows } from '../../db/query.js';

/**
 * Queues one message per document, in the transaction that stores the documents. The messages of
 * one invoice are uploaded in the order of these calls.
 */
export function enqueueUploads(db, storeId, uploads) {
  return executeStatement(
    db,
    `INSERT INTO uploads (store_id, message_type, document_id, invoice_id, document_at)
     SELECT $1, * FROM unnest($2::text[], $3::uuid[], $4::uuid[], $5::timestamptz[])
     ON CONFLICT (document_id, message_type) DO NOTHING`,
    [
      storeId,
      uploads.map((upload) => upload.messageType),
      uploads.map((upload) => upload.documentId),
      uploads.map((upload) => upload.invoiceId),
      uploads.map((upload) => upload.documentAt),
    ],
  );
}

/**
 * Returns the SQL expression for the `uploadState` of the document in `documentIdColumn`: that of
 * its `messageType` message or, without one, the least advanced state among its issue and its void.
 */
export function selectUploadState(documentIdColumn, messageType) {
  const typeCondition = messageType ? `AND uploads.message_type = '${messageType}'` : '';
  return `(SELECT min(uploads.state) FROM uploads
           WHERE uploads.document_id = ${documentIdColumn} ${typeCondition})`;
}

/** Counts the store's unsent messages, and its uploaded ones dated `uploadedSince` or later. */
export function summarizeUploads(db, storeId, uploadedSince) {
  return queryRow(
    db,
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pending_count,
            count(*) FILTER (WHERE state = 'failed') AS failed_count,
            (SELECT count(*) FROM uploads
             WHERE store_id = $1 AND state = 'uploaded' AND document_at >= $2) AS uploaded_count,
            min(document_at) AS oldest_unsent_at,
            min(next_attempt_at) FILTER (WHERE isfinite(next_attempt_at)) AS next_attempt_at
     FROM uploads WHERE store_id = $1 AND state <> 'uploaded'`,
    [storeId, uploadedSince],
  );
}

export function listFailedUploads(db, storeId, { afterId, limit }) {
  return queryRows(
    db,
    `SELECT uploads.id, uploads.state, uploads.message_type, uploads.invoice_id,
            uploads.document_at, uploads.error_code, uploads.error_message,
            coalesce(invoices.number, number_ranges.prefix) AS number,
            coalesce(invoices.period, number_ranges.period) AS period,
            coalesce(allowances.amount, invoices.total) AS amount,
            invoices.buyer_tax_id, invoices.carrier, invoices.donation_code
     FROM uploads
     LEFT JOIN invoices ON invoices.id = uploads.invoice_id
     LEFT JOIN allowances ON allowances.id = uploads.document_id
     LEFT JOIN unused_number_reports reports ON reports.id = uploads.document_id
     LEFT JOIN number_ranges ON number_ranges.id = reports.range_id
     WHERE uploads.store_id = $1 AND uploads.state = 'failed' AND uploads.id > $2
     ORDER BY uploads.id
     LIMIT $3`,
    [storeId, afterId, limit],
  );
}

/** Makes the store's failed and delayed uploads due. An open attempt is never repeated. */
export function scheduleRetries(db, storeId) {
  return executeStatement(
    db,
    `UPDATE uploads SET state = 'pending', next_attempt_at = DEFAULT
     WHERE id IN (
       SELECT id FROM uploads
       WHERE store_id = $1 AND state <> 'uploaded' AND file_name IS NULL AND failure_count > 0
       FOR UPDATE SKIP LOCKED
     )`,
    [storeId],
  );
}

/** Locks the invoice and its F0401, and returns that upload with the buyer fields, or null. */
export function lockInvoiceUpload(db, storeId, invoiceId) {
  return queryRow(
    db,
    `SELECT uploads.state, uploads.message_type, uploads.error_code,
            invoices.buyer_tax_id, invoices.carrier, invoices.donation_code
     FROM invoices
     JOIN uploads ON uploads.document_id = invoices.id AND uploads.message_type = 'F0401'
     WHERE invoices.store_id = $1 AND invoices.id = $2
     FOR NO KEY UPDATE`,
    [storeId, invoiceId],
  );
}

export function saveBuyerCorrection(db, invoiceId, { carrier, donationCode }) {
  return executeStatement(
    db,
    `UPDATE invoices SET carrier = $2, donation_code = $3 WHERE id = $1`,
    [invoiceId, carrier, donationCode],
  );
}

/** Makes the message of a changed document due. Attempts with the old content no longer count. */
export function resetUpload(db, messageType, documentId) {
  return executeStatement(
    db,
    `UPDATE uploads
     SET state = 'pending', next_attempt_at = DEFAULT, failure_count = 0,
         has_unknown_outcome = false, error_code = NULL, error_message = NULL
     WHERE message_type = $1 AND document_id = $2`,
    [messageType, documentId],
  );
}
