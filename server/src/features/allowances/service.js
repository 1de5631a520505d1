import { isDeepStrictEqual } from 'node:util';
import { buildAllowance, getAllowanceErrorCode, voidReasonSchema } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { addAllowanceToRollups, removeAllowanceFromRollups } from '../invoices/rollupQueries.js';
import { loadInvoice, lockInvoice } from '../invoices/service.js';
import { findRefundShiftId } from '../shifts/refundShift.js';
import { applyStockMoves } from '../stock/ledger.js';
import { enqueueUploads } from '../uploads/queries.js';
import { findAllowanceInvoiceId, insertAllowance, insertAllowanceVoid } from './queries.js';

function toRequestedLine({ lineId, qty, amount }) {
  return { lineId, qty, amount };
}

function assertSameLines(allowance, lines) {
  if (!isDeepStrictEqual(allowance.lines.map(toRequestedLine), lines.map(toRequestedLine))) {
    throw new ApiError('ID_CONFLICT');
  }
}

function toStockMoves(actor, { invoiceId, lines }, sign) {
  const move = { reason: 'allowance', userId: actor.userId, invoiceId };
  return lines.map(({ productId, qty }) => ({ ...move, productId, delta: sign * qty }));
}

async function storeAllowance(db, actor, allowance) {
  const { storeId } = actor;
  const { id, invoiceId, at } = allowance;
  const isInserted = await insertAllowance(db, actor, allowance);
  if (!isInserted) throw new ApiError('ID_CONFLICT');
  await enqueueUploads(db, storeId, [
    { messageType: 'G0401', documentId: id, invoiceId, documentAt: at },
  ]);
  await applyStockMoves(db, { storeId, now: at }, toStockMoves(actor, allowance, 1));
  await addAllowanceToRollups(db, id);
}

/**
 * Refunds `lines` of an invoice and restores their stock. Returns `{ invoice, isNew }`. Repeating
 * the same `id` and `lines` changes nothing.
 */
export function createAllowance({ pool, clock }, actor, { id, invoiceId, lines }) {
  return withTransaction(pool, async (db) => {
    const invoice = await lockInvoice(db, actor.storeId, invoiceId);
    const storedAllowance = invoice.allowances.find((allowance) => allowance.id === id);
    if (storedAllowance) {
      assertSameLines(storedAllowance, lines);
      return { invoice, isNew: false };
    }

    const errorCode = getAllowanceErrorCode(invoice, lines);
    if (errorCode) throw new ApiError(errorCode);
    const shiftId = await findRefundShiftId(db, actor, invoice);
    const allowance = {
      ...buildAllowance(invoice, lines),
      id,
      invoiceId,
      shiftId,
      at: clock.now(),
    };
    await storeAllowance(db, actor, allowance);
    return { invoice: await loadInvoice(db, actor.storeId, invoiceId), isNew: true };
  });
}

/**
 * Voids an allowance, reverses its stock moves and returns its invoice. Repeating `input.id`
 * changes nothing.
 */
export function voidAllowance({ pool, clock }, actor, input) {
  const { storeId } = actor;
  const { id, allowanceId } = input;
  const reason = parseInput(voidReasonSchema, input.reason);

  return withTransaction(pool, async (db) => {
    const invoiceId = await findAllowanceInvoiceId(db, storeId, allowanceId);
    if (!invoiceId) throw new ApiError('ALLOWANCE_NOT_FOUND');
    const invoice = await lockInvoice(db, storeId, invoiceId);
    const allowance = invoice.allowances.find((candidate) => candidate.id === allowanceId);
    if (allowance.voidRecord?.id === id) return invoice;
    if (allowance.status === 'voided') throw new ApiError('ALLOWANCE_VOIDED');

    const now = clock.now();
    const shiftId = await findRefundShiftId(db, actor, invoice);
    await insertAllowanceVoid(db, actor, { allowanceId, id, reason, at: now, shiftId });
    await enqueueUploads(db, storeId, [
      { messageType: 'G0501', documentId: allowanceId, invoiceId, documentAt: now },
    ]);
    await applyStockMoves(db, { storeId, now }, toStockMoves(actor, allowance, -1));
    await removeAllowanceFromRollups(db, allowanceId);
    return loadInvoice(db, storeId, invoiceId);
  });
}
