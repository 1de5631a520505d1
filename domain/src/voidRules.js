import { getAllowanceTotal } from './allowance.js';
import { hasProof } from './buyer.js';
import { MAX_VOID_REASON_LENGTH } from './limits.js';
import { getVoidDeadline } from './period.js';
import { getTaipeiDay } from './taipeiTime.js';
import { createTextSchema } from './typedText.js';

export const voidReasonSchema = createTextSchema({ maxLength: MAX_VOID_REASON_LENGTH });

/** Returns the code of the rule that prevents `role` from voiding `invoice` at `now`, or null. */
export function getVoidErrorCode(invoice, { role, cashierCanVoid, now }) {
  if (invoice.status === 'voided') return 'INVOICE_VOIDED';
  if (role !== 'owner') {
    if (!cashierCanVoid) return 'CASHIER_VOID_DISABLED';
    if (getTaipeiDay(invoice.issuedAt) !== getTaipeiDay(now)) return 'CASHIER_VOID_TODAY_ONLY';
  }
  if (new Date(now) >= getVoidDeadline(invoice.issuedAt)) return 'VOID_DEADLINE_PASSED';
  if (getAllowanceTotal(invoice) > 0) return 'INVOICE_HAS_ALLOWANCE';
  return null;
}

/** Whether a void needs confirmation that the paper proof was taken back. */
export function requiresProofReturn(invoice) {
  return invoice.printCount > 0 && hasProof(invoice);
}
