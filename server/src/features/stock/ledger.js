import { addMovesToExpectedQuantities, insertMovesAndUpdateStock } from './ledgerQueries.js';

/**
 * Writes stock moves and their products' balances together. Every change of stock goes through
 * this function, inside the caller's transaction.
 *
 * A move is `{ productId, delta, reason, userId, at?, note?, invoiceId?, documentId? }`, and `at`
 * defaults to `now`. A move is skipped when its `delta` is 0, or when its product is null,
 * untracked or in another store than `storeId`.
 */
export async function applyStockMoves(db, { storeId, now }, moves) {
  const datedMoves = moves
    .filter((move) => move.productId && move.delta !== 0)
    .map((move) => ({ ...move, at: new Date(move.at ?? now) }));
  if (datedMoves.length === 0) return;

  const countedProducts = await insertMovesAndUpdateStock(db, { storeId, now }, datedMoves);
  const countedAtById = new Map(countedProducts.map((product) => [product.id, product.countedAt]));
  const countedMoves = datedMoves.filter(
    ({ productId, at }) => countedAtById.has(productId) && at < countedAtById.get(productId),
  );
  if (countedMoves.length > 0) await offsetCountedMoves(db, { storeId, now }, countedMoves);
}

/**
 * A move dated before a posted count, such as a sale that synced late, is already part of the
 * counted quantity. An opposite count move keeps the stock and corrects the count's difference.
 */
async function offsetCountedMoves(db, { storeId, now }, moves) {
  const countLines = await addMovesToExpectedQuantities(db, moves);
  const offsetMoves = countLines.map((line) => ({
    productId: line.productId,
    delta: -line.delta,
    reason: 'count',
    userId: line.userId,
    at: line.countedAt,
    documentId: line.stockCountId,
  }));
  await insertMovesAndUpdateStock(db, { storeId, now }, offsetMoves);
}
