import { z } from 'zod';
import { MAX_UNIT_PRICE } from './limits.js';
import { MAX_CATEGORY_NAME_LENGTH } from './product.js';
import { createOptionalSchema, createTextSchema, createWholeNumberSchema } from './typedText.js';

export const MAX_STOCK_QTY = 999_999;

/** Per purchase or transfer. */
export const MAX_STOCK_DOCUMENT_LINE_COUNT = 500;
export const MAX_STOCK_COUNT_LINE_COUNT = 10_000;

const MAX_NOTE_LENGTH = 200;
const MAX_SUPPLIER_NAME_LENGTH = 60;
const MAX_PHONE_LENGTH = 30;

const noteSchema = createTextSchema({ maxLength: MAX_NOTE_LENGTH, optional: true });
const qtySchema = createWholeNumberSchema({ min: 1, max: MAX_STOCK_QTY });

function hasDistinctProducts(lines) {
  return new Set(lines.map((line) => line.productId)).size === lines.length;
}

function createLinesSchema(lineSchema, maxLineCount) {
  return z
    .array(lineSchema.extend({ productId: z.guid() }))
    .min(1)
    .max(maxLineCount)
    .refine(hasDistinctProducts, 'STOCK_PRODUCT_REPEATED');
}

export const stockAdjustmentSchema = z.object({
  delta: createWholeNumberSchema({ min: -MAX_STOCK_QTY, max: MAX_STOCK_QTY }).refine(
    (delta) => delta !== 0,
    'STOCK_CHANGE_ZERO',
  ),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});

export const supplierSchema = z.object({
  name: createTextSchema({ maxLength: MAX_SUPPLIER_NAME_LENGTH }),
  contactName: createTextSchema({ maxLength: MAX_SUPPLIER_NAME_LENGTH, optional: true }),
  phone: createTextSchema({ maxLength: MAX_PHONE_LENGTH, optional: true }),
  note: noteSchema,
});

export const stockDocumentNoteSchema = z.object({ note: noteSchema });

export const purchaseLineSchema = z.object({
  qty: qtySchema,
  unitCost: createWholeNumberSchema({ max: MAX_UNIT_PRICE }),
});

export const purchaseSchema = z.object({
  replacedPurchaseId: createOptionalSchema(z.guid()),
  receivedAt: createOptionalSchema(z.iso.datetime({ offset: true })),
  supplierId: createOptionalSchema(z.guid()),
  note: noteSchema,
  lines: createLinesSchema(purchaseLineSchema, MAX_STOCK_DOCUMENT_LINE_COUNT),
});

export const stockCountLineSchema = z.object({
  qty: createWholeNumberSchema({ max: MAX_STOCK_QTY }),
});

export const stockCountSchema = z.object({
  categoryName: createTextSchema({ maxLength: MAX_CATEGORY_NAME_LENGTH, optional: true }),
  sentAt: z.iso.datetime({ offset: true }),
  lines: createLinesSchema(
    stockCountLineSchema.extend({ countedAt: z.iso.datetime({ offset: true }) }),
    MAX_STOCK_COUNT_LINE_COUNT,
  ),
});

export const stockTransferLineSchema = z.object({ qty: qtySchema });

export const stockTransferSchema = z.object({
  destinationStoreId: z.guid(),
  note: noteSchema,
  lines: createLinesSchema(stockTransferLineSchema, MAX_STOCK_DOCUMENT_LINE_COUNT),
});

export const stockTransferReceiptSchema = purchaseSchema.pick({ receivedAt: true });

/** Builds the schema of the quantity that arrived, for a transfer line that sent `sentQty`. */
export function createReceivedLineSchema(sentQty) {
  return z.object({
    qty: stockCountLineSchema.shape.qty.refine(
      (qty) => qty <= sentQty,
      'TRANSFER_QTY_EXCEEDS_SENT',
    ),
  });
}
