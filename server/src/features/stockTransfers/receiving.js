import { createReceivedLineSchema } from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { linkProductsToStore } from '../products/chain.js';
import { buildLineMoves } from '../stock/documents.js';
import { applyStockMoves } from '../stock/ledger.js';
import { applyReceiptCosts } from '../stock/receipts.js';

/** Copies `receivedQty` onto `sentLines`. `receivedLines` must cover each, up to its `qty`. */
export function matchReceivedLines(sentLines, receivedLines) {
  if (receivedLines.length !== sentLines.length) {
    throw new ApiError('INVALID_INPUT', { field: 'lines' });
  }
  const quantities = new Map(receivedLines.map((line) => [line.productId, line.receivedQty]));
  return sentLines.map((line) => {
    const input = { qty: quantities.get(line.productId) };
    return { ...line, receivedQty: parseInput(createReceivedLineSchema(line.qty), input).qty };
  });
}

/** Adds each line's `receivedQty` to the destination's linked product, creating it if needed. */
export async function addReceivedGoods(db, { transfer, userId, receivedAt, now }, lines) {
  const storeId = transfer.destinationStoreId;
  const arrivedLines = lines.filter((line) => line.receivedQty > 0);
  const linkedProductIds = await linkProductsToStore(db, {
    sourceStoreId: transfer.sourceStoreId,
    targetStoreId: storeId,
    productIds: arrivedLines.map((line) => line.productId),
    now,
  });
  const destinationLines = arrivedLines.map((line) => ({
    productId: linkedProductIds.get(line.productId),
    qty: line.receivedQty,
    unitCost: line.unitCost,
  }));
  const moveFields = { reason: 'transfer', userId, at: receivedAt, documentId: transfer.id };
  await applyStockMoves(db, { storeId, now }, buildLineMoves(destinationLines, 1, moveFields));
  await applyReceiptCosts(db, { storeId, purchaseId: null, now }, destinationLines);
}
