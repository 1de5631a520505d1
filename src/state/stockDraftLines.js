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

/** Appends those of `newLines` whose product has no line yet. */
export function appendMissingLines(lines, newLines) {
  const productIds = new Set(lines.map((line) => line.productId));
  return [...lines, ...newLines.filter((line) => !productIds.has(line.productId))];
}

/**
 * Adds one unit of `product`. A line keeps the `enteredAt` of its first unit, because a unit that
 * is sold between two scans has already been counted.
 */
export function addUnit(lines, product, enteredAt) {
  const productId = product.id;
  const line = lines.find((candidate) => candidate.productId === productId);
  const change = line ? { qty: line.qty + 1 } : { qty: 1, unitCost: product.cost, enteredAt };
  return upsertLines(lines, [{ productId, ...change }]);
}

export function removeLine(lines, productId) {
  return lines.filter((line) => line.productId !== productId);
}
