import { z } from 'zod';
import { createWholeNumberSchema, normalizeTypedCode } from './typedText.js';

/** The size of a block that a phone reserves, and of a booklet that the government assigns. */
export const NUMBER_BLOCK_SIZE = 50;

const PREFIX_LENGTH = 2;
const SERIAL_LENGTH = 8;
const MAX_SERIAL = 99_999_999;
const MAX_RANGE_SIZE = 1_000_000;

/** Parses a number range from typed text or from a request body. */
export const numberRangeSchema = z
  .object({
    period: z.string('PERIOD_INVALID').regex(/^20\d{2}(0[13579]|11)$/, 'PERIOD_INVALID'),
    prefix: z
      .string('RANGE_PREFIX_INVALID')
      .overwrite(normalizeTypedCode)
      .regex(/^[A-Z]{2}$/, 'RANGE_PREFIX_INVALID'),
    start: createWholeNumberSchema({ max: MAX_SERIAL }),
    end: createWholeNumberSchema({ max: MAX_SERIAL }),
  })
  .refine(({ start, end }) => start <= end, { path: ['end'], error: 'RANGE_END_BEFORE_START' })
  .refine(({ start, end }) => end - start < MAX_RANGE_SIZE, {
    path: ['end'],
    error: 'RANGE_TOO_LARGE',
  });

/** Formats `('AB', 1)` as `'AB00000001'`. */
export function formatInvoiceNumber(prefix, serial) {
  return `${prefix}${String(serial).padStart(SERIAL_LENGTH, '0')}`;
}

/** Splits `'AB00000001'` into `{ prefix: 'AB', serial: 1 }`. */
export function splitInvoiceNumber(number) {
  return { prefix: number.slice(0, PREFIX_LENGTH), serial: Number(number.slice(PREFIX_LENGTH)) };
}

/** Whether the range consists of whole booklets, as every range from the government does. */
export function isBookletAligned({ start, end }) {
  return start % NUMBER_BLOCK_SIZE === 0 && (end + 1) % NUMBER_BLOCK_SIZE === 0;
}
