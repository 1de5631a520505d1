import { ApiError } from '../../errors/ApiError.js';
import { buildLineMoves } from '../stock/documents.js';
import { applyStockMoves } from '../stock/ledger.js';
import { lockProducts } from '../stock/queries.js';
import { revertReceiptCosts } from '../stock/receipts.js';
import { listPurchaseLines, lockPurchase, markPurchaseReversed } from './queries.js';

/**
 * Undoes a purchase's stock and costs, unless it is already reversed, and returns the purchase. The
 * moves have the purchase's own date, so a product that was counted since keeps its stock.
 * The products of `replacementLines` are locked with the purchase's, to keep the lock order.
 */
export async function writeReversal(db, actor, { purchaseId, replacementLines = [], now }) {
  const { storeId, userId } = actor;
  const purchase = await lockPurchase(db, storeId, purchaseId);
  if (!purchase) throw new ApiError('NOT_FOUND');
  if (purchase.reversedAt) return purchase;

  const lines = await listPurchaseLines(db, purchaseId);
  const productIds = [...lines, ...replacementLines].map((line) => line.productId);
  const moveFields = {
    reason: 'purchase',
    userId,
    at: purchase.receivedAt,
    documentId: purchaseId,
  };
  await lockProducts(db, storeId, productIds);
  await markPurchaseReversed(db, purchaseId, now);
  await applyStockMoves(db, { storeId, now }, buildLineMoves(lines, -1, moveFields));
  await revertReceiptCosts(db, purchase, now);
  return purchase;
}
