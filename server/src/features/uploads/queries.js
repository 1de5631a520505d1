import { executeStatement, queryRow } from '../../db/query.js';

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
 * Returns the SQL expression for the `uploadState` of the document in `documentIdColumn`: the least
 * advanced state among its issue and its void.
 */
export function selectUploadState(documentIdColumn) {
  return `(SELECT min(uploads.state) FROM uploads WHERE uploads.document_id = ${documentIdColumn})`;
}

/** Counts the store's unsent messages, and its uploaded ones dated `uploadedSince` or later. */
export function summarizeUploads(db, storeId, uploadedSince) {
  return queryRow(
    db,
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pending_count,
            count(*) FILTER (WHERE state = 'failed' AND settled_at IS NULL) AS failed_count,
            count(settled_at) AS settled_count,
            (SELECT count(*) FROM uploads
             WHERE store_id = $1 AND state = 'uploaded' AND document_at >= $2) AS uploaded_count,
            min(document_at) FILTER (WHERE settled_at IS NULL) AS oldest_unsent_at,
            min(next_attempt_at) FILTER (WHERE isfinite(next_attempt_at)) AS next_attempt_at
     FROM uploads WHERE store_id = $1 AND state <> 'uploaded'`,
    [storeId, uploadedSince],
  );
}
