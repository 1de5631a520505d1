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
 * cost. Call it before the goods are added to stock. `purchaseId` is null for a transfer.
 */
export async function applyReceiptCosts(db, { storeId, purchaseId, now }, lines) {
  const costedLines = lines.filter((line) => line.unitCost !== null);
  const linesByProductId = new Map(costedLines.map((line) => [line.productId, line]));
  const products = await lockProducts(db, storeId, [...linesByProductId.keys()]);
  const receipts = products.map((product) => ({
    ...linesByProductId.get(product.id),
    previousStock: product.stock,
    previousCost: product.cost,
  }));
  const costs = receipts.map((receipt) => ({
    productId: receipt.productId,
    cost: calculateAverageCost(receipt),
  }));
  await insertReceipts(db, purchaseId, receipts);
  await updateProductCosts(db, costs, now);
}

/** Sets each product's cost to what it would be without the purchase that had `lines`. */
export async function revertReceiptCosts(db, { storeId, purchaseId, now }, lines) {
  const productIds = lines.map((line) => line.productId);
  await lockProducts(db, storeId, productIds);
  const removedReceipts = await deletePurchaseReceipts(db, purchaseId);
  const results = removedReceipts.map((receipt) => ({
    productId: receipt.productId,
    ...recalculateCostWithoutReceipt(receipt, receipt.laterReceipts, receipt.currentCost),
  }));
  const laterReceipts = results.flatMap((result) => result.laterReceipts);
  await updateReceiptInputs(db, laterReceipts);
  await updateProductCosts(db, results, now);
}
