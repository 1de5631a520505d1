import { NUMBER_BLOCK_SIZE } from './numberRange.js';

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

/**
 * Splits a booklet-aligned `range` into consecutive ranges, one for each of `shares`
 * (`{ storeId, bookletCount }`) that has a booklet.
 */
export function splitRange({ period, prefix, start }, shares) {
  let nextStart = start;
  return shares
    .filter((share) => share.bookletCount > 0)
    .map(({ storeId, bookletCount }) => {
      const partStart = nextStart;
      nextStart += bookletCount * NUMBER_BLOCK_SIZE;
      return { storeId, period, prefix, start: partStart, end: nextStart - 1 };
    });
}
