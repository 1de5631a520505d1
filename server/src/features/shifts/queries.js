import { MAX_CLOCK_SKEW_MS } from '@palmtill/domain';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// $1 is the store ID. $2 is the only user whose shifts are visible, or null for all users.
const SELECT_SHIFTS = `
  SELECT shifts.id, user_id, users.name AS user_name, devices.name AS device_name,
    opened_at, opening_float, closed_at, counted_cash
  FROM shifts
  JOIN users ON users.id = user_id
  JOIN devices ON devices.id = device_id
  WHERE store_id = $1 AND ($2::uuid IS NULL OR user_id = $2)`;

function getScopeValues({ storeId, userId, role }) {
  return [storeId, role === 'owner' ? null : userId];
}

/** Returns the ID of the actor's open shift on the actor's device, or null. */
export async function findOpenShiftId(db, { storeId, userId, deviceId }) {
  const shift = await queryRow(
    db,
    `SELECT id FROM shifts
     WHERE store_id = $1 AND user_id = $2 AND device_id = $3 AND closed_at IS NULL`,
    [storeId, userId, deviceId],
  );
  return shift?.id ?? null;
}

/** Lists the store's open shifts, newest first. */
export function listOpenShifts(db, storeId) {
  return queryRows(
    db,
    `SELECT id, user_id, device_id FROM shifts
     WHERE store_id = $1 AND closed_at IS NULL
     ORDER BY opened_at DESC`,
    [storeId],
  );
}

export function listShiftRows(db, actor, { cursor, limit }) {
  return queryRows(
    db,
    `${SELECT_SHIFTS}
       AND ($3::uuid IS NULL OR (opened_at, shifts.id) <
         (SELECT opened_at, id FROM shifts WHERE store_id = $1 AND id = $3))
     ORDER BY opened_at DESC, shifts.id DESC
     LIMIT $4`,
    [...getScopeValues(actor), cursor, limit],
  );
}

export function findShiftRow(db, actor, shiftId) {
  return queryRow(db, `${SELECT_SHIFTS} AND shifts.id = $3`, [...getScopeValues(actor), shiftId]);
}

export function lockShiftRow(db, { storeId }, shiftId) {
  return executeStatement(
    db,
    'SELECT FROM shifts WHERE store_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [storeId, shiftId],
  );
}

/** Inserts nothing if `id` exists, or if the actor already has an open shift on the device. */
export function insertShift(db, { storeId, userId, deviceId }, { id, openingFloat, openedAt }) {
  return executeStatement(
    db,
    `INSERT INTO shifts (id, store_id, user_id, device_id, opened_at, opening_float)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING`,
    [id, storeId, userId, deviceId, openedAt, openingFloat],
  );
}

export function markShiftClosed(db, shiftId, { countedCash, closedAt }) {
  return executeStatement(db, 'UPDATE shifts SET counted_cash = $2, closed_at = $3 WHERE id = $1', [
    shiftId,
    countedCash,
    closedAt,
  ]);
}

/** Returns the number of inserted rows, which is 0 if `id` exists. */
export function insertCashMove(db, shiftId, { id, direction, amount, reason, userId, at }) {
  return executeStatement(
    db,
    `INSERT INTO cash_moves (id, shift_id, direction, amount, reason, user_id, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING`,
    [id, shiftId, direction, amount, reason, userId, at],
  );
}

export function listCashMoves(db, shiftIds) {
  return queryRows(
    db,
    `SELECT shift_id, id, direction, amount, reason, at
     FROM cash_moves WHERE shift_id = ANY($1)
     ORDER BY at, id`,
    [shiftIds],
  );
}

/**
 * Sums each closed shift's documents by payment method. A refund uses the method of its invoice.
 * Sales issued after the close are left out: an offline phone keeps naming a shift that the owner
 * closed from another phone.
 */
export function listPaymentTotals(db, storeId, shiftIds) {
  return queryRows(
    db,
    `WITH entries (shift_id, store_id, payment_method, kind, amount) AS (
       SELECT shift_id, invoices.store_id, payment_method, 'sale', total
       FROM invoices JOIN shifts ON shifts.id = shift_id
       WHERE issued_at <= closed_at + $3 * interval '1 millisecond'
       UNION ALL
       SELECT void_records.shift_id, invoices.store_id, payment_method, 'void', total
       FROM void_records JOIN invoices ON invoices.id = invoice_id
       UNION ALL
       SELECT allowances.shift_id, invoices.store_id, payment_method, 'allowance', amount
       FROM allowances JOIN invoices ON invoices.id = invoice_id
       UNION ALL
       SELECT allowance_voids.shift_id, invoices.store_id, payment_method, 'allowance', -amount
       FROM allowance_voids
       JOIN allowances ON allowances.id = allowance_id
       JOIN invoices ON invoices.id = allowances.invoice_id
     )
     SELECT shift_id, payment_method,
       count(*) FILTER (WHERE kind = 'sale') AS invoice_count,
       coalesce(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS sales_total,
       coalesce(sum(amount) FILTER (WHERE kind = 'void'), 0) AS void_total,
       coalesce(sum(amount) FILTER (WHERE kind = 'allowance'), 0) AS allowance_total
     FROM entries
     WHERE store_id = $1 AND shift_id = ANY($2)
     GROUP BY shift_id, payment_method`,
    [storeId, shiftIds, MAX_CLOCK_SKEW_MS],
    { prepare: false },
  );
}
