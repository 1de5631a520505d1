import { z } from 'zod';
import { sumBy } from './money.js';
import { NUMBER_BLOCK_SIZE, isBookletAligned } from './numberRange.js';
import { createWholeNumberSchema } from './typedText.js';

/** Counts the numbers from `start` through `end`. */
export function countNumbers({ start, end }) {
  return end - start + 1;
}

/** Cuts the numbers from `start` through `end` before every multiple of `size`. */
export function splitAtMultiples({ start, end }, size) {
  const parts = [];
  for (let base = start - (start % size); base <= end; base += size) {
    parts.push({ start: Math.max(start, base), end: Math.min(end, base + size - 1) });
  }
  return parts;
}

/** Counts the booklets of a range for which `isBookletAligned` holds. */
export function countBooklets(range) {
  return countNumbers(range) / NUMBER_BLOCK_SIZE;
}

/** Whether `range` consists of two or more whole booklets. */
export function isSplittable(range) {
  return isBookletAligned(range) && countBooklets(range) > 1;
}

/**
 * Builds the schema that parses `{ branchCounts }`, the booklets of `range` that go to other stores,
 * to all booklet counts. The first is the rest, which the active store keeps.
 */
export function createRangeSplitSchema(range) {
  const totalCount = countBooklets(range);
  return z
    .object({ branchCounts: z.array(createWholeNumberSchema({ max: totalCount, optional: true })) })
    .transform(({ branchCounts }) => [
      totalCount - sumBy(branchCounts, Number),
      ...branchCounts.map(Number),
    ])
    .refine(([restCount]) => restCount >= 0, { path: ['total'], error: 'RANGE_SPLIT_TOO_LARGE' });
}

/**
 * Splits a booklet-aligned `range` into consecutive ranges, one for each of `shares`
 * whose `bookletCount` is not zero. Each range keeps its share's other fields.
 */
export function splitRange({ period, prefix, start }, shares) {
  let nextStart = start;
  return shares
    .filter((share) => share.bookletCount > 0)
    .map(({ bookletCount, ...fields }) => {
      const partStart = nextStart;
      nextStart += bookletCount * NUMBER_BLOCK_SIZE;
      return { ...fields, period, prefix, start: partStart, end: nextStart - 1 };
    });
}
