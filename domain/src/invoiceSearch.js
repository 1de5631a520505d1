import { MAX_AMOUNT } from './limits.js';
import { normalizeTypedCode, parseWholeNumber } from './typedText.js';

const NUMBER_SUFFIX_PATTERN = /^(?:[A-Z]{2}\d{8}|\d{1,8})$/;

/**
 * Returns each reading of a search text: `numberSuffix` (an invoice number or its last digits),
 * `total`, and `code` (a buyer tax ID, carrier or order number). An impossible reading is null.
 */
export function parseSearchText(text) {
  const code = normalizeTypedCode(text);
  const unhyphenatedCode = code.replace(/^([A-Z]{2})[- ]/, '$1');
  const amount = code.startsWith('0') ? null : parseWholeNumber(code);
  return {
    numberSuffix: NUMBER_SUFFIX_PATTERN.test(unhyphenatedCode) ? unhyphenatedCode : null,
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
