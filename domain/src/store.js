import { z } from 'zod';
import { taxIdSchema } from './buyer.js';
import {
  createOptionalSchema,
  createTextSchema,
  createWholeNumberSchema,
  normalizeTypedCode,
} from './typedText.js';

/** Per owner. Stores in which the user is a cashier do not count. */
export const MAX_STORE_COUNT = 10;
export const MAX_STORE_NAME_LENGTH = 60;
export const MAX_LOW_STOCK_THRESHOLD = 9999;

export const TAX_TYPES = ['taxable', 'zero'];
export const PRINTER_TYPES = ['none', 'bluetooth'];
export const CUSTOMS_CLEARANCE_MARKS = ['1', '2'];
export const ZERO_TAX_RATE_REASONS = ['71', '72', '73', '74', '75', '76', '77', '78', '79'];

const qrKeySchema = z
  .string('QR_KEY_INVALID')
  .overwrite((text) => normalizeTypedCode(text).replace(/\s/g, ''))
  .regex(/^[0-9A-F]{32}$/, 'QR_KEY_INVALID');

/** The rules of each editable field. The seller's text lengths are those of the MIG schemas. */
export const storeFieldSchemas = {
  name: createTextSchema({ maxLength: MAX_STORE_NAME_LENGTH }),
  taxId: taxIdSchema,
  taxType: z.enum(TAX_TYPES, 'VALUE_REQUIRED'),
  printerType: z.enum(PRINTER_TYPES, 'VALUE_REQUIRED'),
  printerAddress: createTextSchema({ maxLength: 100, optional: true }),
  lowStockThreshold: createWholeNumberSchema({ max: MAX_LOW_STOCK_THRESHOLD }),
  cashierCanVoid: z.boolean(),
  registeredName: createTextSchema({ maxLength: 60, optional: true }),
  address: createTextSchema({ maxLength: 100, optional: true }),
  personInCharge: createTextSchema({ maxLength: 30, optional: true }),
  telephone: createTextSchema({ maxLength: 26, optional: true }),
  customsClearanceMark: createOptionalSchema(z.enum(CUSTOMS_CLEARANCE_MARKS, 'VALUE_REQUIRED')),
  zeroTaxRateReason: createOptionalSchema(z.enum(ZERO_TAX_RATE_REASONS, 'VALUE_REQUIRED')),
  qrKey: createOptionalSchema(qrKeySchema),
  collectsShipping: z.boolean().nullable(),
};

export const storeSchema = z.object(storeFieldSchemas);

export const storeSetupSchema = storeSchema.pick({
  name: true,
  taxId: true,
  taxType: true,
  printerType: true,
});

/** Returns the names of the fields that the government requires of a seller and `store` lacks. */
export function listMissingSellerFields(store) {
  const zeroRateFields =
    store.taxType === 'zero' ? ['customsClearanceMark', 'zeroTaxRateReason'] : [];
  return ['registeredName', 'address', ...zeroRateFields].filter((field) => !store[field]);
}

export const storeDetailsSchema = storeSchema.pick({
  name: true,
  taxId: true,
  taxType: true,
  registeredName: true,
  address: true,
  personInCharge: true,
  telephone: true,
  customsClearanceMark: true,
  zeroTaxRateReason: true,
});

/** `storeDetailsSchema` for a store that has a number range, and so can issue invoices. */
export const sellerDetailsSchema = storeDetailsSchema.superRefine((details, context) => {
  for (const field of listMissingSellerFields(details)) {
    context.addIssue({ code: 'custom', path: [field], message: 'VALUE_REQUIRED' });
  }
});
