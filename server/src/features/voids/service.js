import { getVoidErrorCode, requiresProofReturn, voidReasonSchema } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { addVoidToRollups } from '../invoices/rollupQueries.js';
import { loadInvoice, lockInvoice } from '../invoices/service.js';
import { findRefundShiftId } from '../shifts/refundShift.js';
import { applyStockMoves } from '../stock/ledger.js';
import { findStore } from '../stores/queries.js';
import { enqueueUploads } from '../uploads/queries.js';
import { insertInvoiceVoid } from './queries.js';

async function assertVoidAllowed(db, actor, { invoice, isProofReturned, now }) {
  const { cashierCanVoid } = await findStore(db, actor.storeId);
  const errorCode = getVoidErrorCode(invoice, { role: actor.role, cashierCanVoid, now });
  if (errorCode) throw new ApiError(errorCode);
  if (requiresProofReturn(invoice) && !isProofReturned) throw new ApiError('PROOF_NOT_RETURNED');
}

function toStockMoves(actor, invoice) {
  const move = { reason: 'void', userId: actor.userId, invoiceId: invoice.id };
  return invoice.lines.map(({ productId, qty }) => ({ ...move, productId, delta: qty }));
}

/** Voids an invoice, restores its stock and returns it. Repeating `input.id` changes nothing. */
export function voidInvoice({ pool, clock }, actor, input) {
  const { storeId } = actor;
  const { id, invoiceId, isProofReturned } = input;
  const reason = parseInput(voidReasonSchema, input.reason);

  return withTransaction(pool, async (db) => {
    const invoice = await lockInvoice(db, storeId, invoiceId);
    if (invoice.voidRecord?.id === id) return invoice;

    const now = clock.now();
    await assertVoidAllowed(db, actor, { invoice, isProofReturned, now });
    const shiftId = await findRefundShiftId(db, actor, invoice);
    await insertInvoiceVoid(db, actor, { invoiceId, id, reason, at: now, shiftId });
    await enqueueUploads(db, storeId, [
      { messageType: 'F0501', documentId: invoiceId, invoiceId, documentAt: now },
    ]);
    await applyStockMoves(db, { storeId, now }, toStockMoves(actor, invoice));
    await addVoidToRollups(db, invoiceId);
    return loadInvoice(db, storeId, invoiceId);
  });
}
