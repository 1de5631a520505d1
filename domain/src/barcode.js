const GTIN_LENGTH = 14;

// UPC-A, EAN-13 and GTIN-14. 11 digits are a UPC-A whose leading zero a spreadsheet dropped.
const GTIN_PATTERN = /^\d{11,14}$/;

/**
 * Returns the key that two spellings of one barcode share. iOS reports a UPC-A code as 13 digits
 * and Android as 12, so trade item numbers are padded to one length. Check digits are not verified.
 */
export function normalizeBarcode(text) {
  const code = text.normalize('NFKC').trim().toUpperCase();
  const digits = code.replace(/[\s-]/g, '');
  return GTIN_PATTERN.test(digits) ? digits.padStart(GTIN_LENGTH, '0') : code;
}
