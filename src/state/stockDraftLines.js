import { MAX_STOCK_QTY } from '@palmtill/domain';
import { ApiError } from '../services/api/ApiError';

/** Merges each of `changes` into the line with its `productId`, or appends it as a new line. */
export function upsertLines(lines, changes) {
  const linesByProductId = new Map(lines.map((line) => [line.productId, line]));
  for (const change of changes) {
    linesByProductId.set(change.productId, {
      ...linesByProductId.get(change.productId),
      ...change,
    });
  }
  return [...linesByProductId.values()];
}

/**
 * Merges typed `changes` into `lines`. An unchanged `qty` keeps its `enteredAt`, so that opening and
 * saving a counted line does not hide the sales made since it was counted.
 */
export function enterLines(lines, changes, enteredAt) {
  const quantities = new Map(lines.map((line) => [line.productId, line.qty]));
  const datedChanges = changes.map((change) =>
    change.qty === quantities.get(change.productId) ? change : { ...change, enteredAt },
  );
  return upsertLines(lines, datedChanges);
}

/**
 * Adds one unit of `product`. A line keeps the `enteredAt` of its first unit, because a unit that
 * is sold between two scans has already been counted.
 */
export function addUnit(lines, product, enteredAt) {
  const productId = product.id;
  if (!product.trackStock) {
    const message = `Product ${productId} has trackStock false.`;
    throw new ApiError({ kind: 'refused', code: 'STOCK_NOT_TRACKED', message });
  }
  const line = lines.find((candidate) => candidate.productId === productId);
  const change = line
    ? { qty: Math.min(line.qty + 1, MAX_STOCK_QTY) }
    : { qty: 1, unitCost: product.cost, enteredAt };
  return upsertLines(lines, [{ productId, ...change }]);
}

export function removeLine(lines, productId) {
  return lines.filter((line) => line.productId !== productId);
}

/** Throws an `ApiError` if `lines` has more than `maxLineCount` elements. */
export function assertLineCount(lines, maxLineCount) {
  if (lines.length <= maxLineCount) return;
  throw new ApiError({
    kind: 'refused',
    code: 'STOCK_DRAFT_FULL',
    message: `lines has length ${lines.length}, above maxLineCount ${maxLineCount}.`,
    details: { maxLineCount },
  });
}
