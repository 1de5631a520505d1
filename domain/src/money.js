export const TAX_RATE_PERCENT = 5;

/** Sums `getValue(item)` over `items`. */
export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the 5% tax that `amount` includes, rounded to whole NT$. */
export function calculateIncludedTax(amount) {
  return Math.round((amount * TAX_RATE_PERCENT) / (100 + TAX_RATE_PERCENT));
}

/**
 * Splits the integer `total` in proportion to the non-negative integer `weights`, by largest
 * remainder. A tie goes to the lower index, and weights that are all zero count as equal.
 */
export function allocateAmount(total, weights) {
  if (total === 0 || weights.length === 0) return weights.map(() => 0);
  if (total < 0) return allocateAmount(-total, weights).map((share) => 0 - share);

  const weightSum = sumBy(weights, (weight) => weight);
  if (weightSum === 0) return allocateAmount(total, new Array(weights.length).fill(1));

  // total × weight can exceed Number.MAX_SAFE_INTEGER.
  const divisor = BigInt(weightSum);
  const parts = weights.map((weight, index) => {
    const dividend = BigInt(total) * BigInt(weight);
    return { index, share: Number(dividend / divisor), remainder: Number(dividend % divisor) };
  });
  const unallocatedAmount = total - sumBy(parts, (part) => part.share);
  const rankedParts = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of rankedParts.slice(0, unallocatedAmount)) part.share += 1;
  return parts.map((part) => part.share);
}
