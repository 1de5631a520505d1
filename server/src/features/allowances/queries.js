import { executeStatement, queryRow } from '../../db/query.js';

/** Returns false if another allowance has the same id. */
export async function insertAllowance(db, actor, allowance) {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO allowances (
       id, invoice_id, store_id, number, at, amount, tax_amount, lines, user_id, shift_id
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING`,
    [
      allowance.id,
      allowance.invoiceId,
      actor.storeId,
      allowance.number,
      allowance.at,
      allowance.amount,
      allowance.taxAmount,
      JSON.stringify(allowance.lines),
      actor.userId,
      allowance.shiftId,
    ],
  );
  return rowCount === 1;
}

/** Returns the id of the allowance's invoice, or null if the store has no such allowance. */
export async function findAllowanceInvoiceId(db, storeId, allowanceId) {
  const row = await queryRow(
    db,
    'SELECT invoice_id FROM allowances WHERE id = $2 AND store_id = $1',
    [storeId, allowanceId],
  );
  return row?.invoiceId ?? null;
}

/** Inserts the void record and sets the allowance's status. */
export function insertAllowanceVoid(db, actor, { allowanceId, id, reason, at, shiftId }) {
  return executeStatement(
    db,
    `WITH inserted AS (
       INSERT INTO allowance_voids (allowance_id, id, store_id, reason, at, user_id, shift_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
     )
     UPDATE allowances SET status = 'voided' WHERE id = $1`,
    [allowanceId, id, actor.storeId, reason, at, actor.userId, shiftId],
  );
}
