import { parseRocYearMonth } from './period.js';

export const RIGHT_QR_PREFIX = '**';

// ROC year and month, number, and the random code, which a business invoice may leave blank.
const BARCODE_PATTERN = /^(\d{5})([A-Z]{2}\d{8})(\d{4})?$/;

// Number, ROC year and month, day, random code, two amounts, buyer, seller and verification field.
const QR_HEADER_PATTERN =
  /^([A-Z]{2}\d{8})(\d{5})\d{2}(?:(\d{4})| {4})[\da-fA-F]{16}\d{8}(\d{8})[^:]{24}/;

/**
 * Reads a proof's barcode or left QR code as `{ number, period, randomCode }`, where a blank random
 * code is null. Returns null for any other text.
 */
export function parseInvoiceCode(text) {
  const fields = matchBarcode(text) ?? matchQrHeader(text);
  const period = fields && parseRocYearMonth(fields.yearMonth);
  return period && { number: fields.number, period, randomCode: fields.randomCode ?? null };
}

/** Returns the seller's tax ID from a left QR code. Other codes, the barcode too, give null. */
export function parseSellerTaxId(text) {
  return matchQrHeader(text)?.sellerTaxId ?? null;
}

/** Whether `text` is a proof's right QR code, which does not identify the invoice. */
export function isRightQrCode(text) {
  return text.trimStart().startsWith(RIGHT_QR_PREFIX);
}

function matchBarcode(text) {
  const match = BARCODE_PATTERN.exec(text.trim());
  return match && { yearMonth: match[1], number: match[2], randomCode: match[3] };
}

function matchQrHeader(text) {
  const match = QR_HEADER_PATTERN.exec(text.trimStart());
  return (
    match && { number: match[1], yearMonth: match[2], randomCode: match[3], sellerTaxId: match[4] }
  );
}
