import { executeStatement } from '../../db/query.js';

/** Inserts the void record and sets the invoice's status. */
export function insertInvoiceVoid(db, actor, { invoiceId, id, reason, at, shiftId }) {
  return executeStatement(
    db,
    `WITH inserted AS (
       INSERT INTO void_records (invoice_id, id, store_id, reason, at, user_id, shift_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
     )
     UPDATE invoices SET status = 'voided' WHERE id = $1`,
    [invoiceId, id, actor.storeId, reason, at, actor.userId, shiftId],
  );
}
