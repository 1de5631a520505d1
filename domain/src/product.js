import { z } from 'zod';
import { MAX_LINE_NAME_LENGTH, MAX_UNIT_PRICE } from './limits.js';
import { collapseWhitespace } from './productText.js';
import { createWholeNumberSchema } from './typedText.js';

export const MAX_CATEGORY_COUNT = 500;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_PRODUCT_COUNT = 30_000;
export const MAX_PRODUCT_NAME_LENGTH = MAX_LINE_NAME_LENGTH;
const MAX_PRODUCT_CODE_LENGTH = 64;
export const MAX_OPENING_STOCK = 999_999;
export const MAX_PHOTO_BYTES = 512 * 1024;

function createNameSchema(maxLength, errorPrefix) {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, `${errorPrefix}_REQUIRED`)
    .max(maxLength, `${errorPrefix}_TOO_LONG`);
}

const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(collapseWhitespace)
  .max(MAX_PRODUCT_CODE_LENGTH, 'PRODUCT_CODE_TOO_LONG')
  .transform((code) => code || null)
  .nullable();

export const categoryInputSchema = z.object({
  name: createNameSchema(MAX_CATEGORY_NAME_LENGTH, 'CATEGORY_NAME'),
});

/** The rule of each field that an owner can edit. */
export const productFieldSchemas = {
  name: createNameSchema(MAX_PRODUCT_NAME_LENGTH, 'PRODUCT_NAME'),
  categoryId: z.guid('PRODUCT_CATEGORY_REQUIRED'),
  price: createWholeNumberSchema({ max: MAX_UNIT_PRICE }),
  cost: createWholeNumberSchema({ max: MAX_UNIT_PRICE, optional: true }),
  barcode: codeSchema,
  sku: codeSchema,
  trackStock: z.boolean(),
  taxExempt: z.boolean(),
  photoId: z.guid().nullable(),
};

export const productFieldsSchema = z.object(productFieldSchemas);

export const productInputSchema = productFieldsSchema.extend({
  stock: createWholeNumberSchema({ max: MAX_OPENING_STOCK, optional: true }).transform(
    (stock) => stock ?? 0,
  ),
});

/** The values of a new product's optional fields. */
export const PRODUCT_DEFAULTS = {
  cost: null,
  barcode: null,
  sku: null,
  trackStock: true,
  taxExempt: false,
  photoId: null,
};

/** Returns the editable fields of `values` that differ from those of `product`. */
export function getProductChanges(product, values) {
  const changedFields = Object.keys(productFieldSchemas).filter(
    (field) => values[field] !== product[field],
  );
  return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}
