import { z } from 'zod';
import { MAX_AMOUNT, MAX_LINE_QTY } from './limits.js';
import { createOptionalSchema, createWholeNumberSchema, normalizeTypedText } from './typedText.js';

const BANKNOTE_VALUES = [100, 500, 1000];
const PERCENT_PATTERN = /^\d+(\.\d{0,2})?$/;

export const lineQtySchema = createWholeNumberSchema({ min: 1, max: MAX_LINE_QTY });

export const optionalAmountSchema = createWholeNumberSchema({ max: MAX_AMOUNT, optional: true });

export const discountPercentSchema = createOptionalSchema(
  z
    .string()
    .overwrite(normalizeTypedText)
    .refine((text) => PERCENT_PATTERN.test(text) && Number(text) <= 100, 'PERCENT_INVALID')
    .transform(Number),
);

/** Lists the amounts above `total` that a buyer is likely to pay in banknotes. */
export function listCashSuggestions(total) {
  const amounts = BANKNOTE_VALUES.map((value) => Math.ceil(total / value) * value);
  return [...new Set(amounts)].filter((amount) => amount > total && amount <= MAX_AMOUNT);
}

/** Returns the change for a sale, or null if no cash amount was entered. */
export function calculateChangeDue({ cashReceived, total }) {
  return cashReceived === null ? null : cashReceived - total;
}
