import { executeStatement, queryRow, queryRows } from '../../db/query.js';

export function listFailedUploads(db, storeId, { isSettled, afterId, limit }) {
  return queryRows(
    db,
    `SELECT uploads.id, uploads.message_type, uploads.invoice_id, uploads.document_at,
            uploads.error_code, uploads.error_message, uploads.settled_at,
            coalesce(invoices.number, number_ranges.prefix) AS number,
            coalesce(invoices.period, number_ranges.period) AS period,
            coalesce(allowances.amount, invoices.total) AS amount,
            invoices.buyer_tax_id, invoices.carrier, invoices.donation_code
     FROM uploads
     LEFT JOIN invoices ON invoices.id = uploads.invoice_id
     LEFT JOIN allowances ON allowances.id = uploads.document_id
     LEFT JOIN unused_number_reports reports ON reports.id = uploads.document_id
     LEFT JOIN number_ranges ON number_ranges.id = reports.range_id
     WHERE uploads.store_id = $1 AND uploads.state = 'failed'
       AND (uploads.settled_at IS NOT NULL) = $2 AND uploads.id > $3
     ORDER BY uploads.id
     LIMIT $4`,
    [storeId, isSettled, afterId, limit],
  );
}

/** Makes the store's delayed uploads and unsettled failures due. It repeats no open attempt. */
export function scheduleRetries(db, storeId) {
  return executeStatement(
    db,
    `UPDATE uploads SET state = 'pending', next_attempt_at = DEFAULT
     WHERE id IN (
       SELECT id FROM uploads
       WHERE store_id = $1 AND state <> 'uploaded' AND failure_count > 0
         AND file_name IS NULL AND settled_at IS NULL
       FOR UPDATE SKIP LOCKED
     )`,
    [storeId],
  );
}

/** Locks and returns those of `uploadIds` that are failed uploads of the store. */
export function lockFailedUploads(db, storeId, uploadIds) {
  return queryRows(
    db,
    `SELECT id, error_code FROM uploads
     WHERE store_id = $1 AND id = ANY ($2::bigint[]) AND state = 'failed'
     ORDER BY id
     FOR UPDATE`,
    [storeId, uploadIds],
  );
}

/** Sets the settlement of `uploadIds`, or removes it with null values. A repeat changes nothing. */
export function saveSettlement(db, uploadIds, { settledAt, settledBy }) {
  return executeStatement(
    db,
    `UPDATE uploads SET settled_at = $2, settled_by = $3
     WHERE id = ANY ($1::bigint[]) AND (settled_at IS NULL OR $2::timestamptz IS NULL)`,
    [uploadIds, settledAt, settledBy],
  );
}

/** Locks the invoice and its F0401, and returns that upload with the buyer fields, or null. */
export function lockInvoiceUpload(db, storeId, invoiceId) {
  return queryRow(
    db,
    `SELECT uploads.state, uploads.message_type, uploads.error_code, uploads.settled_at,
            invoices.buyer_tax_id, invoices.carrier, invoices.donation_code
     FROM invoices
     JOIN uploads ON uploads.document_id = invoices.id AND uploads.message_type = 'F0401'
     WHERE invoices.store_id = $1 AND invoices.id = $2
     FOR NO KEY UPDATE`,
    [storeId, invoiceId],
  );
}

/** Changes the invoice and makes its F0401 due. Attempts with the old content no longer count. */
export function saveBuyerCorrection(db, invoiceId, { carrier, donationCode }) {
  return executeStatement(
    db,
    `WITH corrected_invoice AS (UPDATE invoices SET carrier = $2, donation_code = $3 WHERE id = $1)
     UPDATE uploads
     SET state = 'pending', next_attempt_at = DEFAULT, failure_count = 0,
         has_unknown_outcome = false, error_code = NULL, error_message = NULL
     WHERE document_id = $1 AND message_type = 'F0401'`,
    [invoiceId, carrier, donationCode],
  );
}
