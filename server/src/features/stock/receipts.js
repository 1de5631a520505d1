import { calculateAverageCost, recalculateCostWithoutReceipt } from '@palmtill/domain';
import { lockProducts } from './queries.js';
import {
  deletePurchaseReceipts,
  insertReceipts,
  updateProductCosts,
  updateReceiptInputs,
} from './receiptQueries.js';

/**
 * Averages the `unitCost` of each of `lines` (`{ productId, qty, unitCost }`) into its product's
 * cost. Call it after the goods are added to stock. `purchaseId` is null for a transfer.
 */
export async function applyReceiptCosts(db, { storeId, purchaseId, now }, lines) {
  const costedLines = lines.filter((line) => line.unitCost !== null);
  const linesByProductId = new Map(costedLines.map((line) => [line.productId, line]));
  const products = await lockProducts(db, storeId, [...linesByProductId.keys()]);
  const receipts = products.map(({ id, stock, cost, countedAt }) => {
    const line = linesByProductId.get(id);
    return { ...line, previousStock: stock - line.qty, previousCost: cost, countedAt };
  });
  const costs = receipts.map((receipt) => ({
    productId: receipt.productId,
    cost: calculateAverageCost(receipt),
  }));
  await insertReceipts(db, purchaseId, receipts);
  await updateProductCosts(db, costs, now);
}

/** Sets each cost to what it would be without `purchase`, whose products the caller has locked. */
export async function revertReceiptCosts(db, purchase, now) {
  const removedReceipts = await deletePurchaseReceipts(db, purchase);
  const results = removedReceipts.map((receipt) => ({
    productId: receipt.productId,
    ...recalculateCostWithoutReceipt(receipt, receipt.laterReceipts, receipt.currentCost),
  }));
  const laterReceipts = results.flatMap((result) => result.laterReceipts);
  await updateReceiptInputs(db, laterReceipts);
  await updateProductCosts(db, results, now);
}
