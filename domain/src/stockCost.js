import { sumBy } from './money.js';

/**
 * The moving-average cost after a receipt of `qty` units at `unitCost`, in whole NT$. It is
 * `unitCost` when `previousStock` is not positive or `previousCost` is null.
 */
export function calculateAverageCost({ previousStock, previousCost, qty, unitCost }) {
  if (previousStock <= 0 || previousCost === null) return unitCost;
  return Math.round((previousStock * previousCost + qty * unitCost) / (previousStock + qty));
}

/**
 * Recalculates a product's cost as if `removedReceipt` had never happened. A cost that the owner
 * entered after it is kept, and so is a `previousStock` that a count has corrected (`isRecounted`).
 * Returns the new `cost`, and `laterReceipts` with their new inputs.
 */
export function recalculateCostWithoutReceipt(removedReceipt, laterReceipts, currentCost) {
  let recordedCost = calculateAverageCost(removedReceipt);
  let recalculatedCost = removedReceipt.previousCost;
  const correctCost = (cost) => (cost === recordedCost ? recalculatedCost : cost);

  const recalculatedReceipts = [];
  for (const receipt of laterReceipts) {
    const recalculatedReceipt = {
      ...receipt,
      previousStock: receipt.previousStock - (receipt.isRecounted ? 0 : removedReceipt.qty),
      previousCost: correctCost(receipt.previousCost),
    };
    recalculatedReceipts.push(recalculatedReceipt);
    recordedCost = calculateAverageCost(receipt);
    recalculatedCost = calculateAverageCost(recalculatedReceipt);
  }
  return { cost: correctCost(currentCost), laterReceipts: recalculatedReceipts };
}

/**
 * Values the positive stock of tracked products at cost and at selling price.
 * `uncostedProductCount` counts the products that `costValue` omits because their cost is unknown.
 */
export function calculateStockValue(products) {
  const totals = { costValue: 0, retailValue: 0, unitCount: 0, uncostedProductCount: 0 };
  for (const { trackStock, stock, cost = null, price } of products) {
    if (!trackStock || stock <= 0) continue;
    totals.unitCount += stock;
    totals.retailValue += stock * price;
    if (cost === null) totals.uncostedProductCount += 1;
    else totals.costValue += stock * cost;
  }
  return totals;
}

/** Sums `qty` and `qty × unitCost` over document lines. An unknown `unitCost` counts as 0. */
export function sumStockLines(lines) {
  return {
    qty: sumBy(lines, (line) => line.qty),
    cost: sumBy(lines, (line) => line.qty * (line.unitCost ?? 0)),
  };
}

/** Splits a count's differences into `shortage` and `surplus`, each a positive `{ qty, cost }`. */
export function sumCountDifferences(lines) {
  const sumDifferences = (sign) =>
    sumStockLines(
      lines.map(({ countedQty, expectedQty, unitCost }) => ({
        qty: Math.max(sign * (countedQty - expectedQty), 0),
        unitCost,
      })),
    );
  return { shortage: sumDifferences(-1), surplus: sumDifferences(1) };
}
