import { createHash } from 'node:crypto';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { lockOwner } from '../stores/queries.js';
import { findDocumentState, lockProducts } from './queries.js';

/**
 * Posts a purchase, count or transfer at most once. For a new `id` it calls
 * `writeDocument(db, header)` in a transaction; `header` has the columns that the three share.
 * A repeated `id` changes nothing, and is refused if its `content` differs.
 */
export function postDocument({ pool, clock }, actor, { table, id, content }, writeDocument) {
  const { storeId, userId } = actor;
  const contentHash = createHash('sha256')
    .update(JSON.stringify([storeId, content]))
    .digest('hex');

  return withTransaction(pool, async (db) => {
    await lockOwner(db, userId);
    const { postedContentHash, nextNumber } = await findDocumentState(db, table, storeId, id);
    if (postedContentHash === contentHash) return;
    if (postedContentHash !== null) throw new ApiError('STOCK_DOCUMENT_ALREADY_POSTED');
    const postedAt = clock.now();
    await writeDocument(db, { id, storeId, number: nextNumber, contentHash, postedAt, userId });
  });
}

/** Locks the distinct products of `lines`, which must be active, tracked and in the store. */
export async function lockLineProducts(db, storeId, lines) {
  const productIds = lines.map((line) => line.productId);
  const products = await lockProducts(db, storeId, productIds);
  const trackedProducts = products.filter((product) => product.active && product.trackStock);
  if (trackedProducts.length < lines.length) throw new ApiError('STOCK_PRODUCT_UNAVAILABLE');
}

/** Builds a move of `sign × qty` for each of `lines`. `moveFields` are common to all of them. */
export function buildLineMoves(lines, sign, moveFields) {
  return lines.map(({ productId, qty }) => ({ ...moveFields, productId, delta: sign * qty }));
}
