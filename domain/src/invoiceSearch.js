import { MAX_AMOUNT } from './limits.js';
import { normalizeTypedCode, parseWholeNumber } from './typedText.js';

const INVOICE_NUMBER_PATTERN = /^[A-Z]{2}[- ]?\d{8}$/;
const LAST_DIGITS_PATTERN = /^\d{1,8}$/;

/** Whether `code` is a whole invoice number, with or without the hyphen that paper has. */
export function isInvoiceNumber(code) {
  return INVOICE_NUMBER_PATTERN.test(code);
}

/**
 * Returns each reading of a search text: `numberSuffix` (an invoice number or its last digits),
 * `total`, and `code` (a buyer tax ID, carrier or order number). An impossible reading is null.
 */
export function parseSearchText(text) {
  const code = normalizeTypedCode(text);
  const isNumberSuffix = isInvoiceNumber(code) || LAST_DIGITS_PATTERN.test(code);
  const amount = code.startsWith('0') ? null : parseWholeNumber(code);
  return {
    numberSuffix: isNumberSuffix ? code.replace(/[- ]/, '') : null,
    total: amount >= 1 && amount <= MAX_AMOUNT ? amount : null,
    code,
  };
}

/** Whether `invoice` matches a result of `parseSearchText`. */
export function matchesInvoiceSearch(invoice, { numberSuffix, total, code }) {
  return (
    (numberSuffix !== null && invoice.number.endsWith(numberSuffix)) ||
    invoice.total === total ||
    [invoice.buyerTaxId, invoice.carrier, invoice.orderNumber?.toUpperCase()].includes(code)
  );
}
