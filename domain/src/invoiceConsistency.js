import { buyerSchema } from './buyer.js';
import { calculateUnitPrice, hasExactUnitPrice } from './invoice.js';
import { MAX_AMOUNT, MAX_LINE_COUNT, MAX_LINE_NAME_LENGTH, MAX_LINE_QTY } from './limits.js';
import { calculateTotals, getTotalsErrorCode } from './totals.js';

function isIntegerInRange(value, min, max) {
  return Number.isInteger(value) && value >= min && value <= max;
}

function hasFieldValues(invoice, fieldValues) {
  return Object.entries(fieldValues).every(([field, value]) => invoice[field] === value);
}

function isValidLine(line, index) {
  return (
    line.id === index + 1 &&
    line.name.trim() !== '' &&
    [...line.name].length <= MAX_LINE_NAME_LENGTH &&
    isIntegerInRange(line.qty, 1, MAX_LINE_QTY) &&
    isIntegerInRange(line.amount, 0, Number.MAX_SAFE_INTEGER) &&
    line.unitPrice === calculateUnitPrice(line) &&
    (line.productId === null || hasExactUnitPrice(line))
  );
}

function getLinesErrorCode({ lines }) {
  if (lines.length > MAX_LINE_COUNT) return 'TOO_MANY_LINES';
  return lines.every(isValidLine) ? null : 'INVOICE_LINE_INVALID';
}

/** Returns the discount of `invoice` as it was entered: `{ type, value }`. */
export function getEnteredDiscount({ discount, discountPercent }) {
  return discountPercent === null
    ? { type: 'amount', value: discount }
    : { type: 'percent', value: discountPercent };
}

function getAmountsErrorCode(invoice) {
  if (!isIntegerInRange(invoice.discount, 0, Infinity)) return 'INVOICE_TOTALS_MISMATCH';
  const { lines, taxType } = invoice;
  const totals = calculateTotals({ lines, discount: getEnteredDiscount(invoice), taxType });
  return hasFieldValues(invoice, totals) ? getTotalsErrorCode(totals) : 'INVOICE_TOTALS_MISMATCH';
}

function getBuyerErrorCode(invoice) {
  const { data: normalizedBuyer, error } = buyerSchema.safeParse(invoice);
  if (error) return error.issues[0].message;
  return hasFieldValues(invoice, normalizedBuyer) ? null : 'INVALID_INPUT';
}

function getCashErrorCode({ cashReceived, total }) {
  if (cashReceived === null) return null;
  if (cashReceived > MAX_AMOUNT) return 'NUMBER_TOO_LARGE';
  return cashReceived < total ? 'CASH_BELOW_TOTAL' : null;
}

function getZeroRateErrorCode({ taxType, customsClearanceMark, zeroTaxRateReason }) {
  const isZeroRated = taxType === 'zero';
  const fields = [customsClearanceMark, zeroTaxRateReason];
  return fields.every((field) => Boolean(field) === isZeroRated) ? null : 'ZERO_RATE_MISMATCH';
}

/**
 * Returns the code of the first rule that `invoice` breaks, or null. It reads only the invoice, so
 * a later change to the store or a product cannot make an issued invoice invalid.
 */
export function getInvoiceErrorCode(invoice) {
  return (
    getLinesErrorCode(invoice) ??
    getAmountsErrorCode(invoice) ??
    getBuyerErrorCode(invoice) ??
    getCashErrorCode(invoice) ??
    getZeroRateErrorCode(invoice)
  );
}
