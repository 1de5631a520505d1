import { toBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { cbc } from '@noble/ciphers/aes';
import { RIGHT_QR_PREFIX } from './invoiceCode.js';
import { formatRocYearMonth, getPeriod } from './period.js';
import { collapseWhitespace } from './productText.js';
import { formatRocDate } from './taipeiTime.js';

// The capacity of QR version 6 at error correction level L.
const QR_CAPACITY_BYTES = 134;
const VERIFICATION_IV_HEX = '0edf25c93a28d7b5ff5e45da42f8a1b8';
const CONSUMER_TAX_ID = '00000000';
const UNUSED_SELLER_FIELD = '**********';
const UTF8_ENCODING_FLAG = '1';
const UNIT_PRICE_DECIMAL_COUNT = 7;

/** Returns the text of the proof's Code 39 barcode. */
export function buildInvoiceBarcode({ issuedAt, number, randomCode }) {
  return formatRocYearMonth(getPeriod(issuedAt)) + number + randomCode;
}

/** Returns the texts of the proof's three codes as `{ barcode, leftQr, rightQr }`. */
export function buildProofCodes(invoice, { sellerTaxId, qrKey }) {
  const header = buildHeader(invoice, sellerTaxId, qrKey);
  const lineTexts = listLineTexts(invoice);
  const buildPreamble = (encodedLineCount) =>
    [header, UNUSED_SELLER_FIELD, encodedLineCount, lineTexts.length, UTF8_ENCODING_FLAG].join(':');

  const { leftLines, rightLines } = distributeLines(lineTexts, buildPreamble(lineTexts.length));
  const leftText = [buildPreamble(leftLines.length + rightLines.length), ...leftLines].join(':');
  return {
    barcode: buildInvoiceBarcode(invoice),
    leftQr: rightLines.length > 0 ? `${leftText}:` : leftText,
    rightQr: RIGHT_QR_PREFIX + rightLines.join(':'),
  };
}

function buildHeader(invoice, sellerTaxId, qrKey) {
  return [
    invoice.number,
    formatRocDate(invoice.issuedAt),
    invoice.randomCode,
    formatHexAmount(invoice.total - invoice.taxAmount),
    formatHexAmount(invoice.total),
    invoice.buyerTaxId || CONSUMER_TAX_ID,
    sellerTaxId,
    encryptVerificationField(invoice, qrKey),
  ].join('');
}

function formatHexAmount(amount) {
  return amount.toString(16).padStart(8, '0');
}

function encryptVerificationField({ number, randomCode }, qrKey) {
  const cipher = cbc(fromHex(qrKey), fromHex(VERIFICATION_IV_HEX));
  return toBase64(cipher.encrypt(utf8fromStringLoose(number + randomCode)));
}

/** As in the upload, a discount is a line with a negative price. */
function listLineTexts({ lines, discount }) {
  const discountLines = discount > 0 ? [{ name: '折扣', qty: 1, amount: -discount }] : [];
  return [...lines, ...discountLines].map(({ name, qty, amount }) => {
    const unitPrice = Number((amount / qty).toFixed(UNIT_PRICE_DECIMAL_COUNT));
    return [collapseWhitespace(name).replaceAll(':', '：'), qty, unitPrice].join(':');
  });
}

/** Fills the left code, then the right one, and omits a line that fits neither. */
function distributeLines(lineTexts, preamble) {
  const leftLines = [];
  const rightLines = [];
  for (const lineText of lineTexts) {
    if (rightLines.length === 0 && fitsQrCode(`${[preamble, ...leftLines, lineText].join(':')}:`)) {
      leftLines.push(lineText);
    } else if (fitsQrCode(RIGHT_QR_PREFIX + [...rightLines, lineText].join(':'))) {
      rightLines.push(lineText);
    }
  }
  return { leftLines, rightLines };
}

function fitsQrCode(text) {
  return utf8fromStringLoose(text).length <= QR_CAPACITY_BYTES;
}
