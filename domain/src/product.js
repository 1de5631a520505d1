import { z } from 'zod';
import { collapseWhitespace } from './productText.js';

export const MAX_CATEGORY_COUNT = 500;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_PRODUCT_COUNT = 20_000;
export const MAX_PRODUCT_NAME_LENGTH = 60;
export const MAX_PRODUCT_CODE_LENGTH = 64;
export const MAX_PRODUCT_PRICE = 9_999_999;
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

const amountSchema = z
  .number({ error: ({ input }) => (input === null ? 'PRICE_REQUIRED' : 'PRICE_OUT_OF_RANGE') })
  .min(0, 'PRICE_OUT_OF_RANGE')
  .max(MAX_PRODUCT_PRICE, 'PRICE_OUT_OF_RANGE')
  .int('PRICE_FRACTIONAL');

export const categoryInputSchema = z.object({
  name: createNameSchema(MAX_CATEGORY_NAME_LENGTH, 'CATEGORY_NAME'),
});

/** The rule of each field that an owner can edit. */
export const productFieldSchemas = {
  name: createNameSchema(MAX_PRODUCT_NAME_LENGTH, 'PRODUCT_NAME'),
  categoryId: z.guid('PRODUCT_CATEGORY_REQUIRED'),
  price: amountSchema,
  cost: amountSchema.nullable(),
  barcode: codeSchema,
  sku: codeSchema,
  trackStock: z.boolean(),
  taxExempt: z.boolean(),
  photoId: z.guid().nullable(),
};

export const productChangesSchema = z.object(productFieldSchemas).partial();

export const productInputSchema = z.object({
  ...productFieldSchemas,
  stock: z.int('OPENING_STOCK_INVALID').min(0).max(MAX_OPENING_STOCK),
});

/** The values of a new product's optional fields. */
export const PRODUCT_DEFAULTS = {
  cost: null,
  barcode: null,
  sku: null,
  stock: 0,
  trackStock: true,
  taxExempt: false,
  photoId: null,
};
