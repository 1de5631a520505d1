import {
  MAX_AMOUNT,
  MAX_LINE_QTY,
  MAX_ORDER_NUMBER_LENGTH,
  MAX_UNIT_PRICE,
  collapseWhitespace,
  createTextSchema,
  createWholeNumberSchema,
  hasValidTaxIdChecksum,
  normalizeTypedCode,
} from '@palmtill/domain';
import { parseCodeCell, parseField, parseIntegerCell, parseTextCell } from '../../tables/cells.js';

const MAX_TEXT_LENGTH = 300;

const textSchema = createTextSchema({ maxLength: MAX_TEXT_LENGTH });
// The owner can correct buyer fields in the app, so `classifyNewOrder` validates them.
const buyerCodeSchema = textSchema.transform(normalizeTypedCode);

const TEXT_RULE = [(text) => parseTextCell(collapseWhitespace(text)), textSchema];
const CODE_RULE = [parseCodeCell, textSchema];
const PRICE_RULE = [parseIntegerCell, createWholeNumberSchema({ max: MAX_UNIT_PRICE })];
const AMOUNT_RULE = [parseIntegerCell, createWholeNumberSchema({ max: MAX_AMOUNT })];

const FIELD_RULES = {
  orderNumber: [parseCodeCell, createTextSchema({ maxLength: MAX_ORDER_NUMBER_LENGTH })],
  status: TEXT_RULE,
  returnStatus: CODE_RULE,
  name: TEXT_RULE,
  optionName: TEXT_RULE,
  sku: CODE_RULE,
  parentSku: CODE_RULE,
  barcode: CODE_RULE,
  qty: [parseIntegerCell, createWholeNumberSchema({ min: 1, max: MAX_LINE_QTY })],
  returnedQty: [parseIntegerCell, createWholeNumberSchema({ max: MAX_LINE_QTY })],
  unitPrice: PRICE_RULE,
  promotionPrice: PRICE_RULE,
  shipping: AMOUNT_RULE,
  discount: AMOUNT_RULE,
  buyerTaxId: [parseCodeCell, buyerCodeSchema.transform(restoreLeadingZero)],
  carrier: [parseCodeCell, buyerCodeSchema],
  donationCode: [parseCodeCell, buyerCodeSchema],
};

/** A spreadsheet drops the zero of `04595252`. The checksum confirms that it was there. */
function restoreLeadingZero(taxId) {
  return hasValidTaxIdChecksum(`0${taxId}`) ? `0${taxId}` : taxId;
}

/** Returns the start of an invalid cell in a form that can be stored and shown. */
function quoteCell(text) {
  return collapseWhitespace(text).slice(0, MAX_ORDER_NUMBER_LENGTH).toWellFormed();
}

function findItemFault({ name, sku, barcode, qty, returnedQty, unitPrice, promotionPrice }) {
  if (!name && !sku && !barcode) return { code: 'VALUE_REQUIRED', field: 'name' };
  if (!qty) return { code: 'VALUE_REQUIRED', field: 'qty' };
  if ((promotionPrice ?? unitPrice) === undefined) {
    return { code: 'VALUE_REQUIRED', field: 'unitPrice' };
  }
  return returnedQty > qty ? { code: 'NUMBER_TOO_LARGE', field: 'returnedQty' } : null;
}

/**
 * Parses a row of `extractTable` to `{ rowNumber, values, fault }`. `values` omits blank and invalid
 * cells, except that an invalid order number is kept to group the rows of its faulty order.
 * A formula error identifies no order, so it is omitted too.
 */
export function parseOrderRow({ rowNumber, cells }) {
  const values = {};
  let fault = null;
  for (const [field, text] of Object.entries(cells)) {
    if (!text) continue;
    const { value, errorCode } = parseField(text, FIELD_RULES[field]);
    if (errorCode) {
      fault ??= { code: errorCode, field, text: quoteCell(text) };
      if (field === 'orderNumber' && errorCode !== 'CELL_FORMULA_ERROR') {
        values.orderNumber = quoteCell(text);
      }
    } else if (value !== null) {
      values[field] = value;
    }
  }
  fault ??= findItemFault(values);
  return { rowNumber, values, fault: fault && { ...fault, rowNumber } };
}
