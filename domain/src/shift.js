import { z } from 'zod';
import { PAYMENT_METHODS } from './invoice.js';
import { MAX_AMOUNT } from './limits.js';
import { sumBy } from './money.js';
import { createTextSchema, createWholeNumberSchema } from './typedText.js';

export const MAX_CASH_MOVE_REASON_LENGTH = 40;

const cashAmountSchema = createWholeNumberSchema({ max: MAX_AMOUNT });

export const shiftOpeningSchema = z.object({ openingFloat: cashAmountSchema });

export const shiftClosingSchema = z.object({ countedCash: cashAmountSchema });

export const cashMoveSchema = z.object({
  direction: z.enum(['in', 'out']),
  amount: createWholeNumberSchema({ min: 1, max: MAX_AMOUNT }),
  reason: createTextSchema({ maxLength: MAX_CASH_MOVE_REASON_LENGTH }),
});

const EMPTY_TOTALS = { invoiceCount: 0, salesTotal: 0, voidTotal: 0, allowanceTotal: 0 };

function summarizePayment(paymentMethod, paymentTotals) {
  const { invoiceCount, salesTotal, voidTotal, allowanceTotal } =
    paymentTotals.find((totals) => totals.paymentMethod === paymentMethod) ?? EMPTY_TOTALS;
  const netTotal = salesTotal - voidTotal - allowanceTotal;
  return { paymentMethod, invoiceCount, salesTotal, voidTotal, allowanceTotal, netTotal };
}

/**
 * Reconciles a closed shift. `paymentTotals` has its `{ invoiceCount, salesTotal, voidTotal,
 * allowanceTotal }` for each `paymentMethod` in use. A negative `difference` is a shortage.
 */
export function buildShiftReport({ openingFloat, countedCash, cashMoves }, paymentTotals) {
  const sumCashMoves = (direction) =>
    sumBy(cashMoves, (move) => (move.direction === direction ? move.amount : 0));
  const cashIn = sumCashMoves('in');
  const cashOut = sumCashMoves('out');
  const expectedCash =
    openingFloat + summarizePayment('cash', paymentTotals).netTotal + cashIn - cashOut;
  return {
    payments: PAYMENT_METHODS.map((method) => summarizePayment(method, paymentTotals)),
    cashIn,
    cashOut,
    expectedCash,
    difference: countedCash - expectedCash,
  };
}
