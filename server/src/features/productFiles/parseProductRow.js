import {
  categoryInputSchema,
  createWholeNumberSchema,
  productFieldSchemas,
} from '@palmtill/domain';
import { z } from 'zod';
import {
  isTotalLabel,
  parseBooleanCell,
  parseCodeCell,
  parseField,
  parseIntegerCell,
  parseTextCell,
} from '../../tables/cells.js';

const MAX_QUOTED_CELL_LENGTH = 60;
const MAX_STOCK_MAGNITUDE = 999_999_999;

const stockSchema = createWholeNumberSchema({
  min: -MAX_STOCK_MAGNITUDE,
  max: MAX_STOCK_MAGNITUDE,
});

const FIELD_RULES = Object.entries({
  name: [parseTextCell, productFieldSchemas.name],
  categoryName: [parseTextCell, categoryInputSchema.shape.name],
  price: [parseIntegerCell, productFieldSchemas.price],
  cost: [parseIntegerCell, productFieldSchemas.cost],
  stock: [parseIntegerCell, stockSchema],
  barcode: [parseCodeCell, productFieldSchemas.barcode],
  sku: [parseCodeCell, productFieldSchemas.sku],
  trackStock: [parseBooleanCell, productFieldSchemas.trackStock],
  taxExempt: [parseBooleanCell, productFieldSchemas.taxExempt],
  chainProductId: [parseCodeCell, z.guid('IMPORT_ID_INVALID').toLowerCase()],
});

function truncateCell(text) {
  return text.slice(0, MAX_QUOTED_CELL_LENGTH).toWellFormed();
}

function isTotalRow({ name, categoryName }) {
  return isTotalLabel(name) && !categoryName;
}

function parseCells(cells) {
  const values = {};
  for (const [field, rule] of FIELD_RULES) {
    const { value, errorCode } = parseField(cells[field], rule);
    if (errorCode) return { error: { code: errorCode, field, text: truncateCell(cells[field]) } };
    if (value !== null) values[field] = value;
  }
  if (!values.name) return { error: { code: 'PRODUCT_NAME_REQUIRED', field: 'name' } };
  return isTotalRow(values) ? { error: { code: 'IMPORT_ROW_IS_TOTAL' } } : { values };
}

/**
 * Parses a row of `readTable` to `{ rowNumber, name }` with either `error` or `values`.
 * `values` leaves out the fields whose cells are blank.
 */
export function parseProductRow({ rowNumber, cells, errorCode }) {
  const result = errorCode ? { error: { code: errorCode } } : parseCells(cells);
  return { rowNumber, name: result.values?.name ?? truncateCell(cells.name), ...result };
}
